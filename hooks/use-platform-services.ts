import { createContext, use } from 'react'

import type { PlatformServices } from '@/services/platform-services'

export const PlatformServicesContext = createContext<PlatformServices | null>(
  null,
)

export function usePlatformServices(): PlatformServices {
  const services = use(PlatformServicesContext)
  if (!services) throw new Error('PlatformServicesContext has no provider')
  return services
}
