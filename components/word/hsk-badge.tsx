import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LEVEL_TINT_ALPHA } from '@/constants/design-tokens'
import { formatHskLevel } from '@/core/settings/hsk-levels'
import { applyAlpha } from '@/utils/color.helpers'

import { Text } from '../ui/text'
import { usePalette } from '../ui/theme'

/** Renders nothing for a word with no level. */
export function HskBadge(props: { level: number | null }): ReactElement | null {
  const { t } = useTranslation()
  const { levels } = usePalette()
  if (props.level === null) return null

  const color = levels[props.level]
  return (
    <View
      className='rounded-full px-2.5 py-1'
      style={{ backgroundColor: applyAlpha(color, LEVEL_TINT_ALPHA) }}>
      <Text size='caption' font='semibold' style={{ color }}>
        {t('common.hskLevel', { level: formatHskLevel(props.level) })}
      </Text>
    </View>
  )
}
