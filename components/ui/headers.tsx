import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from './icon-button'
import { Text } from './text'

type TitleHeaderProps = {
  title: string
  leading?: ReactNode
  /** Icon buttons at the trailing edge. */
  children?: ReactNode
}

/** The large title of a tab's first screen. */
export function TitleHeader({
  title,
  leading,
  children,
}: TitleHeaderProps): ReactElement {
  return (
    <View className='min-h-16 flex-row items-center py-2 pl-4 pr-2'>
      {leading && <View className='mr-3'>{leading}</View>}
      <Text
        role='heading'
        size='title'
        font='bold'
        maxFontSizeMultiplier={1.2}
        className='flex-1 tracking-tight'>
        {title}
      </Text>
      {children}
    </View>
  )
}

type BackHeaderProps = {
  title: string
  detail?: string
  onBack: () => void
  /** Icon buttons at the trailing edge. */
  children?: ReactNode
}

export function BackHeader({
  title,
  detail,
  onBack,
  children,
}: BackHeaderProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View className='min-h-row flex-row items-center pl-1 pr-2'>
      <IconButton
        icon='chevron-back'
        label={t('common.back')}
        onPress={onBack}
      />
      <View className='flex-1 flex-row flex-wrap items-baseline gap-x-3 py-1 pr-2'>
        <Text
          role='heading'
          size='header'
          font='semibold'
          numberOfLines={detail ? 1 : 2}
          className='max-w-full'>
          {title}
        </Text>
        {detail ? (
          <Text size='secondary' color='muted'>
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  )
}
