import type * as ExpoAudio from 'expo-audio'

import type {
  AudioClip,
  AudioPlayer,
  ClipOptions,
} from '@/core/speech/speech-host'

/** iOS can report the pause at the end of a clip before `didJustFinish`. */
const END_MARGIN_SECONDS = 0.1

function isPausedMidClip(
  player: ExpoAudio.AudioPlayer,
  status: ExpoAudio.AudioStatus,
): boolean {
  return (
    !status.playing &&
    !status.isBuffering &&
    status.currentTime < status.duration - END_MARGIN_SECONDS &&
    // Events are queued, so `status` can predate the last call to `play`.
    player.paused
  )
}

function openClip(
  player: ExpoAudio.AudioPlayer,
  { signal, onEvent }: ClipOptions,
): Promise<AudioClip> {
  let phase: 'loading' | 'paused' | 'starting' | 'playing' = 'loading'

  const controls: Omit<AudioClip, 'durationMs'> = {
    // Status events are too infrequent for highlighting; this is read live.
    getPositionMs: () => player.currentTime * 1000,
    play() {
      phase = 'starting'
      try {
        player.play()
      } catch {
        // iOS refuses to activate the audio session during a phone call.
        onEvent('failed')
      }
    },
    pause() {
      phase = 'paused'
      player.pause()
    },
  }

  return new Promise((resolve, reject) => {
    function finishLoading(): void {
      phase = 'paused'
      resolve({ ...controls, durationMs: player.duration * 1000 })
    }

    function handleStatus(status: ExpoAudio.AudioStatus): void {
      if (phase === 'loading') {
        if (status.error)
          reject(new Error(`Audio load failed: ${status.error}`))
        else if (status.isLoaded) finishLoading()
      } else if (status.error) {
        onEvent('failed')
      } else if (status.didJustFinish) {
        onEvent('ended')
      } else if (phase === 'starting' && status.playing) {
        phase = 'playing'
      } else if (phase === 'playing' && isPausedMidClip(player, status)) {
        onEvent('interrupted')
      }
    }

    const listener = player.addListener('playbackStatusUpdate', handleStatus)
    signal.addEventListener('abort', () => {
      listener.remove()
      // `remove` takes the player out of the module's registry; `release` frees it.
      player.pause()
      player.remove()
      player.release()
      reject(new Error('Audio load was aborted'))
    })
    if (player.isLoaded) finishLoading()
  })
}

/** One native player per clip, so that the next one loads while one plays. */
export function createDeviceAudioPlayer({
  createAudioPlayer,
  setAudioModeAsync,
}: Pick<
  typeof ExpoAudio,
  'createAudioPlayer' | 'setAudioModeAsync'
>): AudioPlayer {
  let isModeSet = false
  return {
    async loadClip(audioUrl, options) {
      if (!isModeSet) {
        await setAudioModeAsync({
          playsInSilentMode: true,
          interruptionMode: 'doNotMix',
        })
        isModeSet = true
      }
      if (options.signal.aborted) throw new Error('Audio load was aborted')
      // By default iOS ends the audio session 100 ms after a clip stops, even if
      // the next one is buffering, and another app's music resumes in the gap.
      const player = createAudioPlayer(audioUrl, {
        keepAudioSessionActive: true,
      })
      return openClip(player, options)
    },
  }
}
