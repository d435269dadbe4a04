import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen, TitleHeader } from '@/components/ui/screen'

export default function PremiumScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen>
      <TitleHeader title={t('common.premiumFeature')} />
    </Screen>
  )
}
