import type { ReactElement } from 'react'
import { Text as InlineText } from 'react-native'

import type { Syllable } from '@/core/text/pinyin-format'

import { Text, type TextSize } from '../ui/text'
import { usePalette } from '../ui/theme'

type Props = { syllables: Syllable[]; size?: TextSize }

/** A reading with each syllable in its tone's color. */
export function TonePinyin({ syllables, size = 'body' }: Props): ReactElement {
  const { tones } = usePalette()
  return (
    <Text
      size={size}
      font={size === 'pinyin' ? 'semibold' : 'medium'}
      className='shrink'>
      {syllables.map(({ text, tone }, index) => (
        <InlineText key={index} style={{ color: tones[tone] }}>
          {index === 0 ? text : ` ${text}`}
        </InlineText>
      ))}
    </Text>
  )
}
