import { flushPromises } from '@/__tests__/support/reader'
import { createDeviceAudioPlayer } from '@/services/audio-player.service'

/** Starts to load a clip of two seconds into a stand-in for expo-audio. */
async function startLoading() {
  const nativePlayer = {
    duration: 2,
    paused: true,
    play: jest.fn(() => (nativePlayer.paused = false)),
    pause: jest.fn(() => (nativePlayer.paused = true)),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  }
  const setAudioModeAsync = jest.fn()
  const controller = new AbortController()
  const onEvent = jest.fn()
  const pendingClip = createDeviceAudioPlayer({
    createAudioPlayer: () => nativePlayer,
    setAudioModeAsync,
  }).loadClip('https://api.example.com/a.wav', {
    signal: controller.signal,
    onEvent,
  })
  await flushPromises()

  const emitStatus = (status: object) =>
    nativePlayer.addListener.mock.calls[0][1]({
      duration: 2,
      currentTime: 1,
      playing: false,
      ...status,
    })
  return {
    nativePlayer,
    setAudioModeAsync,
    controller,
    onEvent,
    pendingClip,
    emitStatus,
  }
}

async function startPlaying() {
  const audio = await startLoading()
  audio.emitStatus({ isLoaded: true })
  const clip = await audio.pendingClip
  clip.play()
  audio.emitStatus({ playing: true })
  return { ...audio, clip }
}

it('asks to play with the silent switch on', async () => {
  const { setAudioModeAsync } = await startLoading()

  expect(setAudioModeAsync.mock.calls[0][0].playsInSilentMode).toBe(true)
})

it('rejects when the audio fails to load', async () => {
  const { pendingClip, emitStatus } = await startLoading()

  emitStatus({ error: 'Source error' })

  await expect(pendingClip).rejects.toThrow('Source error')
})

it('frees the native player on abort', async () => {
  const { controller, nativePlayer } = await startPlaying()

  controller.abort()

  expect(nativePlayer.remove).toHaveBeenCalled()
  expect(nativePlayer.release).toHaveBeenCalled()
})

it.each([
  ['the end', { didJustFinish: true, currentTime: 2 }, ['ended']],
  ['an error', { error: 'Connection lost' }, ['failed']],
  ['a pause by the system', {}, ['interrupted']],
  ['buffering', { isBuffering: true }, []],
  ['the pause that precedes the end', { currentTime: 2 }, []],
])('maps %s with status %j to %j', async (_, status, expectedEvents) => {
  const { nativePlayer, onEvent, emitStatus } = await startPlaying()

  nativePlayer.paused = true
  emitStatus(status)

  expect(onEvent.mock.calls.flat()).toEqual(expectedEvents)
})

it('does not take the late status of its own pause for an interruption', async () => {
  const { clip, onEvent, emitStatus } = await startPlaying()

  clip.pause()
  clip.play()
  emitStatus({ playing: true })
  emitStatus({ playing: false })

  expect(onEvent).not.toHaveBeenCalled()
})

it('reports a failure when the audio session is refused', async () => {
  const { clip, nativePlayer, onEvent } = await startPlaying()
  clip.pause()
  nativePlayer.play.mockImplementation(() => {
    throw new Error('Session activation failed')
  })

  clip.play()

  expect(onEvent).toHaveBeenCalledWith('failed')
})
