import { act, screen } from '@testing-library/react-native'

import { renderApp } from '@/__tests__/support/render-app'
import {
  createLookupMessage,
  emitNativeEvent,
  getWebView,
  listHostMessages,
  openWebPage,
  PAGE_URL,
  postPageMessage,
  pressControl,
  tapWord,
} from '@/__tests__/support/web-view-driver'
import { LOCAL_PAGE_URL } from '@/core/browser/tab-history'
import {
  MAX_MESSAGE_LENGTH,
  MAX_MESSAGES_PER_SECOND,
} from '@/core/protocol/limits'

const LOOKUP = createLookupMessage('学习')

function queryHeadword() {
  return screen.queryByRole('heading', { name: '学习' })
}

describe('messages from a web page', () => {
  let services

  beforeEach(async () => {
    services = await renderApp()
    await openWebPage()
  })

  it('opens the popup for a lookup', async () => {
    await tapWord('学习', '我喜欢学习中文。')

    expect(screen.getByText('xué xí')).toBeOnTheScreen()
  })

  it('highlights the whole word on the page', async () => {
    await tapWord('习', '我喜欢学习中文。')

    expect(listHostMessages()).toContainEqual({
      type: 'highlightLookup',
      requestId: 1,
      range: { startOffset: 3, endOffset: 5 },
    })
  })

  it('closes the popup on a tap on blank space', async () => {
    await tapWord('学习')

    await postPageMessage({ type: 'dismiss' })

    expect(queryHeadword()).toBeNull()
  })

  it('accepts the bare origin that Android reports as the sender', async () => {
    await postPageMessage(LOOKUP, 'https://news.example.com')

    expect(queryHeadword()).toBeOnTheScreen()
  })

  it.each([
    ['malformed JSON', '{"type":'],
    ['a value that is not a string', undefined],
    ['an unknown type', JSON.stringify({ ...LOOKUP, type: 'save' })],
    ['offsets outside the text', JSON.stringify({ ...LOOKUP, endOffset: 9 })],
    ['a link to an app', JSON.stringify({ ...LOOKUP, linkUrl: 'weixin://' })],
    [
      'an oversized body',
      JSON.stringify(LOOKUP).padEnd(MAX_MESSAGE_LENGTH + 1),
    ],
  ])('drops %s and keeps working', async (_, data) => {
    await emitNativeEvent('onMessage', { data })
    expect(queryHeadword()).toBeNull()

    await tapWord('学习')
    expect(queryHeadword()).toBeOnTheScreen()
  })

  it.each(['https://ads.example.net', 'http://news.example.com', 'null'])(
    'drops a message from the foreign origin %s',
    async (origin) => {
      await postPageMessage(LOOKUP, origin)

      expect(queryHeadword()).toBeNull()
    },
  )

  describe('a flood', () => {
    beforeEach(async () => {
      const data = JSON.stringify({ type: 'annotate', requestId: 1, texts: [] })
      const { onMessage } = getWebView().props
      await act(async () => {
        for (let index = 0; index < 1_000; index++) {
          onMessage({ nativeEvent: { url: PAGE_URL, data } })
        }
      })
    })

    it('is answered only up to the rate limit', () => {
      const replies = listHostMessages().filter(
        ({ type }) => type === 'annotations',
      )

      expect(replies).toHaveLength(MAX_MESSAGES_PER_SECOND)
    })

    it('does not block a lookup after it ends', async () => {
      await act(() => jest.advanceTimersByTimeAsync(100))

      await tapWord('学习')

      expect(queryHeadword()).toBeOnTheScreen()
    })
  })

  it('auto-saves a word that the learner taps twice', async () => {
    await tapWord('学习')
    await tapWord('学习')

    expect(await services.storage.records.listKeys('savedWord:')).toHaveLength(
      1,
    )
  })

  it('saves nothing when a page repeats a lookup after one touch', async () => {
    await tapWord('学习')
    await postPageMessage(LOOKUP)
    await postPageMessage(LOOKUP)

    expect(await services.storage.records.listKeys('savedWord:')).toEqual([])
  })
})

it('opens the popup for a lookup in a story', async () => {
  await renderApp()
  await pressControl(/城市里的夜市/)

  await postPageMessage(LOOKUP, LOCAL_PAGE_URL)

  expect(queryHeadword()).toBeOnTheScreen()
})
