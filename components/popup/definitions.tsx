import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { TranslationLanguage } from '@/core/api/api-client'
import type { WordContent } from '@/core/reader/popup-model'
import {
  isEnglishVisible,
  type TranslationState,
} from '@/core/reader/popup-state'
import { getTextDirection } from '@/core/settings/languages'

import { Text } from '../ui/text'

function EnglishDefinitions({ defs }: { defs: string[] }): ReactElement {
  return (
    <View className='flex-row flex-wrap gap-x-4 gap-y-1'>
      {defs.map((definition, index) => (
        <View key={index} className='max-w-full flex-row items-baseline gap-2'>
          {defs.length > 1 && (
            <Text size='label' color='muted'>
              {index + 1}
            </Text>
          )}
          <Text selectable accessibilityLanguage='en' className='shrink'>
            {definition}
          </Text>
        </View>
      ))}
    </View>
  )
}

/**
 * While loading, it takes the space of `reservedText`, so that the controls
 * below stay in place when a translation of similar length arrives.
 */
function TranslationNote(props: {
  status: 'loading' | 'unavailable'
  reservedText: string
}): ReactElement {
  const { t } = useTranslation()
  const isLoading = props.status === 'loading'
  const isSpaceReserved = isLoading && props.reservedText !== ''

  return (
    <View className='flex-1'>
      {isSpaceReserved && (
        <Text aria-hidden className='opacity-0'>
          {props.reservedText}
        </Text>
      )}
      <Text color='muted' className={isSpaceReserved ? 'absolute' : 'relative'}>
        {isLoading ? t('popup.translating') : t('popup.translationUnavailable')}
      </Text>
    </View>
  )
}

function TranslatedDefinition(props: {
  lang: TranslationLanguage
  translation: TranslationState
  reservedText: string
}): ReactElement {
  const { lang, translation } = props
  const direction = getTextDirection(lang)

  return (
    <View className='flex-row items-baseline gap-2'>
      <Text size='caption' font='semibold' color='muted'>
        {lang.toUpperCase()}
      </Text>
      {translation.status === 'ready' ? (
        <Text
          selectable
          accessibilityLanguage={lang}
          className='flex-1'
          style={{
            writingDirection: direction,
            textAlign: direction === 'rtl' ? 'right' : 'left',
          }}>
          {translation.text}
        </Text>
      ) : (
        <TranslationNote
          status={translation.status}
          reservedText={props.reservedText}
        />
      )}
    </View>
  )
}

export function Definitions(props: {
  content: WordContent
  translation: TranslationState
}): ReactElement {
  const { content, translation } = props
  return (
    <View className='gap-1.5'>
      {isEnglishVisible(content, translation) && (
        <EnglishDefinitions defs={content.word.defs} />
      )}
      {content.translationTarget && (
        <TranslatedDefinition
          lang={content.translationTarget.lang}
          translation={translation}
          // A translation that replaces the English takes over its space.
          reservedText={
            content.translationTarget.replacesEnglish
              ? ''
              : content.word.defs.join('; ')
          }
        />
      )}
    </View>
  )
}
