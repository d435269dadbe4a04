import { createObservable, type Observable } from '../observable'
import type { TextRange } from '../protocol/host-messages'
import { type ChunkPlayback, createChunkPlayback } from './chunk-playback'
import { findNextChunk, type SpeechChunk } from './speech-chunks'
import type {
  AudioPlayer,
  ClipEvent,
  SpeechFailure,
  SpeechHost,
} from './speech-host'
import type { SpeechSource } from './speech-source'
import { waitForStartupBuffer } from './startup-buffer'
import type { SynthesisRequest } from './synthesis'
import { createSynthesisQueue } from './synthesis-queue'

export type TtsStatus = 'idle' | 'loading' | 'playing' | 'paused' | 'error'

/** `cursor` is the index of the current sentence. */
export type TtsJobState = { status: TtsStatus; cursor: number }

/** Reads one text aloud. docs/read-aloud.md lists the transitions. */
export type TtsJob = Observable<TtsJobState> & {
  /** Starts, resumes or retries at the cursor. */
  play: () => void
  pause: () => void
  /** Pauses and releases the player. `play` repeats the current chunk. */
  suspend: () => void
  /** Moves the cursor. A job that is not running becomes `paused`. */
  seek: (sentenceIndex: number) => void
  /** Discards all audio, and returns to the start of the current sentence. */
  discardAudio: () => void
  /** Releases everything, and returns to `idle` at the first sentence. */
  stop: () => void
}

type Options = {
  host: SpeechHost
  source: SpeechSource
  onHighlight?: (range: TextRange | null) => void
}

const latestJobByPlayer = new WeakMap<AudioPlayer, TtsJob>()

/** Whether the job plays, or will as soon as its audio arrives. */
export function isRunning(status: TtsStatus): boolean {
  return status === 'loading' || status === 'playing'
}

export function createTtsJob({ host, source, onHighlight }: Options): TtsJob {
  const { getState, setState, subscribe } = createObservable<TtsJobState>({
    status: 'idle',
    cursor: 0,
  })
  const { player } = host
  const queue = createSynthesisQueue(host, source)
  let chunk = queue.findStartChunk(0)
  let current: ChunkPlayback | null = null
  let preloaded: ChunkPlayback | null = null

  function setStatus(status: TtsStatus): void {
    setState({ status, cursor: chunk?.sentenceIndex ?? 0 })
  }

  function releasePlaybacks(): void {
    current?.release()
    preloaded?.release()
    current = null
    preloaded = null
  }

  function failJob(failure: SpeechFailure): void {
    releasePlaybacks()
    queue.clear()
    setStatus('error')
    host.onFailure(failure)
  }

  function handleClipEvent(event: ClipEvent, playedChunk: SpeechChunk): void {
    const isPaused = getState().status === 'paused'
    if (event === 'failed' && !isPaused) return failJob('unplayable')
    if (event !== 'ended') return job.suspend()

    chunk = findNextChunk(source, playedChunk)
    if (!chunk) job.stop()
    else if (isPaused) setStatus('paused')
    else startChunk(chunk)
  }

  function createPlayback(request: SynthesisRequest): ChunkPlayback {
    const playback = createChunkPlayback({
      player,
      request,
      onWord: (range) => onHighlight?.(range),
      onEvent(event) {
        if (playback === current) handleClipEvent(event, request.chunk)
      },
    })
    return playback
  }

  function playCurrent(): void {
    setStatus('playing')
    // A listener can have paused the job.
    if (getState().status === 'playing') current?.play()
  }

  async function playWhenLoaded(
    playback: ChunkPlayback,
    bufferedRequests: SynthesisRequest[],
  ): Promise<void> {
    setStatus('loading')
    const result = await playback.loadResult
    if (result.ok) await waitForStartupBuffer(bufferedRequests, result.value)
    if (playback !== current) return
    if (!result.ok) failJob(result.error)
    else if (getState().status === 'loading') playCurrent()
  }

  function startChunk(firstChunk: SpeechChunk): void {
    const requests = queue.requestFrom(firstChunk)
    const [request, nextRequest] = requests
    const reusable =
      preloaded?.request === request && preloaded.getStatus() !== 'released'
        ? preloaded
        : null
    if (reusable) preloaded = null
    releasePlaybacks()
    current = reusable ?? createPlayback(request)
    preloaded = nextRequest ? createPlayback(nextRequest) : null

    const isColdStart = !reusable && request.getStatus() === 'pending'
    if (current.getStatus() === 'loaded') playCurrent()
    else void playWhenLoaded(current, isColdStart ? requests : [])
  }

  const job: TtsJob = {
    getState,
    subscribe,

    play() {
      if (!chunk || isRunning(getState().status)) return
      latestJobByPlayer.get(player)?.pause()
      latestJobByPlayer.set(player, job)

      const isExpired = current?.request.getStatus() === 'expired'
      const playbackStatus = isExpired ? 'released' : current?.getStatus()
      if (playbackStatus === 'loaded') playCurrent()
      else if (playbackStatus === 'loading') setStatus('loading')
      else startChunk(chunk)
    },

    pause() {
      if (!isRunning(getState().status)) return
      current?.pause()
      setStatus('paused')
    },

    suspend() {
      releasePlaybacks()
      queue.abortPending()
      job.pause()
    },

    seek(sentenceIndex) {
      const target = queue.findStartChunk(Math.max(0, sentenceIndex))
      if (!target) return
      chunk = target
      if (isRunning(getState().status)) return startChunk(target)
      job.suspend()
      setStatus('paused')
    },

    discardAudio() {
      releasePlaybacks()
      queue.clear()
      const { status, cursor } = getState()
      if (status !== 'idle') job.seek(cursor)
    },

    stop() {
      if (latestJobByPlayer.get(player) === job) {
        latestJobByPlayer.delete(player)
      }
      releasePlaybacks()
      queue.clear()
      chunk = queue.findStartChunk(0)
      onHighlight?.(null)
      setStatus('idle')
    },
  }
  return job
}
