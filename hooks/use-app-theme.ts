import { setBackgroundColorAsync } from 'expo-system-ui'
import { colorScheme as nativeColorScheme } from 'nativewind'
import { useEffect } from 'react'
import { useColorScheme } from 'react-native'

import { type ColorScheme, PALETTES } from '@/constants/design-tokens'

import { useSettings } from './use-settings'

export function useAppColorScheme(): ColorScheme {
  const { theme } = useSettings()
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  return theme === 'system' ? systemScheme : theme
}

/** Applies the theme to native views too: the root, keyboard and web pages. */
export function useAppTheme(): ColorScheme {
  const { theme } = useSettings()
  const colorScheme = useAppColorScheme()

  useEffect(() => nativeColorScheme.set(theme), [theme])
  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[colorScheme].colors.grouped)
  }, [colorScheme])

  return colorScheme
}
