import { type ReactElement, type ReactNode, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { IconButton } from '../ui/icon-button'
import { Screen } from '../ui/screen'
import { ScrollFade } from '../ui/scroll-fade'

type Props = {
  children: ReactNode
  /** Stays in view while `children` scroll. */
  footer: ReactNode
  onClose: () => void
}

export function PremiumLayout({
  children,
  footer,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation()
  const footerRef = useRef<ScrollView>(null)

  return (
    <Screen background='background'>
      <View className='absolute right-2 top-0 z-10'>
        <IconButton
          icon='close'
          size={28}
          color='muted'
          label={t('common.close')}
          onPress={onClose}
          className='rounded-full bg-background'
        />
      </View>
      <View className='flex-1 items-center justify-center'>
        <View className='max-h-[860px] w-full max-w-md flex-1'>
          <ScrollView
            tabIndex={0}
            style={{ flex: 1 }}
            contentContainerClassName='grow justify-center px-5 pb-4 pt-5'>
            {children}
          </ScrollView>
          <ScrollFade color='background' className='-mt-4' />
          {/* If the keyboard leaves too little room, the text field at the end stays visible. */}
          <ScrollView
            ref={footerRef}
            style={{ flexGrow: 0 }}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps='handled'
            onLayout={() => footerRef.current?.scrollToEnd({ animated: false })}
            contentContainerClassName='px-5 pb-3 pt-2'>
            {footer}
          </ScrollView>
        </View>
      </View>
    </Screen>
  )
}
