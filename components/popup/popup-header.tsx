import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { WordContent } from '@/core/reader/popup-model'
import type { SpeakSession } from '@/core/speech/speak-session'
import { useAnnouncement } from '@/utils/use-announcement'

import { Text } from '../ui/text'
import { HskBadge } from '../word/hsk-badge'
import { TonePinyin } from '../word/tone-pinyin'
import { SpeakButton } from './speak-button'

type HeadwordProps = {
  text: string
  otherForms?: string[]
  speak: SpeakSession
}

export function Headword({
  text,
  otherForms = [],
  speak,
}: HeadwordProps): ReactElement {
  useAnnouncement(text)
  return (
    <View className='flex-row items-start gap-2'>
      <View className='flex-1 flex-row flex-wrap items-baseline gap-x-3'>
        <Text
          role='heading'
          selectable
          size='headword'
          font='hanzi'
          maxFontSizeMultiplier={1.2}
          className='max-w-full'>
          {text}
        </Text>
        {otherForms.length > 0 && (
          <Text size='pinyin' font='hanzi' color='muted' className='max-w-full'>
            {otherForms.join(' · ')}
          </Text>
        )}
      </View>
      <View className='mt-1'>
        <SpeakButton variant='headword' text={text} speak={speak} />
      </View>
    </View>
  )
}

export function PopupHeader(props: {
  content: WordContent
  speak: SpeakSession
}): ReactElement {
  const { t } = useTranslation()
  const { headword, otherForms, syllables, hskLevel, notes } = props.content

  return (
    <View>
      <Headword text={headword} otherForms={otherForms} speak={props.speak} />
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
