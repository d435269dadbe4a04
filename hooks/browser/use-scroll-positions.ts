import { useRef } from 'react'

import {
  readScrollRatio,
  writeScrollRatio,
} from '@/core/browser/reading-position'
import { getDocumentSource, type TabEntry } from '@/core/browser/tab-history'
import { createMessageScript } from '@/core/protocol/message-script'

import { usePlatformServices } from '../use-platform-services'
import { getWebView } from './web-view-registry'

export type ScrollPositions = {
  savePosition: (entry: TabEntry, ratio: number) => void
  restorePosition: (entry: TabEntry) => void
  /** From this call on, the entry's WebView keeps its own position. */
  cancelRestore: (entryId: number) => void
}

/** The learner asked for no write, so a storage failure shows no notice. */
export function useScrollPositions(): ScrollPositions {
  const { history } = usePlatformServices().storage
  const canceledEntryIds = useRef(new Set<number>())

  async function sendPosition({ id, source }: TabEntry): Promise<void> {
    if (source.kind === 'start' || canceledEntryIds.current.has(id)) return
    if (source.kind === 'web' && !source.restoresScroll) return
    const ratio = await readScrollRatio(history, source)
    if (!ratio) return
    getWebView(id)?.injectJavaScript(
      createMessageScript({ type: 'restoreScroll', ratio }),
    )
  }

  return {
    savePosition(entry, ratio) {
      const source = getDocumentSource(entry)
      if (source)
        writeScrollRatio(history, source, ratio).catch(() => undefined)
    },
    restorePosition(entry) {
      sendPosition(entry).catch(() => undefined)
    },
    cancelRestore(entryId) {
      canceledEntryIds.current.add(entryId)
    },
  }
}
