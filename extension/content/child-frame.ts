import type { LookupOrigin } from '@/core/reader/popup-state'

import type { TabMessage } from '../protocol/tab-messages'
import { background } from './background'
import { startFrameReader } from './frame-reader'
import { getFrameWordPosition } from './word-position'

/** Annotates its own text, and hands its lookups to the top frame. */
export function startChildFrame(): void {
  let lastLookup: { lookupId: number; origin: LookupOrigin } | null = null

  chrome.runtime.onMessage.addListener((message: TabMessage): undefined => {
    if (message.type !== 'frameHighlight') return
    if (message.lookupId !== lastLookup?.lookupId) return
    lastLookup.origin.setHighlight(message.range)
  })

  startFrameReader({
    popup: {
      close: () => void background.relayMessage({ type: 'frameDismiss' }),
      openLookup(query, origin) {
        // Random, so that the ids of different frames do not collide.
        const lookupId = Math.random()
        lastLookup = { lookupId, origin }
        // Highlights the tapped character, which gives the word's position.
        origin.setHighlight(query)
        return background.relayMessage({
          type: 'frameLookup',
          lookupId,
          query,
          contextSentence: origin.contextSentence,
          linkUrl: origin.linkUrl,
          position: getFrameWordPosition(),
        })
      },
    },
  })
}
