import { type ReactElement, type ReactNode, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView, View } from 'react-native'

import { IconButton } from '../ui/icon-button'
import { Screen } from '../ui/screen'

type Props = {
  /** Keeps the end in view, where the controls and their status are. */
  isPinnedToEnd: boolean
  onClose: () => void
  children: ReactNode
}

export function PremiumLayout(props: Props): ReactElement {
  const { t } = useTranslation()
  const scrollViewRef = useRef<ScrollView>(null)

  // The order ID field is last, and iOS does not scroll it above the keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollToEnd(),
    )
    return () => subscription.remove()
  }, [])

  function handleContentSizeChange(): void {
    if (props.isPinnedToEnd) {
      scrollViewRef.current?.scrollToEnd({ animated: false })
    }
  }

  return (
    <Screen background='background'>
      <View className='absolute right-2 top-0 z-10'>
        <IconButton
          icon='close'
          size={28}
          color='muted'
          label={t('common.close')}
          onPress={props.onClose}
          className='rounded-full bg-background'
        />
      </View>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps='handled'
        onContentSizeChange={handleContentSizeChange}
        contentContainerClassName='grow gap-5 px-5 pb-3 pt-9'>
        {props.children}
      </ScrollView>
    </Screen>
  )
}
