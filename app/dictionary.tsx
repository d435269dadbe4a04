import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { DictionarySearch } from '@/components/dictionary/dictionary-search'
import { WordPopup } from '@/components/popup/word-popup'
import { BackHeader } from '@/components/ui/headers'
import { Screen } from '@/components/ui/screen'
import { useBrowserTab } from '@/hooks/browser/use-browser-tab'
import { useDictionarySearch } from '@/hooks/dictionary/use-dictionary-search'
import { useReader } from '@/hooks/reader/use-reader'
import { useSettings } from '@/hooks/use-settings'
import { leaveScreen } from '@/utils/navigation.helpers'

export default function DictionaryScreen(): ReactElement {
  const { t } = useTranslation()
  const browserTab = useBrowserTab()
  const { popup } = useReader()
  const search = useDictionarySearch()
  const settings = useSettings()
  return (
    <Screen>
      <BackHeader title={t('home.screens.dictionary')} onBack={leaveScreen} />
      <DictionarySearch
        {...search}
        settings={settings}
        onFocus={popup.close}
        onOpenWord={popup.openWord}
      />
      <WordPopup popup={popup} onOpenUrl={browserTab.openUrl} />
    </Screen>
  )
}
