import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen, TitleHeader } from '@/components/ui/screen'

export default function WordsScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen hasTabBar>
      <TitleHeader title={t('tabs.words')} />
    </Screen>
  )
}
