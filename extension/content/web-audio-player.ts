import type {
  AudioClip,
  AudioPlayer,
  ClipOptions,
} from '@/core/speech/speech-host'

import { background } from './background'

/** A page's Content Security Policy governs `<audio>`, but not Web Audio. */
export type WebAudioPlayer = AudioPlayer & {
  /** Call this during a tap: iOS starts audio at no other time. */
  activateOutput: () => void
  /** Gives the audio session back to the page and to other apps. */
  releaseOutput: () => void
}

const { audioSession }: Navigator & { audioSession?: { type: string } } =
  navigator

function decodeBase64(base64: string): ArrayBuffer {
  const binary = atob(base64)
  const bytes = new Uint8Array(binary.length)
  return bytes.map((_, index) => binary.charCodeAt(index)).buffer
}

function createClip(
  context: AudioContext,
  buffer: AudioBuffer,
  { signal, onEvent }: ClipOptions,
): AudioClip {
  /** A source node plays only once, so each `play` creates one. */
  let source: AudioBufferSourceNode | null = null
  let offsetSeconds = 0
  let startTime = 0

  function getPositionSeconds(): number {
    return offsetSeconds + (source ? context.currentTime - startTime : 0)
  }

  function pause(): void {
    if (!source) return
    offsetSeconds = getPositionSeconds()
    source.onended = null
    source.stop()
    source = null
  }

  function handleStateChange(): void {
    if (source && context.state === 'interrupted') onEvent('interrupted')
  }

  signal.addEventListener('abort', pause)
  context.addEventListener('statechange', handleStateChange, { signal })

  return {
    durationMs: buffer.duration * 1_000,
    getPositionMs: () => getPositionSeconds() * 1_000,
    pause,
    play() {
      source = new AudioBufferSourceNode(context, { buffer })
      source.onended = () => onEvent('ended')
      source.connect(context.destination)
      source.start(0, offsetSeconds)
      startTime = context.currentTime
    },
  }
}

export function createWebAudioPlayer(): WebAudioPlayer {
  let context: AudioContext | undefined
  let pageSessionType: string | undefined
  const getContext = (): AudioContext => (context ??= new AudioContext())

  return {
    activateOutput() {
      if (audioSession) {
        pageSessionType ??= audioSession.type
        // The silent switch mutes Web Audio in any other session type.
        audioSession.type = 'playback'
      }
      void getContext().resume()
    },

    releaseOutput() {
      if (audioSession && pageSessionType) audioSession.type = pageSessionType
      pageSessionType = undefined
      void context?.suspend()
    },

    async loadClip(audioUrl, options) {
      const bytes = decodeBase64(await background.downloadAudio(audioUrl))
      const buffer = await getContext().decodeAudioData(bytes)
      return createClip(getContext(), buffer, options)
    },
  }
}
