import { router } from 'expo-router'

import { usePreferencesStore } from '@/controllers/stores/preferences.store'

export function openPremiumScreen(): void {
  router.navigate('/premium')
}

export type PremiumGate = {
  isPremium: boolean
  /** Runs `action`, or opens the Premium screen for a free learner. */
  runIfPremium: (action: () => void) => void
}

export function usePremiumGate(): PremiumGate {
  const isPremium = usePreferencesStore((state) => state.isPremium)
  return {
    isPremium,
    runIfPremium: (action) => (isPremium ? action() : openPremiumScreen()),
  }
}
