import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { RADII } from '@/constants/design-tokens'
import {
  isAttemptRunning,
  type PurchaseAttempt,
  type PurchaseState,
} from '@/core/premium/purchase-state'

import { Button } from '../ui/button'
import { SectionHeader } from '../ui/section'
import { StatusMessage } from '../ui/status-message'
import { TextField } from '../ui/text-field'
import { OrderCard } from './order-card'

/** The server's limit for an order ID as typed. */
const MAX_ORDER_ID_LENGTH = 256
const FIELD_STYLE = { minHeight: 50, borderRadius: RADII.card }

type Props = {
  state: PurchaseState
  onPurchase: () => void
  onRetry: () => void
  onRestore: (orderId: string) => void
}

function AttemptStatus({
  attempt,
}: {
  attempt: PurchaseAttempt
}): ReactElement {
  const { t } = useTranslation()
  return attempt.status === 'failed' ? (
    <StatusMessage
      kind='error'
      message={t(`premium.errors.${attempt.error}`)}
    />
  ) : (
    <StatusMessage
      kind={attempt.status === 'deferred' ? 'waiting' : 'loading'}
      message={t(`premium.pending.${attempt.status}`)}
    />
  )
}

function PurchaseControls({ state, onPurchase, onRetry }: Props): ReactElement {
  const { t } = useTranslation()
  const { orderId } = state.entitlement
  const attempt = state.attempt?.action === 'purchase' ? state.attempt : null
  const isDisabled = isAttemptRunning(state.attempt)
  const canRetry = orderId !== null && !isAttemptRunning(attempt)
  // A refunded order is always refused, so it must not block a new purchase.
  const isRefused =
    attempt?.status === 'failed' && attempt.error === 'orderRefused'

  return (
    <View className='gap-3'>
      {attempt && <AttemptStatus attempt={attempt} />}
      {canRetry && (
        <>
          {!attempt && (
            <StatusMessage kind='waiting' message={t('premium.unverified')} />
          )}
          <OrderCard orderId={orderId} hint={t('premium.unverifiedHint')} />
          <Button
            label={t('premium.retry')}
            isDisabled={isDisabled}
            onPress={onRetry}
          />
        </>
      )}
      {(!canRetry || isRefused) && (
        <Button
          variant={canRetry ? 'tinted' : 'primary'}
          label={t('premium.buy')}
          isDisabled={isDisabled || attempt?.status === 'deferred'}
          onPress={onPurchase}
        />
      )}
    </View>
  )
}

function RestoreControls({ state, onRestore }: Props): ReactElement {
  const { t } = useTranslation()
  const [orderId, setOrderId] = useState('')
  const { attempt } = state

  return (
    <View className='gap-2'>
      <SectionHeader title={t('premium.restoreTitle')} />
      <View className='flex-row flex-wrap gap-2'>
        {/* The field takes the free width, unless the button wraps to its own line. */}
        <View className='grow-[100] basis-40'>
          <TextField
            label={t('premium.orderId')}
            value={orderId}
            onChangeText={setOrderId}
            onSubmitEditing={() => onRestore(orderId)}
            autoCapitalize='characters'
            autoComplete='off'
            autoCorrect={false}
            maxLength={MAX_ORDER_ID_LENGTH}
            returnKeyType='go'
            style={FIELD_STYLE}
          />
        </View>
        <Button
          variant='tinted'
          label={t('premium.restore')}
          isDisabled={isAttemptRunning(attempt)}
          onPress={() => onRestore(orderId)}
          style={{ flexGrow: 1 }}
        />
      </View>
      {attempt?.action === 'restore' && <AttemptStatus attempt={attempt} />}
    </View>
  )
}

export function PurchaseForm(props: Props): ReactElement {
  return (
    <View className='gap-4'>
      <PurchaseControls {...props} />
      <RestoreControls {...props} />
    </View>
  )
}
