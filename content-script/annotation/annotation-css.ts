import { type Palette, PALETTES } from '@/constants/design-tokens'

import {
  CHARACTER_TAG,
  DIVIDER_TAG,
  PART_TAG,
  WORD_TAG,
  WRAPPER_TAG,
} from '../dom/tag-names'

/** Every declaration is important, to win over a page's `*` and `ruby` rules. */
function createRule(
  selector: string,
  declarations: Record<string, string>,
): string {
  const body = Object.entries(declarations)
    .map(([property, value]) => `${property}:${value}!important`)
    .join(';')
  return `${selector}{${body}}`
}

function createPaletteRules(scheme: string, palette: Palette): string[] {
  const part = `${PART_TAG}[data-scheme=${scheme}]`
  const createColorRules = (prefix: string, colors: object): string[] =>
    Object.entries(colors).flatMap(([key, color]) => [
      createRule(`${part} [data-color=${prefix}${key}]`, { color }),
      createRule(`${part} [data-underline=${prefix}${key}]`, {
        '--diandu-line': color,
      }),
    ])
  return [
    ...createColorRules('tone', palette.tones),
    ...createColorRules('hsk', palette.levels),
  ]
}

// A bar between two dots. Unlike a border or `text-decoration`, a background
// can have round ends and a gap to the next word without moving any text.
const DOT = 'radial-gradient(closest-side, var(--diandu-line) 90%, transparent)'
const BAR = 'linear-gradient(var(--diandu-line) 0 0)'
const UNDERLINE_BACKGROUND = [
  `${DOT} left 1px bottom 0 / 2px 2px no-repeat`,
  `${BAR} bottom / calc(100% - 4px) 2px no-repeat`,
  `${DOT} right 1px bottom 0 / 2px 2px no-repeat`,
].join()

const RUBY = `${PART_TAG} ruby`
const RUBY_TEXT = `${PART_TAG} rt`

/**
 * What a page's `*` and `ruby` rules can change. `all: revert` on each word
 * would triple the time to style it.
 */
const WORD_RESET = Object.fromEntries(
  [
    'display',
    'float',
    'position',
    'margin',
    'padding',
    'border-style',
    'color',
    'background-color',
    'font',
    'letter-spacing',
    'white-space',
    'vertical-align',
  ].map((property) => [property, 'revert']),
)

export const ANNOTATION_CSS = [
  createRule([WRAPPER_TAG, PART_TAG, DIVIDER_TAG].join(), { all: 'revert' }),
  createRule([WORD_TAG, CHARACTER_TAG, RUBY, RUBY_TEXT].join(), WORD_RESET),
  createRule(`${DIVIDER_TAG}, ${WRAPPER_TAG}[data-divided]`, {
    display: 'block',
  }),
  createRule(`${PART_TAG}[data-ruby]`, { 'line-height': '2.2' }),
  createRule(RUBY, {
    'margin-inline': '0.08em',
    'ruby-align': 'center',
    'ruby-overhang': 'none',
  }),
  createRule(RUBY_TEXT, {
    font: '400 max(0.5em, 9px) / 1.1 Inter, system-ui, sans-serif',
    'letter-spacing': '0',
    'text-align': 'center',
    'text-transform': 'none',
    color: PALETTES.light.colors.muted,
  }),
  // Light text also sits on saturated backgrounds, where no gray is legible.
  createRule(`${PART_TAG}[data-scheme=dark] rt`, {
    color: 'color-mix(in srgb, currentColor 72%, transparent)',
  }),
  createRule(`${RUBY_TEXT}::before`, {
    ...WORD_RESET,
    content: 'attr(data-reading)',
    'padding-inline': '0.1em',
  }),
  createRule(`${PART_TAG}:not([data-vertical]) [data-underline]`, {
    background: UNDERLINE_BACKGROUND,
    'padding-bottom': '2px',
  }),
  createRule(`${PART_TAG}[data-vertical] [data-underline]`, {
    'text-decoration-line': 'underline',
    'text-decoration-color': 'var(--diandu-line)',
    'text-decoration-thickness': '2px',
  }),
  ...Object.entries(PALETTES).flatMap(([scheme, palette]) =>
    createPaletteRules(scheme, palette),
  ),
].join('')
