import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getTogglePatch, type PageToggle } from '@/core/settings/page-toggles'
import type { ChineseScript, Settings } from '@/core/settings/settings-schema'
import { showToast } from '@/utils/toast.helpers'

import { usePremiumGate } from '../use-premium-gate'
import { useSettings, useUpdateSettings } from '../use-settings'

export type Toolbar = {
  settings: Settings
  isLocked: boolean
  onToggle: (toggle: PageToggle) => void
  onOpenScriptPicker: () => void
  scriptPicker: {
    value: ChineseScript
    onSelect: (script: ChineseScript) => void
    onClose: () => void
  } | null
}

export function useToolbar(): Toolbar {
  const { t } = useTranslation()
  const settings = useSettings()
  const updateSettings = useUpdateSettings()
  const { isPremium, runIfPremium } = usePremiumGate()
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  function openScriptPicker(): void {
    runIfPremium(() => setIsPickerOpen(true))
  }

  async function applyToggle(toggle: PageToggle): Promise<void> {
    const patch = getTogglePatch(settings, toggle)
    const isStored = await updateSettings(patch)
    // A page that is already in the target script shows no change by itself.
    if (isStored && patch.scriptConversionOn) {
      showToast({
        kind: 'info',
        message: t('toolbar.converting', {
          script: t(`scripts.${settings.script}`),
        }),
        action: { label: t('toolbar.changeScript'), onPress: openScriptPicker },
      })
    }
  }

  return {
    settings,
    isLocked: !isPremium,
    onToggle: applyToggle,
    onOpenScriptPicker: openScriptPicker,
    scriptPicker: isPickerOpen
      ? {
          value: settings.script,
          onSelect: (script) => updateSettings({ script }),
          onClose: () => setIsPickerOpen(false),
        }
      : null,
  }
}
