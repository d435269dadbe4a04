import type { PopupSession } from '@/core/reader/popup-session'
import type { PrestudySession } from '@/core/reader/prestudy-session'
import type { Settings } from '@/core/settings/settings-schema'
import type { ReadAloudSession } from '@/core/speech/read-aloud-session'
import type { SpeakSession } from '@/core/speech/speak-session'

import type { Rect } from '../protocol/tab-messages'
import type { ToastStore } from './toast-store'

export type SpeechSessions = {
  speak: SpeakSession
  readAloud: ReadAloudSession
  /** Never rejects: a failed write becomes a toast. */
  updateSettings: (patch: Partial<Settings>) => Promise<void>
}

/** All that the views on a page render and act on. */
export type Reader = SpeechSessions & {
  popup: PopupSession
  prestudy: PrestudySession
  toasts: ToastStore
  showHost: () => void
  /** Tells a storage that is slow to answer from one that has failed. */
  canReadStatus: (entryId: number) => Promise<boolean>
  /** Whether the popup's word is in a child frame, which is not read aloud. */
  isFrameWord: () => boolean
  /** The bounds of the popup's word in the layout viewport, if known. */
  measureWord: () => Rect | null
  /** `ratio` is the share of the screen's height that a view covers. */
  setCoveredRatio: (ratio: number) => void
}
