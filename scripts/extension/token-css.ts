import {
  type ColorScheme,
  FLOATING_SHADOW,
  LEVEL_TINT_ALPHA,
  PALETTES,
  RADII,
  SCRIM_COLOR,
  SHEET_SHADOW,
  SIZES,
  TEXT_SIZES,
} from '@/constants/design-tokens'

function declareVariables(
  prefix: string,
  values: Record<string, string | number>,
  unit = '',
): string {
  return Object.entries(values)
    .map(([name, value]) => `--${prefix}${name}:${value}${unit};`)
    .join('')
}

function declarePalette(scheme: ColorScheme): string {
  const { colors, tones, levels } = PALETTES[scheme]
  return [
    `color-scheme:${scheme};`,
    declareVariables('', colors),
    declareVariables('tone-', tones),
    declareVariables('level-', levels),
  ].join('')
}

/** The design tokens as custom properties, and one class per text size. */
export function createTokenCss(): string {
  const sharedVariables = [
    declareVariables('radius-', RADII, 'px'),
    declareVariables('size-', SIZES, 'px'),
    declareVariables('', {
      scrim: SCRIM_COLOR,
      sheetShadow: SHEET_SHADOW,
      floatingShadow: FLOATING_SHADOW,
      levelTint: `${LEVEL_TINT_ALPHA * 100}%`,
    }),
  ].join('')

  return [
    `[data-theme]{${sharedVariables}${declarePalette('light')}}`,
    `[data-theme=dark]{${declarePalette('dark')}}`,
    `@media (prefers-color-scheme:dark){[data-theme=system]{${declarePalette('dark')}}}`,
    ...Object.entries(TEXT_SIZES).map(
      ([name, { fontSize, lineHeight }]) =>
        `.text-${name}{font-size:${fontSize}px;line-height:${lineHeight}px}`,
    ),
  ].join('')
}
