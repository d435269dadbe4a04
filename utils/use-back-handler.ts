import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

/** While the caller is mounted, Android's back button calls `onBack` only. */
export function useBackHandler(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack)

  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack()
      return true
    })
    return () => listener.remove()
  }, [])
}
