import { type ErrorBoundaryProps, Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

import { AppProviders } from '@/components/app/app-providers'
import { AppStack } from '@/components/app/app-stack'
import { ErrorScreen } from '@/components/app/error-screen'
import { OnboardingScreen } from '@/components/app/onboarding-screen'
import {
  AppSessionsContext,
  useCreateAppSessions,
} from '@/hooks/app/use-app-sessions'
import { useOnboarding } from '@/hooks/app/use-onboarding'
import { useStartup } from '@/hooks/app/use-startup'
import { useStorageSync } from '@/hooks/app/use-storage-sync'
import { useAppColorScheme, useAppTheme } from '@/hooks/use-app-theme'

/** A screen that a deep link opens has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' }

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppProviders colorScheme={useAppColorScheme()}>
      <ErrorScreen onRetry={retry} />
    </AppProviders>
  )
}

/** The routes mount after the first question, so a deep link survives it. */
function AppContent(): ReactElement {
  const { isVisible, scheme, completeOnboarding } = useOnboarding()
  const isMotionReduced = useReducedMotion()
  if (isVisible) {
    return <OnboardingScreen scheme={scheme} onComplete={completeOnboarding} />
  }
  return (
    <AppStack>
      <Stack.Screen name='(tabs)' />
      {/* Not a native modal, which would cover toasts on iOS. */}
      <Stack.Screen
        name='premium'
        options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
      />
    </AppStack>
  )
}

export default function RootLayout(): ReactElement {
  useStorageSync()
  const sessions = useCreateAppSessions()
  const startup = useStartup(sessions)

  return (
    <AppProviders colorScheme={useAppTheme()}>
      {startup.status === 'failed' && <ErrorScreen onRetry={startup.retry} />}
      {startup.status === 'ready' && (
        <AppSessionsContext value={sessions}>
          <AppContent />
        </AppSessionsContext>
      )}
    </AppProviders>
  )
}
