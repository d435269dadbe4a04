import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { parseAddress } from '@/core/browser/address'
import { useBackHandler } from '@/utils/use-back-handler'

import { Screen } from '../ui/screen'
import { TextButton } from '../ui/section'
import { SearchField } from '../ui/text-field'

type Props = {
  initialText: string
  onOpenUrl: (url: string) => void
  onClose: () => void
}

export function AddressEditor({
  initialText,
  onOpenUrl,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation()
  const [text, setText] = useState(initialText)
  const [rejectedText, setRejectedText] = useState<string | null>(null)
  useBackHandler(onClose)

  function submitText(): void {
    const url = parseAddress(text)
    if (!url) return setRejectedText(text)
    onClose()
    onOpenUrl(url)
  }

  return (
    <Screen hasTabBar>
      <View className='flex-row gap-4 px-4 py-1'>
        <View className='flex-1'>
          <SearchField
            autoFocus
            selectTextOnFocus
            background='surface'
            label={t('browser.address')}
            returnKeyType='go'
            submitBehavior='submit'
            value={text}
            errorMessage={
              text === rejectedText ? t('browser.notAnAddress') : null
            }
            onChangeText={setText}
            onSubmitEditing={submitText}
          />
        </View>
        <View className='h-touch justify-center'>
          <TextButton
            size='body'
            label={t('common.cancel')}
            onPress={onClose}
          />
        </View>
      </View>
    </Screen>
  )
}
