import type { ApiClient } from '../api/api-client'
import type { Observable } from '../observable'
import type { ReaderController } from '../reader/reader-controller'
import type { Result } from '../result'
import type { Settings } from '../settings/settings-schema'

/** `interrupted` is a pause by the system, such as for a phone call. */
export type ClipEvent = 'ended' | 'interrupted' | 'failed'

/** A loaded audio file, initially paused at its start. No method throws. */
export type AudioClip = {
  durationMs: number
  getPositionMs: () => number
  play: () => void
  pause: () => void
}

export type ClipOptions = {
  /** Aborting it stops and releases the clip, whether loading or loaded. */
  signal: AbortSignal
  onEvent: (event: ClipEvent) => void
}

/** A host has one player. Of the jobs that share it, one plays at a time. */
export type AudioPlayer = {
  /** Rejects when the audio cannot be fetched or decoded. */
  loadClip: (audioUrl: string, options: ClipOptions) => Promise<AudioClip>
}

/** Each has a message under `speech.failures` in the string tables. */
export type SpeechFailure =
  | 'timeout'
  | 'unreachable'
  | 'unavailable'
  | 'unplayable'
  | 'unreadablePage'
  | 'noChineseText'

export type SpeechResult<Value> = Result<Value, SpeechFailure>

export type SpeechSettings = Pick<
  Settings,
  | 'ttsEngine'
  | 'ttsSpeed'
  | 'speechNoticeAccepted'
  | 'script'
  | 'scriptConversionOn'
>

/** All that speech needs from the app or the extension. */
export type SpeechHost = {
  player: AudioPlayer
  synthesizeSpeech: ApiClient['synthesizeSpeech']
  findWordRanges: ReaderController['findWordRanges']
  preferences: Observable<{ settings: SpeechSettings; isPremium: boolean }>
  /** Stores `speechNoticeAccepted`. */
  onNoticeAccepted: () => void
  onPremiumRequired: () => void
  onFailure: (failure: SpeechFailure) => void
}
