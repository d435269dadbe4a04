import type { AccessibilityProps } from 'react-native'

export type RowAction = { label: string; onPress: () => void }

/** Offers a row's gestures in the actions menu of VoiceOver and TalkBack. */
export function createAccessibilityActionProps(
  actions: RowAction[],
): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  }
}
