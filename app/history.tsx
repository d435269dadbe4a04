import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ClearDataButton } from '@/components/history/clear-data-button'
import { VisitList } from '@/components/history/visit-list'
import { BackHeader } from '@/components/ui/headers'
import { Screen } from '@/components/ui/screen'
import { useBrowserTab } from '@/hooks/browser/use-browser-tab'
import { useHistory } from '@/hooks/history/use-history'
import { leaveScreen } from '@/utils/navigation.helpers'

export default function HistoryScreen(): ReactElement {
  const { t } = useTranslation()
  const browserTab = useBrowserTab()
  const history = useHistory(browserTab.openPage)
  return (
    <Screen>
      <BackHeader title={t('home.screens.history')} onBack={leaveScreen}>
        <ClearDataButton onClear={history.clearData} />
      </BackHeader>
      <VisitList
        visits={history.visits}
        onOpen={history.openVisit}
        onRemove={history.removeVisit}
        onOpenStartPage={browserTab.openStartPage}
      />
    </Screen>
  )
}
