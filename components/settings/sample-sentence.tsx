import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Text as InlineText, View } from 'react-native'

import type { Palette } from '@/constants/design-tokens'
import type { AnnotationColor } from '@/core/protocol/host-messages'
import type { SampleWord } from '@/core/settings/sample-sentence'

import { Text } from '../ui/text'
import { usePalette } from '../ui/theme'

/** The sentence stays on one line of a phone. */
const MAX_FONT_SCALE = 1.2

function resolveColor(palette: Palette, color: AnnotationColor): string {
  const index = Number(color.replace(/^\D+/, ''))
  return color.startsWith('tone') ? palette.tones[index] : palette.levels[index]
}

function AnnotatedWord({ word }: { word: SampleWord }): ReactElement {
  const palette = usePalette()
  const { displayText, ruby, underline } = word
  const colors = word.colors?.map((color) => resolveColor(palette, color)) ?? []

  return (
    <View className='items-center'>
      {ruby ? (
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          size='caption'
          color='muted'
          className='px-0.5'>
          {ruby}
        </Text>
      ) : null}
      <View
        className='mx-px border-b-2'
        style={{
          borderColor: underline
            ? resolveColor(palette, underline)
            : 'transparent',
        }}>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} size='hanzi' font='hanzi'>
          {Array.from(displayText, (character, index) => (
            <InlineText
              key={index}
              style={{ color: colors[index] ?? colors[0] }}>
              {character}
            </InlineText>
          ))}
        </Text>
      </View>
    </View>
  )
}

/** Reserves a line for Pinyin, so that turning it on does not move the switch. */
export function SampleSentence(props: { words: SampleWord[] }): ReactElement {
  const { t } = useTranslation()
  const sentence = props.words.map((word) => word.displayText).join('')
  return (
    <View
      accessible
      role='img'
      aria-label={t('settings.reading.sample', { sentence })}
      className='min-h-[72px] justify-center bg-paper px-1 py-2'>
      <View className='flex-row flex-wrap items-end justify-center gap-y-1'>
        {props.words.map((word) => (
          <AnnotatedWord key={word.startOffset} word={word} />
        ))}
      </View>
    </View>
  )
}
