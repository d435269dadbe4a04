import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { WordPopup } from '@/components/popup/word-popup'
import { BackHeader, Screen } from '@/components/ui/screen'
import { KnownWordList } from '@/components/words/known-word-list'
import { WordListGate } from '@/components/words/word-list-status'
import { useReader } from '@/hooks/reader/use-reader'
import { useSettings } from '@/hooks/use-settings'
import { useWordActions } from '@/hooks/words/use-word-actions'
import { useWordList } from '@/hooks/words/use-word-list'
import { openBrowserTab, openSourcePage } from '@/hooks/words/word-routes'
import { leaveScreen } from '@/utils/navigation.helpers'

export default function KnownWordsScreen(): ReactElement {
  const { t } = useTranslation()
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
          onStartReading={openBrowserTab}
        />
      </WordListGate>
      <WordPopup popup={popup} onOpenUrl={openSourcePage} />
    </Screen>
  )
}
