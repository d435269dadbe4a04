import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '../ui/text'

type Props = { orderId: string; hint: string }

export function OrderCard({ orderId, hint }: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <View className='gap-0.5 rounded-card bg-fill px-4 py-3'>
      <Text size='label' font='semibold' color='muted'>
        {t('premium.yourOrderId')}
      </Text>
      <Text selectable font='semibold'>
        {orderId}
      </Text>
      <Text size='label' color='muted'>
        {hint}
      </Text>
    </View>
  )
}
