import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import type { Story } from '@/constants/stories'
import { applyAlpha } from '@/utils/color.helpers'

import { Text } from '../ui/text'
import { usePalette } from '../ui/theme'
import { HskBadge } from '../word/hsk-badge'

type Props = { story: Story; onPress: () => void }

export function StoryCard({ story, onPress }: Props): ReactElement {
  const color = usePalette().levels[story.level]
  return (
    <Pressable
      role='button'
      onPress={() => onPress()}
      className='w-40 overflow-hidden rounded-card bg-surface active:opacity-70'>
      <View
        aria-hidden
        className='h-20 items-center justify-center'
        style={{ backgroundColor: applyAlpha(color, 0.13) }}>
        <Text
          size='headword'
          font='hanzi'
          allowFontScaling={false}
          style={{ color }}>
          {story.coverCharacter}
        </Text>
      </View>
      <View className='grow items-start p-3'>
        <Text font='hanzi'>{story.title}</Text>
        <Text size='label' color='muted' className='mb-2 grow'>
          {story.englishTitle}
        </Text>
        <HskBadge level={story.level} />
      </View>
    </Pressable>
  )
}
