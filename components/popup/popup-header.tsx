import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { WordContent } from '@/core/reader/popup-model'

import { Text } from '../ui/text'
import { HskBadge } from '../word/hsk-badge'
import { TonePinyin } from '../word/tone-pinyin'

export function Headword({ text }: { text: string }): ReactElement {
  return (
    <Text
      role='heading'
      aria-live='polite'
      selectable
      size='headword'
      font='hanzi'
      maxFontSizeMultiplier={1.2}>
      {text}
    </Text>
  )
}

export function PopupHeader(props: { content: WordContent }): ReactElement {
  const { t } = useTranslation()
  const { headword, otherForms, syllables, hskLevel, notes } = props.content

  return (
    <View>
      <View className='flex-row flex-wrap items-baseline gap-x-3'>
        <Headword text={headword} />
        {otherForms.length > 0 && (
          <Text size='pinyin' font='hanzi' color='muted'>
            {otherForms.join(' · ')}
          </Text>
        )}
      </View>
      <View className='flex-row flex-wrap items-center gap-x-2.5'>
        <TonePinyin size='pinyin' syllables={syllables} />
        <HskBadge level={hskLevel} />
      </View>
      {notes.map(({ kind, value }) => (
        <Text key={kind} size='secondary' color='muted' className='mt-1'>
          {t(`popup.notes.${kind}`, { value })}
        </Text>
      ))}
    </View>
  )
}
