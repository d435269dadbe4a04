import { dictionary } from '@/__tests__/support/dictionary'
import {
  createQuery,
  createTestReader,
  flushPromises,
} from '@/__tests__/support/reader'
import { getWords } from '@/core'
import { createPopupSession } from '@/core/reader/popup-session'
import { isEnglishVisible } from '@/core/reader/popup-state'
import { createSuccess } from '@/core/result'

const FRENCH = { defMode: 'both', nativeLang: 'fr' }

async function createSession(settings = {}) {
  const reader = await createTestReader(settings)
  const onNotice = jest.fn()
  const popup = createPopupSession(reader.controller, onNotice)
  const origin = {
    sourceUrl: 'https://example.com/',
    contextSentence: '经济很重要。',
    linkUrl: null,
    setHighlight: jest.fn(),
  }
  async function tapText(markedText = '[经]济') {
    await popup.openLookup(createQuery(markedText), origin, { isCounted: true })
    await flushPromises()
  }
  return { ...reader, popup, origin, onNotice, tapText }
}

describe('matches', () => {
  it('moves the highlight to the selected match', async () => {
    const { popup, origin, tapText } = await createSession()
    await tapText()

    await popup.selectMatch(popup.getState().matches[2])

    expect(origin.setHighlight).toHaveBeenLastCalledWith({
      startOffset: 1,
      endOffset: 2,
    })
  })

  it('shows another reading when it is selected', async () => {
    const { popup, tapText } = await createSession()
    await tapText('路很[长]')

    await popup.selectReading(popup.getState().content.otherReadings[0].entryId)

    expect(popup.getState().content.word.pinyin).toBe('zhang3')
  })

  it('removes the highlight on close', async () => {
    const { popup, origin, tapText } = await createSession()
    await tapText()

    popup.close()

    expect(origin.setHighlight).toHaveBeenLastCalledWith(null)
  })

  it('stays closed when a reply arrives after the close', async () => {
    const { popup, tapText } = await createSession()

    const pendingTap = tapText()
    popup.close()
    await pendingTap

    expect(popup.getState()).toBeNull()
  })
})

describe('saving', () => {
  it('keeps the page and the sentence', async () => {
    const { popup, tapText } = await createSession()
    await tapText()

    await popup.toggleSaved()

    expect(popup.getState().status.savedWord).toMatchObject({
      sourceUrl: 'https://example.com/',
      contextSentence: '经济很重要。',
    })
  })

  it('announces the auto-save on the second lookup', async () => {
    const { onNotice, tapText } = await createSession()

    await tapText()
    await tapText()

    expect(onNotice.mock.calls).toEqual([
      [{ type: 'autoSaved', headword: '经济' }],
    ])
  })

  it('does not count a word opened from a list', async () => {
    const { popup, storage } = await createSession()

    await popup.openWord(getWords(dictionary, '经济')[0])

    expect(await storage.records.listKeys('lookupCount:')).toEqual([])
  })

  it('saves into a new folder', async () => {
    const { popup, tapText } = await createSession()
    await tapText()

    await popup.saveToNewFolder('News', [])

    const { folders, savedWord } = popup.getState().status
    expect(folders.find(({ id }) => id === savedWord.folderId).name).toBe(
      'News',
    )
  })

  it('reports a failed write', async () => {
    const { popup, storage, onNotice, tapText } = await createSession()
    await tapText()
    jest.spyOn(storage.records, 'applyChanges').mockRejectedValue(new Error())

    await popup.toggleSaved()

    expect(onNotice).toHaveBeenCalledWith({ type: 'saveFailed' })
  })
})

describe('translation', () => {
  it('never shows a late reply under another word', async () => {
    const { popup, api, tapText } = await createSession(FRENCH)
    const resolvers = []
    api.translateDefinition.mockImplementation(
      () => new Promise((resolve) => resolvers.push(resolve)),
    )
    await tapText('[经]济')
    await tapText('[学]习')

    resolvers[0](createSuccess({ text: 'économie' }))
    await flushPromises()

    expect(popup.getState().translation).toEqual({ status: 'loading' })
  })

  it('is stored with a saved word', async () => {
    const { popup, api, tapText } = await createSession(FRENCH)
    api.translateDefinition.mockResolvedValue(
      createSuccess({ text: 'économie' }),
    )
    await tapText()

    await popup.toggleSaved()

    expect(popup.getState().status.savedWord.translation).toBe('économie')
  })

  it('leaves English visible when it is unavailable in native mode', async () => {
    const { popup, tapText } = await createSession({
      ...FRENCH,
      defMode: 'native',
    })

    await tapText()

    const { content, translation } = popup.getState()
    expect(isEnglishVisible(content, translation)).toBe(true)
  })
})
