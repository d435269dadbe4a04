import { type ErrorBoundaryProps, Stack } from 'expo-router'
import type { ReactElement } from 'react'

import { AppProviders } from '@/components/app/app-providers'
import { AppStack } from '@/components/app/app-stack'
import { ErrorScreen } from '@/components/app/error-screen'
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

export default function RootLayout(): ReactElement {
  useStorageSync()
  const startup = useStartup()

  return (
    <AppProviders colorScheme={useAppTheme()}>
      {startup.status === 'failed' && <ErrorScreen onRetry={startup.retry} />}
      {startup.status === 'ready' && (
        <AppStack>
          <Stack.Screen name='(tabs)' />
          {/* Not a native modal, which would cover toasts on iOS. */}
          <Stack.Screen
            name='premium'
            options={{ animation: 'slide_from_bottom' }}
          />
        </AppStack>
      )}
    </AppProviders>
  )
}
