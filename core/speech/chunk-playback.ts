import type { TextRange } from '../protocol/host-messages'
import { createFailure, createSuccess } from '../result'
import type {
  AudioClip,
  AudioPlayer,
  ClipEvent,
  SpeechResult,
} from './speech-host'
import type { ChunkTiming } from './startup-buffer'
import type { SynthesisRequest } from './synthesis'
import { applyTimeout, SPEECH_TIMEOUT_MS } from './timeout'
import { type TimedWord, timeWords } from './utterance'

const POSITION_INTERVAL_MS = 30

/** Loads one chunk's audio, and reports the word at the player's position. */
export type ChunkPlayback = {
  request: SynthesisRequest
  /** Never rejects. `play` needs it to have succeeded. */
  loadResult: Promise<SpeechResult<ChunkTiming>>
  getStatus: () => 'loading' | 'loaded' | 'released'
  play: () => void
  pause: () => void
  release: () => void
}

type Options = {
  player: AudioPlayer
  request: SynthesisRequest
  /** `range` indexes the whole text. */
  onWord: (range: TextRange) => void
  /** Called at most once, after which the playback is released. */
  onEvent: (event: ClipEvent) => void
}

export function createChunkPlayback(options: Options): ChunkPlayback {
  const { player, request, onWord, onEvent } = options
  const controller = new AbortController()
  const { signal } = controller
  let clip: AudioClip | null = null
  let words: TimedWord[] = []
  let currentWord: TimedWord | undefined
  let positionTimer: ReturnType<typeof setInterval> | undefined
  let lastPositionMs = 0
  let stallDurationMs = 0

  function releaseClip(): void {
    clearInterval(positionTimer)
    clip = null
    controller.abort()
  }

  function handleEvent(event: ClipEvent): void {
    if (signal.aborted) return
    releaseClip()
    onEvent(event)
  }

  async function loadClip(audioUrl: string): Promise<SpeechResult<AudioClip>> {
    try {
      const clipOptions = { signal, onEvent: handleEvent }
      return createSuccess(await player.loadClip(audioUrl, clipOptions))
    } catch {
      // The server deletes audio early when it restarts or runs out of space.
      if (!signal.aborted) request.discard()
      return createFailure('unplayable')
    }
  }

  async function loadAudio(): Promise<SpeechResult<ChunkTiming>> {
    const synthesis = await request.result
    if (!synthesis.ok) return synthesis
    if (signal.aborted) return createFailure('unplayable')

    const { audioUrl, utterance, tokens, latencyMs } = synthesis.value
    const result = await applyTimeout(loadClip(audioUrl), controller)
    if (!result.ok) return result
    if (signal.aborted) return createFailure('unplayable')
    clip = result.value
    words = timeWords(utterance, tokens, clip.durationMs)
    return createSuccess({ latencyMs, durationMs: clip.durationMs })
  }

  function reportWord(positionMs: number): void {
    const word = words.findLast(
      ({ startMs }, index) => index === 0 || startMs <= positionMs,
    )
    if (!word || word === currentWord) return
    currentWord = word
    onWord({
      startOffset: request.chunk.startOffset + word.range.startOffset,
      endOffset: request.chunk.startOffset + word.range.endOffset,
    })
  }

  function handlePosition(positionMs: number): void {
    const isStalled = positionMs === lastPositionMs
    stallDurationMs = isStalled ? stallDurationMs + POSITION_INTERVAL_MS : 0
    lastPositionMs = positionMs
    // A player that loses its connection can buffer forever without an error.
    if (stallDurationMs >= SPEECH_TIMEOUT_MS) handleEvent('failed')
    else if (!isStalled) reportWord(positionMs)
  }

  return {
    request,
    release: releaseClip,

    loadResult: loadAudio().then((result) => {
      if (!result.ok) releaseClip()
      return result
    }),

    getStatus() {
      if (signal.aborted) return 'released'
      return clip ? 'loaded' : 'loading'
    },

    play() {
      const loadedClip = clip
      if (!loadedClip) return
      positionTimer = setInterval(
        () => handlePosition(loadedClip.getPositionMs()),
        POSITION_INTERVAL_MS,
      )
      loadedClip.play()
    },

    pause() {
      clearInterval(positionTimer)
      clip?.pause()
    },
  }
}
