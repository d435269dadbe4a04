import { act } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'

import { useBrowserStore } from '@/controllers/stores/browser.store'
import { PlatformServicesContext } from '@/hooks/use-platform-services'
import type { PlatformServices } from '@/services/platform-services'

import { createFakeServices } from './fake-services'

// React captures a stack for each element, which Jest makes 100 frames deep.
Error.stackTraceLimit = 10

type Options = {
  path?: string
  records?: Record<string, unknown>
  services?: Partial<PlatformServices>
}

/** Launches the whole app at `path`, past the first launch. Timers are fake. */
export async function renderApp(options: Options = {}) {
  const services = {
    ...createFakeServices({
      'setting:onboardingCompleted': true,
      ...options.records,
    }),
    ...options.services,
  }
  useBrowserStore.setState(useBrowserStore.getInitialState())

  renderRouter('./app', {
    initialUrl: options.path ?? '/',
    wrapper: ({ children }) => (
      <PlatformServicesContext value={services}>
        {children}
      </PlatformServicesContext>
    ),
  })
  await act(() => jest.advanceTimersByTimeAsync(0))
  return services
}
