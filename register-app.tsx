import './global.css'

import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import type { ReactElement } from 'react'

import { PlatformServicesContext } from '@/hooks/use-platform-services'
import type { PlatformServices } from '@/services/platform-services'

const routes = require.context('./app')

/** Starts the app. Each entry point calls this with its own services. */
export function registerApp(services: PlatformServices): void {
  function App(): ReactElement {
    return (
      <PlatformServicesContext value={services}>
        <ExpoRoot context={routes} />
      </PlatformServicesContext>
    )
  }

  registerRootComponent(App)
}
