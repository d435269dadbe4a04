import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useBackHandler } from '@/utils/use-back-handler'

import { Screen } from '../ui/screen'
import { TextButton } from '../ui/text-button'
import { SearchField } from '../ui/text-field'
import {
  AddressSuggestions,
  type AddressSuggestionsProps,
} from './address-suggestions'

type Props = AddressSuggestionsProps & {
  onSubmit: () => void
  onClose: () => void
}

export function AddressEditor({
  onSubmit,
  onClose,
  ...suggestionProps
}: Props): ReactElement {
  const { t } = useTranslation()
  useBackHandler(onClose)

  return (
    <Screen hasTabBar>
      <View className='flex-row items-center gap-4 px-4 pb-3 pt-1'>
        <View className='flex-1'>
          <SearchField
            autoFocus
            selectTextOnFocus
            background='surface'
            label={t('browser.address')}
            returnKeyType='go'
            submitBehavior='submit'
            value={suggestionProps.text}
            onChangeText={suggestionProps.onChangeText}
            onSubmitEditing={() => onSubmit()}
          />
        </View>
        <TextButton size='body' label={t('common.cancel')} onPress={onClose} />
      </View>
      <AddressSuggestions {...suggestionProps} />
    </Screen>
  )
}
