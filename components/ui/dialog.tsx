import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SCRIM_COLOR } from '@/constants/design-tokens'
import { applyAlpha } from '@/utils/color.helpers'

import { Button, type ButtonProps } from './button'
import { Text } from './text'
import { ThemeVariables } from './theme'

type Props = {
  title: string
  message?: string
  children?: ReactNode
  /** Omit it where Cancel is the only choice, as under a progress bar. */
  action?: ButtonProps
  cancelLabel?: string
  onCancel: () => void
}

const BUTTON_STYLE = { flexGrow: 1 }

/** A modal question. It is open for as long as it is rendered. */
export function Dialog({
  title,
  message,
  children,
  action,
  cancelLabel,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType='fade'
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}>
      <ThemeVariables>
        <KeyboardAvoidingView
          behavior='padding'
          onAccessibilityEscape={onCancel}
          style={{ flex: 1, backgroundColor: applyAlpha(SCRIM_COLOR, 0.55) }}>
          <ScrollView
            style={{ marginTop: insets.top, marginBottom: insets.bottom }}
            keyboardShouldPersistTaps='handled'
            contentContainerClassName='grow items-center justify-center p-6'>
            <View className='w-full max-w-sm gap-3 rounded-sheet border border-border bg-surface p-5'>
              <Text role='heading' size='header' font='semibold'>
                {title}
              </Text>
              {message ? <Text color='muted'>{message}</Text> : null}
              {children}
              <View className='mt-2 flex-row flex-wrap gap-2'>
                <Button
                  variant='neutral'
                  label={cancelLabel ?? t('common.cancel')}
                  onPress={onCancel}
                  style={BUTTON_STYLE}
                />
                {action && <Button style={BUTTON_STYLE} {...action} />}
              </View>
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </ThemeVariables>
    </Modal>
  )
}
