import { type ErrorBoundaryProps, Stack } from 'expo-router'
import type { ReactElement } from 'react'

import { AppProviders } from '@/components/app/app-providers'
import { AppStack } from '@/components/app/app-stack'
import { ErrorScreen } from '@/components/app/error-screen'
import { OnboardingScreen } from '@/components/settings/onboarding-screen'
import {
  AppSessionsContext,
  useCreateAppSessions,
} from '@/hooks/settings/use-app-sessions'
import { useOnboarding } from '@/hooks/settings/use-onboarding'
import { useAppColorScheme, useAppTheme } from '@/hooks/use-app-theme'
import { useStartup } from '@/hooks/use-startup'
import { useStorageSync } from '@/hooks/use-storage-sync'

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
  if (isVisible) {
    return <OnboardingScreen scheme={scheme} onComplete={completeOnboarding} />
  }
  return (
    <AppStack>
      <Stack.Screen name='(tabs)' />
      {/* Not a native modal, which would cover toasts on iOS. */}
      <Stack.Screen
        name='premium'
        options={{ animation: 'slide_from_bottom' }}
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
