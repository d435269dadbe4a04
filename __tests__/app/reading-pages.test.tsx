import { act, screen } from '@testing-library/react-native'

import { pressHardwareBack } from '@/__tests__/support/back-button'
import { webViewCommands } from '@/__tests__/support/native-web-view'
import { renderApp } from '@/__tests__/support/render-app'
import {
  emitNativeEvent,
  getWebView,
  listHostMessages,
  openWebPage,
  PAGE_URL,
  postPageMessage,
  pressControl,
  selectMenuItem,
} from '@/__tests__/support/web-view-driver'
import { createWrite } from '@/core/storage/records'

const RESTORE_MESSAGE = { type: 'restoreScroll', ratio: 0.4 }

let storage

beforeEach(async () => {
  storage = (await renderApp()).storage
  await openWebPage()
  await act(() => jest.advanceTimersByTimeAsync(1_000))
  await postPageMessage({ type: 'scroll', ratio: 0.4 })
})

async function restartApp() {
  screen.unmount()
  await renderApp({ services: { storage } })
}

function postArticle(url = PAGE_URL) {
  const article = { title: '茶', language: null, html: '<p>喝茶</p>' }
  return postPageMessage(
    { type: 'article', requestId: 1, isLastPart: true, ...article },
    url,
  )
}

describe('after a restart', () => {
  it('reopens the last page at its position', async () => {
    await restartApp()
    await emitNativeEvent('onLoadingFinish')

    expect(getWebView().props.source).toEqual({ uri: PAGE_URL })
    expect(listHostMessages()).toContainEqual(RESTORE_MESSAGE)
  })

  it('does not move a page that the learner has touched', async () => {
    await restartApp()

    await emitNativeEvent('onTouchStart')
    await emitNativeEvent('onLoadingFinish')

    expect(listHostMessages()).not.toContainEqual(RESTORE_MESSAGE)
  })

  it('does not apply the position to the next page', async () => {
    await restartApp()
    await emitNativeEvent('onLoadingFinish')
    webViewCommands.injectJavaScript.mockClear()

    await emitNativeEvent('onLoadingFinish', { url: `${PAGE_URL}/2` })

    expect(listHostMessages()).not.toContainEqual(RESTORE_MESSAGE)
  })

  it('shows the start page if the learner left from there', async () => {
    await selectMenuItem('Start page')

    await restartApp()

    expect(screen.getByRole('heading', { name: 'Diandu' })).toBeOnTheScreen()
  })

  it('shows the start page if the last story no longer exists', async () => {
    await storage.history.applyChanges([
      createWrite('lastPage', { kind: 'story', storyId: 'removed' }),
    ])

    await restartApp()

    expect(screen.getByRole('heading', { name: 'Diandu' })).toBeOnTheScreen()
  })
})

it('opens a typed address at the top', async () => {
  await openWebPage()

  expect(listHostMessages()).not.toContainEqual(RESTORE_MESSAGE)
})

describe('reader view', () => {
  beforeEach(() => selectMenuItem(/^Reader view/))

  it('returns to the original page without loading it again', async () => {
    await postArticle()

    await selectMenuItem('Show original page')

    expect(screen.getByRole('button', { name: 'Reload' })).toBeOnTheScreen()
  })

  it('loads the original page of an article that a restart reopened', async () => {
    await postArticle()
    await restartApp()

    await selectMenuItem('Show original page')

    expect(getWebView().props.source).toEqual({ uri: PAGE_URL })
  })

  it('reports nothing when the learner has left the page', async () => {
    pressHardwareBack()

    await pressControl('Back')

    expect(screen.queryByText(/No article found/)).toBeNull()
  })
})
