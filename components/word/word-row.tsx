import type { ReactElement } from 'react'
import { Pressable, type PressableProps, View } from 'react-native'

import type { WordSummary } from '@/core/reader/word-summary'
import { cn } from '@/utils/cn'

import { Text } from '../ui/text'
import { HskBadge } from './hsk-badge'
import { TonePinyin } from './tone-pinyin'

type Props = Omit<PressableProps, 'children'> & {
  word: Omit<WordSummary, 'entryId'>
}

/** A word as a pressable row of any list. */
export function WordRow({
  word,
  className,
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable
      role='button'
      className={cn(
        'min-h-16 flex-row items-center gap-3 py-1.5 active:opacity-60',
        className,
      )}
      {...pressableProps}>
      <View className='flex-1'>
        <View className='flex-row flex-wrap items-baseline gap-x-2'>
          <Text size='hanzi' font='hanzi'>
            {word.headword}
          </Text>
          <TonePinyin syllables={word.syllables} />
        </View>
        <Text size='secondary' color='muted' numberOfLines={1}>
          {word.gloss}
        </Text>
      </View>
      <HskBadge level={word.hskLevel} />
    </Pressable>
  )
}
