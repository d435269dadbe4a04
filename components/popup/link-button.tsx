import type { ReactElement } from 'react'
import { Pressable } from 'react-native'

import { formatHost } from '@/core/browser/address'

import { Icon } from '../ui/icon'
import { Text } from '../ui/text'

type Props = { label: string; url: string; onOpenUrl: (url: string) => void }

/** Opens a page, and shows its host first. */
export function LinkButton({ label, url, onOpenUrl }: Props): ReactElement {
  return (
    <Pressable
      role='button'
      onPress={() => onOpenUrl(url)}
      className='min-h-touch flex-row items-center gap-2 rounded-field bg-tint px-3.5 active:opacity-60'>
      <Text size='secondary' font='semibold' color='onTint'>
        {label}
      </Text>
      <Text size='secondary' color='muted' numberOfLines={1} className='flex-1'>
        {formatHost(url)}
      </Text>
      <Icon name='arrow-forward' size={18} color='onTint' />
    </Pressable>
  )
}
