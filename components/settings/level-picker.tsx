import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'

import { LEVEL_TINT_ALPHA } from '@/constants/design-tokens'
import { formatHskLevel, listHskLevels } from '@/core/settings/hsk-levels'
import type { HskScheme } from '@/core/settings/settings-schema'
import { applyAlpha } from '@/utils/color.helpers'

import { Text } from '../ui/text'
import { usePalette } from '../ui/theme'

/** Below this window width, one row of tiles is too narrow for a thumb. */
const MIN_SINGLE_ROW_WIDTH = 372

type LevelTileProps = { level: number; isSelected: boolean }

/** A level's number in its own hue, as wide as its parent. */
export function LevelTile({ level, isSelected }: LevelTileProps): ReactElement {
  const { colors, levels } = usePalette()
  const hue = levels[level]
  const backgroundColor = isSelected ? hue : applyAlpha(hue, LEVEL_TINT_ALPHA)
  return (
    <View
      className='h-touch items-center justify-center rounded-field'
      style={{ backgroundColor }}>
      <Text
        size='secondary'
        font='semibold'
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={{ color: isSelected ? colors.onAccent : hue }}>
        {formatHskLevel(level)}
      </Text>
    </View>
  )
}

type Props = {
  scheme: HskScheme
  value: number
  onChange: (level: number) => void
}

export function LevelPicker({ scheme, value, onChange }: Props): ReactElement {
  const { t } = useTranslation()
  const levels = listHskLevels(scheme)
  const rowCount = useWindowDimensions().width < MIN_SINGLE_ROW_WIDTH ? 2 : 1
  // Rounded down, so that a rounding error cannot wrap a row's last tile.
  const tilePercentage = Math.floor(99 / Math.ceil(levels.length / rowCount))

  return (
    <View
      role='radiogroup'
      aria-label={t('settings.level.target')}
      className='-mx-0.5 flex-row flex-wrap gap-y-1'>
      {levels.map((level) => (
        <Pressable
          key={level}
          role='radio'
          aria-label={t('common.hskLevel', { level: formatHskLevel(level) })}
          aria-checked={level === value}
          onPress={() => onChange(level)}
          style={{ flexBasis: `${tilePercentage}%` }}
          className='grow px-0.5 active:opacity-60'>
          <LevelTile level={level} isSelected={level === value} />
        </Pressable>
      ))}
    </View>
  )
}
