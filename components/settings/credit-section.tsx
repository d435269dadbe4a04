import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { Credit } from '@/constants/credits'

import { Icon } from '../ui/icon'
import { Section } from '../ui/section'
import { Text } from '../ui/text'

type Props = {
  title: string
  footnote?: string
  credits: Credit[]
  onOpenLink: (url: string) => void
}

export function CreditSection({
  credits,
  onOpenLink,
  ...sectionProps
}: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <Section {...sectionProps}>
      {credits.map(({ name, use, author, license, url }) => (
        <Pressable
          key={name}
          role='link'
          onPress={() => onOpenLink(url)}
          className='flex-row items-center gap-3 px-4 py-3 active:bg-fill'>
          <View className='flex-1 gap-0.5'>
            <View className='flex-row flex-wrap items-center gap-x-2'>
              <Text font='medium'>{name}</Text>
              <View className='rounded-full bg-tint px-2 py-0.5'>
                <Text size='caption' font='semibold' color='onTint'>
                  {license}
                </Text>
              </View>
            </View>
            <Text size='secondary'>{t(`about.uses.${use}`)}</Text>
            <Text size='label' color='muted'>
              {author}
            </Text>
          </View>
          <Icon name='open-outline' size={18} color='muted' />
        </Pressable>
      ))}
    </Section>
  )
}
