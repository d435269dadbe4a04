import { StatusBar } from 'expo-status-bar'
import type { ReactElement, ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import type { ColorScheme } from '@/constants/design-tokens'
import { i18n } from '@/i18n'

import { SheetHost } from '../ui/sheet-host'
import { ThemeProvider } from '../ui/theme'
import { ToastHost } from '../ui/toast-host'

type Props = { colorScheme: ColorScheme; children: ReactNode }

export function AppProviders({ colorScheme, children }: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider colorScheme={colorScheme}>
          <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
          <SheetHost>{children}</SheetHost>
          <ToastHost />
        </ThemeProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  )
}
