import { createConfig, createStyle } from '@gluestack-style/react'

import {
  FONT_FAMILIES,
  PALETTES,
  RADII,
  SIZES,
  TEXT_SIZES,
} from '@/constants/design-tokens'

const buttonTheme = createStyle({
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: 8,
  minHeight: 50,
  paddingHorizontal: 20,
  paddingVertical: 8,
  borderRadius: RADII.card,
  ':active': { opacity: 0.7 },
  ':disabled': { opacity: 0.45 },
})

const inputTheme = createStyle({
  flexDirection: 'row',
  alignItems: 'center',
  gap: 8,
  minHeight: SIZES.touchTarget,
  paddingLeft: 12,
  borderRadius: RADII.field,
})

const inputFieldTheme = createStyle({
  flex: 1,
  minWidth: 0,
  minHeight: SIZES.touchTarget,
  paddingLeft: 0,
  paddingRight: 12,
  fontFamily: FONT_FAMILIES.regular,
  fontSize: TEXT_SIZES.body.fontSize,
  outlineStyle: 'solid',
  outlineWidth: 0,
})

const thumbColor = PALETTES.light.colors.surface
const switchTheme = { props: { thumbColor, activeThumbColor: thumbColor } }

/** Shapes and states. Each control takes its colors from `usePalette`. */
export const gluestackConfig = createConfig({
  aliases: {},
  tokens: {},
  components: {
    Button: buttonTheme,
    Input: inputTheme,
    InputField: inputFieldTheme,
    Switch: { theme: switchTheme },
  },
})
