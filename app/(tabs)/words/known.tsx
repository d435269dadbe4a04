import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { WordPopup } from '@/components/popup/word-popup'
import { KnownWordList } from '@/components/saved-words/known-word-list'
import { WordListGate } from '@/components/saved-words/word-list-gate'
import { BackHeader } from '@/components/ui/headers'
import { Screen } from '@/components/ui/screen'
import { useBrowserTab } from '@/hooks/browser/use-browser-tab'
import { useReader } from '@/hooks/reader/use-reader'
import { useWordActions } from '@/hooks/saved-words/use-word-actions'
import { useWordList } from '@/hooks/saved-words/use-word-list'
import { useSettings } from '@/hooks/use-settings'
import { leaveScreen } from '@/utils/navigation.helpers'

export default function KnownWordsScreen(): ReactElement {
  const { t } = useTranslation()
  const browserTab = useBrowserTab()
  const settings = useSettings()
  const { knownWords, status, reload } = useWordList()
  const { popup } = useReader()
  const { openWord, unmarkKnown } = useWordActions(popup)
  const count = knownWords.length

  return (
    <Screen hasTabBar background='background'>
      <BackHeader
        title={t('knownWords.title')}
        detail={count > 0 ? t('words.count', { count }) : undefined}
        onBack={leaveScreen}
      />
      <WordListGate status={status} onRetry={reload}>
        <KnownWordList
          words={knownWords}
          settings={settings}
          onOpen={openWord}
          onUnmark={unmarkKnown}
          onStartReading={browserTab.showTab}
        />
      </WordListGate>
      <WordPopup popup={popup} onOpenUrl={browserTab.openUrl} />
    </Screen>
  )
}
