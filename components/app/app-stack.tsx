import { Stack } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'

import { usePalette } from '../ui/theme'

/** A native stack whose screens draw their own headers. */
export function AppStack({ children }: { children?: ReactNode }): ReactElement {
  const { colors } = usePalette()
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: colors.grouped },
      }}>
      {children}
    </Stack>
  )
}
