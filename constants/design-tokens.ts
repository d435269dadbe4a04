export type ColorScheme = 'light' | 'dark'

const LIGHT_COLORS = {
  background: '#FFFFFF',
  grouped: '#F3F5F8',
  paper: '#FBF8F0',
  surface: '#FFFFFF',
  /** The selected segment of a control that sits on `fill`. */
  raised: '#FFFFFF',
  fill: '#EEF1F5',
  border: '#E2E8F0',
  /** A switch that is off, and a sheet's handle. */
  track: '#CBD3DE',
  foreground: '#111827',
  muted: '#5F6B7C',
  accent: '#2563EB',
  onAccent: '#FFFFFF',
  tint: '#E6EEFE',
  /** Accent text on `tint`, where `accent` falls short of 4.5:1. */
  onTint: '#1D4FD7',
  danger: '#D11A2A',
  success: '#147A3A',
}

export type ColorName = keyof typeof LIGHT_COLORS

export type Palette = {
  colors: Record<ColorName, string>
  /** Keyed by tone number; 5 is the neutral tone. */
  tones: Record<number, string>
  /** Keyed by HSK level; 0 is a word with no level. */
  levels: Record<number, string>
  highlights: { lookup: string; speech: string }
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    colors: LIGHT_COLORS,
    tones: {
      1: '#D11A2A',
      2: '#B35A00',
      3: '#147A3A',
      4: '#1D5FD6',
      5: '#666D7A',
    },
    levels: {
      0: LIGHT_COLORS.muted,
      1: '#147A3A',
      2: '#0B7285',
      3: '#1D5FD6',
      4: '#7438D9',
      5: '#B81E8A',
      6: '#A65300',
      7: '#C0182B',
    },
    highlights: { lookup: '#2563EB38', speech: '#FACC1566' },
  },
  dark: {
    colors: {
      background: '#0F141C',
      grouped: '#0F141C',
      paper: '#15171B',
      surface: '#1A212D',
      raised: '#3A475C',
      fill: '#263040',
      border: '#2A3444',
      track: '#46546B',
      foreground: '#F1F5F9',
      muted: '#9AA5B5',
      accent: '#7DB2FF',
      onAccent: '#0F141C',
      tint: '#1E3050',
      onTint: '#7DB2FF',
      danger: '#FF7B7B',
      success: '#5BD68A',
    },
    tones: {
      1: '#FF7B7B',
      2: '#FFB057',
      3: '#5BD68A',
      4: '#7DB2FF',
      5: '#A3ACB9',
    },
    levels: {
      0: '#9AA5B5',
      1: '#5BD68A',
      2: '#4FD1E0',
      3: '#7DB2FF',
      4: '#B79BFF',
      5: '#F58AD3',
      6: '#FFB057',
      7: '#FF7B7B',
    },
    highlights: { lookup: '#7DB2FF4D', speech: '#FACC154D' },
  },
}

/** The strongest tint of a level's color on which that color keeps 4.5:1. */
export const LEVEL_TINT_ALPHA = 0.1

export const SCRIM_COLOR = '#000000'
export const SHEET_SHADOW = '0 -6px 28px rgba(15, 20, 28, 0.18)'
export const FLOATING_SHADOW = '0 6px 24px rgba(15, 20, 28, 0.18)'

/** Android ignores `fontWeight` on a bundled font, so a weight is a family. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  hanzi: 'NotoSansSC_400Regular',
} as const

export const TEXT_SIZES = {
  title: { fontSize: 30, lineHeight: 38 },
  heading: { fontSize: 22, lineHeight: 28 },
  header: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  secondary: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 11, lineHeight: 15 },
  headword: { fontSize: 40, lineHeight: 52 },
  pinyin: { fontSize: 21, lineHeight: 28 },
  hanzi: { fontSize: 22, lineHeight: 30 },
} as const

export const RADII = { field: 12, card: 16, sheet: 24 } as const

export const SIZES = {
  sidePadding: 16,
  row: 56,
  touchTarget: 44,
  /** The width of a screen's content and of a sheet on a tablet. */
  maxContentWidth: 640,
} as const
