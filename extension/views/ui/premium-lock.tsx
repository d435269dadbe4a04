import type { VNode } from 'preact'

import { useViewState } from '../view-context'
import { Icon } from './icon'
import { lockClosed } from './icons'

/** A small lock in a button's corner, for a free learner only. */
export function PremiumLock(): VNode | null {
  const { t, isPremium } = useViewState()
  if (isPremium) return null
  return (
    <span
      role='img'
      aria-label={t('common.premiumFeature')}
      className='premium-lock'>
      <Icon icon={lockClosed} size={10} />
    </span>
  )
}
