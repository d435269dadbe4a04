import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Logo } from '../ui/logo'
import { LinkRow } from '../ui/rows'
import { Card } from '../ui/section'

type Props = { isPremium: boolean; onPress: () => void }

/** The link from Settings to the Premium screen. */
export function PremiumCard({ isPremium, onPress }: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <Card>
      <LinkRow
        label={t('premium.title')}
        description={isPremium ? undefined : t('premium.tagline')}
        value={isPremium ? t('premium.active.status') : undefined}
        leading={
          <View className='py-1'>
            <Logo size={40} />
          </View>
        }
        onPress={onPress}
      />
    </Card>
  )
}
