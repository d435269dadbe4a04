import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ClearDataButton } from '@/components/history/clear-data-button'
import { VisitList } from '@/components/history/visit-list'
import { BackHeader, Screen } from '@/components/ui/screen'
import { openInBrowser } from '@/hooks/browser/open-in-browser'
import { useHistory } from '@/hooks/home/use-history'
import { leaveScreen } from '@/utils/navigation.helpers'

export default function HistoryScreen(): ReactElement {
  const { t } = useTranslation()
  const history = useHistory(openInBrowser)
  return (
    <Screen>
      <BackHeader title={t('home.screens.history')} onBack={leaveScreen}>
        <ClearDataButton onClear={history.clearData} />
      </BackHeader>
      <VisitList
        visits={history.visits}
        onOpen={history.openVisit}
        onRemove={history.removeVisit}
        onOpenStartPage={() => openInBrowser({ kind: 'start' })}
      />
    </Screen>
  )
}
