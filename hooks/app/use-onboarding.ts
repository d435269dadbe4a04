import { useState } from 'react'

import type { HskScheme } from '@/core/settings/settings-schema'

import { useSettings, useUpdateSettings } from '../use-settings'

type Onboarding = {
  isVisible: boolean
  scheme: HskScheme
  /** Without `targetLevel`, the level keeps its current value. */
  completeOnboarding: (targetLevel?: number) => Promise<void>
}

export function useOnboarding(): Onboarding {
  const settings = useSettings()
  const updateSettings = useUpdateSettings()
  // Opens the app even when the answer cannot be stored.
  const [isAnswered, setIsAnswered] = useState(false)

  return {
    isVisible: !settings.onboardingCompleted && !isAnswered,
    scheme: settings.hskScheme,
    async completeOnboarding(targetLevel = settings.targetLevel) {
      await updateSettings({ targetLevel, onboardingCompleted: true })
      setIsAnswered(true)
    },
  }
}
