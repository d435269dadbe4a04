import type { ReactElement } from 'react'
import {
  Platform,
  Pressable,
  StyleSheet,
  type TextStyle,
  View,
} from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'

import type { Story } from '@/constants/stories'
import { applyAlpha } from '@/utils/color.helpers'

import { Text } from '../ui/text'
import { usePalette } from '../ui/theme'
import { HskBadge } from '../word/hsk-badge'

const COVER_TEXT_STYLE: TextStyle = {
  fontFamily: Platform.select({ ios: 'ui-serif', default: 'serif' }),
  fontWeight: '700',
  fontSize: 46,
  lineHeight: 62,
}

/** The story's character in the square of a handwriting exercise book. */
function StoryCover({ story }: { story: Story }): ReactElement {
  const { colors, levels } = usePalette()
  const color = levels[story.level]
  return (
    <View
      aria-hidden
      className='h-[92px] items-center justify-center'
      style={{ backgroundColor: applyAlpha(color, 0.13) }}>
      <View className='size-[68px] items-center justify-center'>
        <Svg viewBox='0 0 68 68' style={StyleSheet.absoluteFill}>
          <Rect
            x={0.5}
            y={0.5}
            width={67}
            height={67}
            rx={8}
            fill={colors.surface}
            fillOpacity={0.6}
            stroke={color}
            strokeOpacity={0.3}
          />
          <Path
            d='M34 1V67M1 34H67'
            stroke={color}
            strokeOpacity={0.25}
            strokeDasharray='3 3'
          />
        </Svg>
        <Text
          font='hanzi'
          lang={story.language}
          allowFontScaling={false}
          style={[COVER_TEXT_STYLE, { color }]}>
          {story.coverCharacter}
        </Text>
      </View>
    </View>
  )
}

type Props = { story: Story; onPress: () => void }

export function StoryCard({ story, onPress }: Props): ReactElement {
  return (
    <Pressable
      role='button'
      onPress={() => onPress()}
      className='min-w-[152px] overflow-hidden rounded-card bg-surface active:opacity-70'>
      <StoryCover story={story} />
      <View className='items-start p-3'>
        <Text font='hanzi'>{story.title}</Text>
        <Text size='label' color='muted' className='mb-2'>
          {story.englishTitle}
        </Text>
        <HskBadge level={story.level} />
      </View>
    </Pressable>
  )
}
