import type { Settings } from '@/core/settings/settings-schema'

export type SettingsSectionProps = {
  settings: Settings
  isPremium: boolean
  /** Resolves to whether the change was stored. */
  onChange: (patch: Partial<Settings>) => Promise<boolean>
}
