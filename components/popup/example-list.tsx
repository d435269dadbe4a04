import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { ExampleView } from '@/core/reader/popup-model'

import { Text } from '../ui/text'

export function ExampleList(props: { examples: ExampleView[] }): ReactElement {
  return (
    <View className='gap-4'>
      {props.examples.map((example) => (
        <View key={example.pinyin} className='gap-0.5'>
          <Text selectable size='header' font='hanzi'>
            {example.prefix}
            <Text size='header' font='hanzi' color='accent'>
              {example.word}
            </Text>
            {example.suffix}
          </Text>
          <Text size='label' color='muted'>
            {example.pinyin}
          </Text>
          <Text size='secondary' accessibilityLanguage='en'>
            {example.translation}
          </Text>
        </View>
      ))}
    </View>
  )
}
