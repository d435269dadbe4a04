import { useEffect, useState } from 'react'

import { usePlatformServices } from './use-platform-services'

export function useIsOnline(): boolean {
  const { network } = usePlatformServices()
  const [isOnline, setIsOnline] = useState(true)
  useEffect(() => network.subscribe(setIsOnline), [network])
  return isOnline
}
