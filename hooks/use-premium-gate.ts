import { usePreferencesStore } from '@/controllers/stores/preferences.store'
import { openPremiumScreen } from '@/utils/navigation.helpers'

type PremiumGate = {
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
