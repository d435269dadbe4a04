import type { Settings } from './settings-schema'

/** The switches of the app's toolbar and of the extension's panel. */
export const PAGE_TOGGLES = ['pinyin', 'colors', 'underline', 'script'] as const

export type PageToggle = (typeof PAGE_TOGGLES)[number]

const BOOLEAN_SETTINGS = {
  pinyin: 'pinyinOn',
  underline: 'underlineOn',
  script: 'scriptConversionOn',
} as const

export function isToggleOn(settings: Settings, toggle: PageToggle): boolean {
  return toggle === 'colors'
    ? settings.colorMode !== 'off'
    : settings[BOOLEAN_SETTINGS[toggle]]
}

/** The change that inverts `toggle`. */
export function getTogglePatch(
  settings: Settings,
  toggle: PageToggle,
): Partial<Settings> {
  const isOn = isToggleOn(settings, toggle)
  return toggle === 'colors'
    ? { colorMode: isOn ? 'off' : settings.lastColorMode }
    : { [BOOLEAN_SETTINGS[toggle]]: !isOn }
}
