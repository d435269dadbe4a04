import { Stack } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

import { usePalette } from '../ui/theme'

/** A native stack whose screens draw their own headers. */
export function AppStack({ children }: { children?: ReactNode }): ReactElement {
  const { colors } = usePalette()
  const isMotionReduced = useReducedMotion()
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        contentStyle: { backgroundColor: colors.grouped },
      }}>
      {children}
    </Stack>
  )
}
