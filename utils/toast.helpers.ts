import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

import { i18n } from '@/i18n'

export type ToastContent = {
  kind: 'success' | 'error' | 'info'
  message: string
  action?: { label: string; onPress: () => void }
}

const SHORT_DURATION_MS = 2_500
const LONG_DURATION_MS = 6_000

export function showToast(content: ToastContent): void {
  const isBrief = content.kind === 'success' && !content.action
  Toast.show({
    type: 'notice',
    props: content,
    visibilityTime: isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS,
  })
  AccessibilityInfo.announceForAccessibility(content.message)
}

export function showSaveFailure(): void {
  showToast({ kind: 'error', message: i18n.t('common.saveFailed') })
}

/** Confirms a change, and offers to take it back. */
export function showUndoToast(
  message: string,
  undoChange: () => Promise<void>,
): void {
  showToast({
    kind: 'success',
    message,
    action: {
      label: i18n.t('common.undo'),
      onPress: () => undoChange().catch(showSaveFailure),
    },
  })
}
