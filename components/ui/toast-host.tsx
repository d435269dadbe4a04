import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'

import { FLOATING_SHADOW } from '@/constants/design-tokens'
import type { ToastContent } from '@/utils/toast.helpers'

import { Icon } from './icon'
import { Text } from './text'
import { TextButton } from './text-button'

const NO_ANIMATION = { type: 'timing', duration: 0 } as const

const ICONS = {
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'danger' },
  info: { name: 'information-circle', color: 'accent' },
} as const

function Notice({ kind, message, action }: ToastContent): ReactElement {
  return (
    // React Native lets a row reach its own maximum width, even past the screen.
    <View
      pointerEvents='box-none'
      className='w-full max-w-lg items-center px-4'>
      <View
        className='min-h-12 max-w-full flex-row items-center gap-2.5 rounded-card border border-border bg-surface px-4 py-3'
        style={{ boxShadow: FLOATING_SHADOW }}>
        <Icon {...ICONS[kind]} />
        <Text size='secondary' font='medium' className='shrink'>
          {message}
        </Text>
        {action && (
          <TextButton
            size='secondary'
            label={action.label}
            onPress={() => {
              Toast.hide()
              action.onPress()
            }}
          />
        )}
      </View>
    </View>
  )
}

const TOAST_CONFIG: ToastConfig = {
  notice: ({ props }) => <Notice {...props} />,
}

/** Draws what `showToast` sends. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets()
  const isMotionReduced = useReducedMotion()
  return (
    <Toast
      {...(isMotionReduced && { animationConfig: NO_ANIMATION })}
      config={TOAST_CONFIG}
      topOffset={insets.top + 8}
    />
  )
}
