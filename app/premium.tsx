import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { OrderCard } from '@/components/premium/order-card'
import { PremiumLayout } from '@/components/premium/premium-layout'
import { PremiumOverview } from '@/components/premium/premium-overview'
import { PurchaseForm } from '@/components/premium/purchase-form'
import { Button } from '@/components/ui/button'
import { useAppSessions } from '@/hooks/app/use-app-sessions'
import { useSampleWords } from '@/hooks/settings/use-sample-words'
import { leaveScreen } from '@/utils/navigation.helpers'
import { useObservableState } from '@/utils/use-observable'

/** Shows every annotation, whatever the learner's own level. */
const SAMPLE_SETTINGS = {
  hskScheme: 'new',
  targetLevel: 3,
  pinyinOn: true,
  colorMode: 'hsk',
  underlineOn: true,
  aboveLevelOnly: false,
  scriptConversionOn: true,
} as const

export default function PremiumScreen(): ReactElement {
  const { t } = useTranslation()
  const { purchaseSession } = useAppSessions()
  const state = useObservableState(purchaseSession)
  const sampleWords = useSampleWords(SAMPLE_SETTINGS)
  const { premium: isActive, orderId } = state.entitlement

  // The next visit starts without this visit's error message.
  useEffect(() => purchaseSession.dismissFailure, [purchaseSession])

  const footer = isActive ? (
    <View className='gap-3'>
      {orderId !== null && (
        <OrderCard orderId={orderId} hint={t('premium.active.orderHint')} />
      )}
      <Button label={t('premium.active.continue')} onPress={leaveScreen} />
    </View>
  ) : (
    <PurchaseForm
      state={state}
      onPurchase={purchaseSession.purchasePremium}
      onRetry={purchaseSession.retryVerification}
      onRestore={purchaseSession.restoreOrder}
    />
  )

  return (
    <PremiumLayout footer={footer} onClose={leaveScreen}>
      <PremiumOverview isActive={isActive} sampleWords={sampleWords} />
    </PremiumLayout>
  )
}
