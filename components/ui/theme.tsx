import { GluestackUIProvider } from '@gluestack-ui/themed'
import { vars } from 'nativewind'
import { createContext, type ReactElement, type ReactNode, use } from 'react'
import { View } from 'react-native'

import {
  type ColorScheme,
  type Palette,
  PALETTES,
} from '@/constants/design-tokens'

import { gluestackConfig } from './gluestack-config'

const ColorSchemeContext = createContext<ColorScheme>('light')

const COLOR_VARIABLES = {
  light: vars(PALETTES.light.colors),
  dark: vars(PALETTES.dark.colors),
}

/** The current colors, for props that a class name cannot set. */
export function usePalette(): Palette {
  return PALETTES[use(ColorSchemeContext)]
}

/** Defines the variables behind the color classes. A `Modal` needs its own. */
export function ThemeVariables(props: { children: ReactNode }): ReactElement {
  const colorScheme = use(ColorSchemeContext)
  return (
    <View className='flex-1' style={COLOR_VARIABLES[colorScheme]}>
      {props.children}
    </View>
  )
}

type ThemeProviderProps = { colorScheme: ColorScheme; children: ReactNode }

export function ThemeProvider({
  colorScheme,
  children,
}: ThemeProviderProps): ReactElement {
  return (
    <ColorSchemeContext value={colorScheme}>
      <GluestackUIProvider config={gluestackConfig} colorMode={colorScheme}>
        <ThemeVariables>{children}</ThemeVariables>
      </GluestackUIProvider>
    </ColorSchemeContext>
  )
}
