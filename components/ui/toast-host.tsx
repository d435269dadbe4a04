import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'

import { FLOATING_SHADOW } from '@/constants/design-tokens'
import type { ToastContent } from '@/utils/toast.helpers'

import { Icon } from './icon'
import { TextButton } from './section'
import { Text } from './text'

const ICONS = {
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'danger' },
  info: { name: 'information-circle', color: 'accent' },
} as const

function Notice({ kind, message, action }: ToastContent): ReactElement {
  return (
    <View
      className='mx-4 min-h-12 max-w-md flex-row items-center gap-2.5 rounded-card border border-border bg-surface px-4 py-3'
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
  )
}

const TOAST_CONFIG: ToastConfig = {
  notice: ({ props }) => <Notice {...props} />,
}

/** Draws what `showToast` sends. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets()
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} />
}
