import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { screen as routerScreen } from 'expo-router/testing-library'
import { AppState } from 'react-native'

import { getWords } from '@/core'

import { dictionary } from '../support/dictionary'
import { createFakeAudioPlayer } from '../support/fake-audio-player'
import { createFakeServices } from '../support/fake-services'
import { createFakeSpeechServer } from '../support/fake-speech-server'
import { PREMIUM_RECORDS } from '../support/memory-storage'
import { renderApp } from '../support/render-app'
import {
  emitNativeEvent,
  listHostMessages,
  openWebPage,
  postPageMessage,
  pressControl,
  tapWord,
} from '../support/web-view-driver'

const LISTENER_RECORDS = {
  ...PREMIUM_RECORDS,
  'setting:speechNoticeAccepted': true,
}

const waitForAudio = () => act(() => jest.advanceTimersByTimeAsync(200))

function moveAppToBackground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock
  return act(async () =>
    calls.forEach(([, listener]) => listener('background')),
  )
}

/** Unlike `pressControl`, it does not wait for the page to send its text. */
function openPrestudy() {
  fireEvent.press(screen.getByRole('button', { name: 'Prestudy' }))
}

async function openPage(records: Record<string, unknown> = LISTENER_RECORDS) {
  const { synthesizeSpeech } = createFakeSpeechServer()
  const audioPlayer = createFakeAudioPlayer()
  const api = { ...createFakeServices({}).api, synthesizeSpeech }
  await renderApp({ records, services: { api, audioPlayer } })
  await openWebPage()
  return { audioPlayer, synthesizeSpeech }
}

async function startListening() {
  const speech = await openPage()
  await pressControl('Listen', 'switch')
  const { requestId } = listHostMessages().findLast(
    ({ type }) => type === 'extractContent',
  )
  await postPageMessage({
    type: 'content',
    requestId,
    text: '我学习汉语。他喜欢苹果。',
    isLastPart: true,
    isTruncated: false,
    firstVisibleOffset: 0,
    lookupOffset: null,
  })
  await waitForAudio()
  expect(speech.audioPlayer.listPlayingClips()).toHaveLength(1)
  return speech
}

it.each([
  ['Listen', 'switch'],
  ['Speak 学习', 'button'],
  ['Read from here', 'button'],
])('opens Premium when a free learner presses %s', async (name, role) => {
  await openPage({})
  await tapWord('学习')

  await pressControl(name, role)

  expect(routerScreen).toHavePathname('/premium')
})

it('shows the notice once for both Speak and Listen', async () => {
  await openPage(PREMIUM_RECORDS)
  await tapWord('学习')
  await pressControl('Speak 学习')
  await pressControl('Continue')

  await pressControl('Listen', 'switch')

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen()
})

it('speaks a whole example sentence', async () => {
  const { audioPlayer } = await openPage()
  await tapWord('学习')
  const [{ zh: sentence }] = getWords(dictionary, '学习')[0].examples

  await pressControl(`Speak ${sentence}`)
  await waitForAudio()

  expect(audioPlayer.listPlayingClips()).toMatchObject([{ text: sentence }])
})

it('shows the position after a skip', async () => {
  await startListening()

  await pressControl('Next sentence')

  expect(screen.getByText('2 of 2')).toBeOnTheScreen()
})

it('switches the engine on a tap on its name', async () => {
  const { synthesizeSpeech } = await startListening()

  await pressControl('Voice: Kokoro. Switch to Qwen3')
  await waitForAudio()

  expect(synthesizeSpeech.mock.lastCall[0].engine).toBe('qwen3')
})

it('changes the speed from the bar', async () => {
  const { synthesizeSpeech } = await startListening()

  await pressControl('Speed: 1.0×')
  await pressControl('Slower')
  await waitForAudio()

  expect(synthesizeSpeech.mock.lastCall[0].speed).toBe(0.75)
})

it.each([
  ['the Close button', () => pressControl('Close Read Aloud')],
  ['a second press on Listen', () => pressControl('Listen', 'switch')],
  [
    'a link',
    () => emitNativeEvent('onLoadingStart', { url: 'https://example.com/' }),
  ],
  ['a reload', () => postPageMessage({ type: 'ready' })],
  ['Prestudy', openPrestudy],
  ['another tab', () => act(async () => router.navigate('/settings'))],
  ['another app', moveAppToBackground],
])('releases the player for %s', async (_, interruptReading) => {
  const { audioPlayer } = await startListening()

  await interruptReading()

  expect(audioPlayer.listLoadedClips()).toEqual([])
})
