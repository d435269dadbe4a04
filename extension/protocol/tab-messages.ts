import type { TextRange } from '@/core/protocol/host-messages'
import type { LookupQuery } from '@/core/reader/popup-matches'

export type Rect = { x: number; y: number; width: number; height: number }

/** A word's bounds in the top frame's child `window[frameIndex]`. */
export type FrameWordPosition = { frameIndex: number; rect: Rect }

/** A lookup in a child frame, which the top frame shows. */
export type FrameLookup = {
  type: 'frameLookup'
  lookupId: number
  query: LookupQuery
  contextSentence: string | null
  linkUrl: string | null
  position: FrameWordPosition | null
}

/**
 * Frames talk through the background script, because a page could read and
 * forge `postMessage`.
 */
export type FrameMessage =
  | FrameLookup
  | { type: 'frameHighlight'; lookupId: number; range: TextRange | null }
  | { type: 'frameDismiss' }

export type PanelCommand = 'openPrestudy' | 'openReadAloud' | 'openPremium'

/** Safari cannot address one frame, so every frame of the tab receives these. */
export type TabMessage =
  FrameMessage | { type: PanelCommand | 'tabStateChanged' | 'ping' }
