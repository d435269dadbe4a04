import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { PopupMatch } from '@/core/reader/popup-model'
import { cn } from '@/utils/cn'

import { Text } from '../ui/text'

type Props = {
  matches: PopupMatch[]
  selectedMatch: PopupMatch
  onSelect: (match: PopupMatch) => void
}

/** Renders nothing when there is no match to switch to. */
export function MatchChips({
  matches,
  selectedMatch,
  onSelect,
}: Props): ReactElement | null {
  const { t } = useTranslation()
  if (matches.length < 2) return null

  return (
    <View
      role='radiogroup'
      aria-label={t('popup.matches')}
      className='max-w-full flex-row flex-wrap gap-2'>
      {matches.map((match) => {
        const isSelected = match.text === selectedMatch.text
        return (
          <Pressable
            key={match.text}
            role='radio'
            aria-checked={isSelected}
            hitSlop={4}
            onPress={() => onSelect(match)}
            className={cn(
              'min-h-9 min-w-touch max-w-full items-center justify-center rounded-full px-3.5 active:opacity-60',
              isSelected ? 'bg-foreground' : 'bg-fill',
            )}>
            <Text font='hanzi' color={isSelected ? 'surface' : 'foreground'}>
              {match.text}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
