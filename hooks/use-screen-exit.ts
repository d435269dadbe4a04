import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { AppState } from 'react-native'

/**
 * Calls `onExit` when the screen loses focus or unmounts, and when the app moves
 * to the background. `onExit` must keep its identity between renders.
 */
export function useScreenExit(onExit: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'background') onExit()
      })
      return () => {
        subscription.remove()
        onExit()
      }
    }, [onExit]),
  )
}
