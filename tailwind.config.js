const { PALETTES, RADII, SIZES } = require('./constants/design-tokens')

/** `ThemeVariables` sets these variables, so no class needs a `dark:` twin. */
const colors = Object.fromEntries(
  Object.keys(PALETTES.light.colors).map((name) => [name, `var(--${name})`]),
)

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,components}/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors,
    extend: {
      borderRadius: {
        field: `${RADII.field}px`,
        card: `${RADII.card}px`,
        sheet: `${RADII.sheet}px`,
      },
      spacing: { row: `${SIZES.row}px`, touch: `${SIZES.touchTarget}px` },
      maxWidth: { content: `${SIZES.maxContentWidth}px` },
    },
  },
}
