import type { ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@/utils/cn'

import { Icon } from './icon'

/** Decorative: the control that it marks tells screen readers about Premium. */
export function PremiumLock(props: { className?: string }): ReactElement {
  return (
    <View
      className={cn(
        'size-[18px] items-center justify-center rounded-full bg-fill',
        props.className,
      )}>
      <Icon name='lock-closed' size={11} color='muted' />
    </View>
  )
}
