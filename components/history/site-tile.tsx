import type { ReactElement } from 'react'
import { View } from 'react-native'

import { LEVEL_TINT_ALPHA } from '@/constants/design-tokens'
import { formatHost } from '@/core/browser/address'
import { MAX_HSK_LEVEL } from '@/core/settings/hsk-levels'
import { containsHan } from '@/core/text/han'
import { cn } from '@/utils/cn'
import { applyAlpha } from '@/utils/color.helpers'

import { Text } from '../ui/text'
import { usePalette } from '../ui/theme'

type Site = { url: string; title: string; symbol?: string }

function getSymbol({ url, title, symbol }: Site): string {
  return (
    symbol ??
    [...title].find(containsHan) ??
    formatHost(url).charAt(0).toUpperCase()
  )
}

/** Every page of a site gets the same one of the HSK hues. */
function getHueIndex({ url }: Site): number {
  const hash = [...formatHost(url)].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  )
  return 1 + (hash % MAX_HSK_LEVEL.new)
}

type Props = { site: Site; size?: 'row' | 'large' }

/** Stands for a site without a request for its icon. */
export function SiteTile({ site, size = 'row' }: Props): ReactElement {
  const { colors, levels } = usePalette()
  const color = levels[getHueIndex(site)]
  const isLarge = size === 'large'
  return (
    <View
      aria-hidden
      className={cn(
        'items-center justify-center overflow-hidden',
        isLarge ? 'size-14 rounded-card' : 'size-10 rounded-field',
      )}
      style={{
        backgroundColor: isLarge
          ? colors.surface
          : applyAlpha(color, LEVEL_TINT_ALPHA),
      }}>
      <Text
        size={isLarge ? 'hanzi' : 'header'}
        font='hanzi'
        allowFontScaling={false}
        style={{ color }}>
        {getSymbol(site)}
      </Text>
    </View>
  )
}
