import type { Entitlement } from './entitlement'
import {
  DEFAULT_SETTINGS,
  type SettingName,
  type Settings,
} from './settings-schema'

/** The Premium settings, with the only value that a free learner can have. */
const FREE_VALUES: Partial<Settings> = {
  pinyinOn: false,
  colorMode: 'off',
  underlineOn: false,
  aboveLevelOnly: false,
  scriptConversionOn: false,
  defMode: 'en',
  ttsEngine: DEFAULT_SETTINGS.ttsEngine,
  ttsSpeed: DEFAULT_SETTINGS.ttsSpeed,
}

/** The settings that take effect, in both the app and the extension. */
export function getEffectiveSettings(
  settings: Settings,
  entitlement: Entitlement,
): Settings {
  return entitlement.premium ? settings : { ...settings, ...FREE_VALUES }
}

export function requiresPremium(patch: Partial<Settings>): boolean {
  return (Object.keys(patch) as SettingName[]).some(
    (name) => name in FREE_VALUES && patch[name] !== FREE_VALUES[name],
  )
}
