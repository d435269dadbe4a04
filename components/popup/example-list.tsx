import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { ExampleView } from '@/core/reader/popup-model'
import type { SpeakSession } from '@/core/speech/speak-session'

import { Text } from '../ui/text'
import { SpeakButton } from './speak-button'

type Props = { examples: ExampleView[]; speak: SpeakSession }

export function ExampleList({ examples, speak }: Props): ReactElement {
  return (
    <View className='gap-4'>
      {examples.map(({ prefix, word, suffix, pinyin, translation }) => (
        <View key={pinyin} className='flex-row items-start gap-1'>
          <View className='flex-1 gap-0.5'>
            <Text selectable size='header' font='hanzi'>
              {prefix}
              <Text size='header' font='hanzi' color='accent'>
                {word}
              </Text>
              {suffix}
            </Text>
            <Text size='label' color='muted'>
              {pinyin}
            </Text>
            <Text size='secondary' accessibilityLanguage='en'>
              {translation}
            </Text>
          </View>
          <View className='-mt-2'>
            <SpeakButton
              variant='example'
              text={prefix + word + suffix}
              speak={speak}
            />
          </View>
        </View>
      ))}
    </View>
  )
}
