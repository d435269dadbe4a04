import {
  INTERFACE_LANGUAGES,
  NATIVE_LANGUAGES,
} from '@/core/settings/languages'
import type { Settings } from '@/core/settings/settings-schema'
import { leaveScreen } from '@/utils/navigation.helpers'

import { useSettings, useUpdateSettings } from '../use-settings'

type LanguageSettingName = 'nativeLang' | 'uiLang'

const LANGUAGES: {
  [Name in LanguageSettingName]: readonly Settings[Name][]
} = { nativeLang: NATIVE_LANGUAGES, uiLang: INTERFACE_LANGUAGES }

type LanguageSetting<Value> = {
  languages: readonly Value[]
  value: Value
  /** Leaves the picker once the choice is stored. */
  onSelect: (language: Value) => Promise<void>
}

export function useLanguageSetting<Name extends LanguageSettingName>(
  name: Name,
): LanguageSetting<Settings[Name]> {
  const settings = useSettings()
  const updateSettings = useUpdateSettings()
  return {
    languages: LANGUAGES[name],
    value: settings[name],
    async onSelect(language) {
      if (await updateSettings({ [name]: language })) leaveScreen()
    },
  }
}
