import { act, fireEvent, screen } from '@testing-library/react-native'

import { renderApp } from '@/__tests__/support/render-app'
import {
  emitNativeEvent,
  getWebView,
  openWebPage,
  PAGE_URL,
  pressControl,
  selectMenuItem,
  submitAddress,
} from '@/__tests__/support/web-view-driver'

function typeText(label, text) {
  return act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  )
}

function advanceTime() {
  return act(() => jest.advanceTimersByTimeAsync(1_000))
}

function failWrites(storage) {
  jest.spyOn(storage, 'applyChanges').mockRejectedValue(new Error('Disk full'))
}

describe('stories', () => {
  it('opens the story closest to the learner’s level from an error page', async () => {
    await renderApp({ records: { 'setting:targetLevel': 7 } })
    await submitAddress(PAGE_URL)
    await emitNativeEvent('onLoadingError')

    await pressControl('Read a story')

    expect(getWebView().props.source.html).toContain('<h1>代笔</h1>')
  })

  it('stops enlarging the text at the largest size', async () => {
    await renderApp({ records: { 'setting:readerFontSize': 34 } })
    await pressControl(/The Night Market/)
    await pressControl('Text appearance')

    await pressControl('Larger text')

    expect(screen.getByRole('button', { name: 'Larger text' })).toBeDisabled()
  })
})

describe('dictionary', () => {
  it.each(['eat', '100% a&b=c?#', '学习'])(
    'searches for %j from the address bar',
    async (query) => {
      await renderApp()

      await submitAddress(query)

      expect(
        screen.getByLabelText('Hanzi, Pinyin or English'),
      ).toHaveDisplayValue(query)
    },
  )

  it('says so when no word matches', async () => {
    await renderApp({ path: '/dictionary' })

    await typeText('Hanzi, Pinyin or English', 'qqqqzz')

    expect(screen.getByText('No words found')).toBeOnTheScreen()
  })
})

describe('pasted text', () => {
  const openScreen = (readClipboardText = async () => '') =>
    renderApp({ path: '/paste', services: { readClipboardText } })

  it('reads the clipboard only when asked', async () => {
    const { readClipboardText } = await openScreen(jest.fn(async () => '你好'))
    expect(readClipboardText).not.toHaveBeenCalled()

    await pressControl('Paste')

    expect(screen.getByLabelText('Text to read')).toHaveDisplayValue('你好')
  })

  it('adds the clipboard after typed text', async () => {
    await openScreen(async () => '再见')
    await typeText('Text to read', '你好')

    await pressControl('Paste')

    expect(screen.getByLabelText('Text to read')).toHaveProp(
      'value',
      '你好\n再见',
    )
  })

  it.each([
    ['empty', async () => ' ', /Nothing to paste/],
    [
      'unreadable',
      () => Promise.reject(new Error('Denied')),
      /Nothing to paste/,
    ],
    [
      'too long',
      async () => '茶'.repeat(500_001),
      /at most 500,000 characters/,
    ],
  ])(
    'explains a clipboard that is %s',
    async (_, readClipboardText, expected) => {
      await openScreen(readClipboardText)

      await pressControl('Paste')

      expect(screen.getByRole('alert')).toHaveTextContent(expected)
      expect(screen.getByRole('button', { name: 'Read' })).toBeDisabled()
    },
  )

  it('keeps typed text when the learner declines to discard it', async () => {
    await openScreen()
    await typeText('Text to read', '你好')

    await pressControl('Back')
    await pressControl('Keep editing')

    expect(screen.getByLabelText('Text to read')).toHaveDisplayValue('你好')
  })

  it('leaves when the learner agrees to discard typed text', async () => {
    await openScreen()
    await typeText('Text to read', '你好')

    await pressControl('Back')
    await pressControl('Discard')

    expect(screen.getByRole('heading', { name: 'Diandu' })).toBeOnTheScreen()
  })

  it('opens a text that cannot be stored, with a warning', async () => {
    failWrites((await openScreen()).storage.history)
    await typeText('Text to read', '你好')

    await pressControl('Read')

    expect(getWebView().props.source.html).toContain('你好')
    expect(screen.getByText(/couldn’t be kept for later/)).toBeOnTheScreen()
  })
})

describe('bookmarks', () => {
  it('restores a removed bookmark with Undo', async () => {
    await renderApp({ path: '/bookmarks' })
    await pressControl('Remove Wikipedia')
    expect(screen.queryByText('Wikipedia')).toBeNull()

    await pressControl('Undo')

    expect(screen.getByText('Wikipedia')).toBeOnTheScreen()
  })

  it('removes the open page’s bookmark from the menu', async () => {
    const { storage } = await renderApp()
    await openWebPage()
    await selectMenuItem('Add bookmark')

    await selectMenuItem('Remove bookmark')

    expect(await storage.records.listKeys('bookmark:')).toEqual([])
  })

  it('reports a failed write', async () => {
    const { storage } = await renderApp()
    await openWebPage()
    failWrites(storage.records)

    await selectMenuItem('Add bookmark')

    expect(screen.getByText(/Couldn’t save that/)).toBeOnTheScreen()
  })
})

describe('history', () => {
  it('omits a load that is reported as finished and then as failed', async () => {
    await renderApp()
    await openWebPage()
    await emitNativeEvent('onLoadingError')
    await advanceTime()

    await pressControl('Back')

    expect(screen.getByText('Nothing read yet')).toBeOnTheScreen()
  })

  it('lists a page that the learner leaves at once', async () => {
    await renderApp()
    await openWebPage()

    await pressControl('Back')
    await advanceTime()

    expect(screen.getByText('news.example.com · Today')).toBeOnTheScreen()
  })
})

describe('site data', () => {
  async function askToClear(clearSiteData) {
    await renderApp({ services: { clearSiteData } })
    await openWebPage()
    await selectMenuItem('History')
    await pressControl('Clear browsing data')
    await pressControl(/^Clear site data/)
  }

  it('is cleared only after the learner agrees', async () => {
    const clearSiteData = jest.fn(async () => {})
    await askToClear(clearSiteData)
    expect(clearSiteData).not.toHaveBeenCalled()

    await pressControl('Clear')

    expect(clearSiteData).toHaveBeenCalled()
  })

  it('closes the pages that could store it again', async () => {
    await askToClear(async () => {})

    await pressControl('Clear')

    expect(
      screen.queryByTestId('web-view', { includeHiddenElements: true }),
    ).toBeNull()
  })

  it('reports a failure', async () => {
    await askToClear(() => Promise.reject(new Error('I/O error')))

    await pressControl('Clear')

    expect(screen.getByText(/Couldn’t clear that/)).toBeOnTheScreen()
  })
})
