import { useTranslation } from 'react-i18next'

import { hasStory } from '@/constants/stories'
import { browserActions } from '@/controllers/stores/browser.store'
import { useHistoryStore } from '@/controllers/stores/history.store'
import type { DocumentSource, PageSource } from '@/core/browser/page-source'
import { readPageSource } from '@/core/browser/reading-position'
import {
  clearHistory,
  planVisit,
  planVisitRemoval,
  type Visit,
} from '@/core/browser/visits'
import type { RecordStorage } from '@/core/storage/record-storage'
import { showToast } from '@/utils/toast.helpers'

import { usePlatformServices } from '../use-platform-services'
import { applyUndoableChanges } from './apply-undoable-changes'

type History = {
  visits: Visit[]
  openVisit: (visit: Visit) => void
  removeVisit: (visit: Visit) => void
  clearData: (kind: 'history' | 'siteData') => void
}

export function recordVisit(
  storage: RecordStorage,
  source: DocumentSource,
  title: string,
): Promise<void> {
  const { visits } = useHistoryStore.getState()
  return storage.applyChanges(planVisit(visits, source, title))
}

export function canOpenSource(
  source: DocumentSource | null,
): source is DocumentSource {
  return (
    source !== null && (source.kind !== 'story' || hasStory(source.storyId))
  )
}

export function useHistory(openPage: (source: PageSource) => void): History {
  const { t } = useTranslation()
  const { storage, clearSiteData } = usePlatformServices()

  return {
    visits: useHistoryStore((state) => state.visits),

    async openVisit({ page }) {
      const source = await readPageSource(storage.history, page).catch(
        () => null,
      )
      if (canOpenSource(source)) openPage(source)
      else showToast({ kind: 'error', message: t('history.unavailable') })
    },

    removeVisit: (visit) =>
      applyUndoableChanges(
        storage.history,
        planVisitRemoval(visit),
        t('history.removed'),
      ),

    async clearData(kind) {
      // An open page would write its visit or its cookies again.
      browserActions.closePages()
      try {
        await (kind === 'history'
          ? clearHistory(storage.history)
          : clearSiteData())
        showToast({ kind: 'success', message: t(`history.clear.${kind}.done`) })
      } catch {
        showToast({ kind: 'error', message: t('history.clear.failed') })
      }
    },
  }
}
