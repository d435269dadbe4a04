import { act, fireEvent, screen } from '@testing-library/react-native'

import { createFakeServices } from '@/__tests__/support/fake-services'
import { renderApp } from '@/__tests__/support/render-app'
import {
  buildDictWord,
  buildSavedWord,
  buildWordInput,
  createTestRepository,
} from '@/__tests__/support/saved-words'
import {
  getWebView,
  openWebPage,
  PAGE_URL,
  pressControl,
  tapWord,
} from '@/__tests__/support/web-view-driver'
import {
  buildFolderRecords,
  buildKnownWordRecords,
  buildWordRecords,
} from '@/__tests__/support/word-records'

const SENTENCE = '夜市带动了经济。'
const records = {
  ...buildFolderRecords(['News', 'Work']),
  ...buildWordRecords(['经济', '夜市'], {
    folderId: 'News',
    sourceUrl: PAGE_URL,
    contextSentence: SENTENCE,
  }),
  ...buildWordRecords(['学习']),
  ...buildKnownWordRecords(['城市']),
}

async function renderScreen(path: string, extraRecords = {}) {
  const { storage } = await renderApp({
    path,
    records: { ...records, ...extraRecords },
  })
  return createTestRepository(storage.records)
}

function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name })
}

async function performAccessibilityAction(name: RegExp, actionLabel: string) {
  const row = await screen.findByRole('button', { name })
  const action = row.props.accessibilityActions.find(
    ({ label }) => label === actionLabel,
  )
  await act(async () =>
    fireEvent(row, 'accessibilityAction', {
      nativeEvent: { actionName: action.name },
    }),
  )
}

async function submitFolderName(name: string, buttonName: string) {
  fireEvent.changeText(screen.getByLabelText('Folder name'), name)
  await pressControl(buttonName)
}

it('does not read the word list at launch or for a lookup', async () => {
  const { storage } = createFakeServices({
    ...records,
    'setting:onboardingCompleted': true,
  })
  const listKeys = jest.spyOn(storage.records, 'listKeys')
  await renderApp({ services: { storage } })
  await openWebPage()
  await tapWord('经济')

  expect(await screen.findByText('Unsave')).toBeOnTheScreen()
  expect(listKeys).not.toHaveBeenCalledWith('savedWord:')
})

describe('the Words tab', () => {
  it('counts a word that was saved while another tab was open', async () => {
    const { repository } = await renderScreen('/words')
    await pressControl('Browser', 'tab')
    await act(() =>
      repository.saveWords([buildWordInput(1)], { folderId: 'Work' }),
    )
    await pressControl('Words', 'tab')

    expect(queryButton('Work, 1 word')).toBeOnTheScreen()
  })

  it('renames a folder', async () => {
    await renderScreen('/words')
    await performAccessibilityAction(/^News/, 'Rename folder')
    await submitFolderName(' Headlines ', 'Rename')

    expect(queryButton('Headlines, 2 words')).toBeOnTheScreen()
  })

  it.each([
    [' ', 'Enter a name.'],
    ['a'.repeat(41), 'Use at most 40 characters.'],
    ['ALL', 'A folder with this name already exists.'],
  ])('explains why %j cannot name a folder', async (name, message) => {
    await renderScreen('/words')
    await pressControl('New folder')
    await submitFolderName(name, 'Create')

    expect(screen.getByRole('alert')).toHaveTextContent(message)
  })

  it('keeps a folder whose deletion is cancelled', async () => {
    await renderScreen('/words')
    await performAccessibilityAction(/^News/, 'Delete folder')
    await pressControl('Cancel')

    expect(queryButton('News, 2 words')).toBeOnTheScreen()
  })

  it.each([
    [/^News/, 'Move down'],
    [/^Work/, 'Move up'],
  ])('reorders %s with the action %s', async (name, actionLabel) => {
    const { readWordList } = await renderScreen('/words')
    await performAccessibilityAction(name, actionLabel)

    expect((await readWordList()).folders).toMatchObject([
      { name: 'Work' },
      { name: 'News' },
    ])
  })

  it('loads again on request after a failed read', async () => {
    const { storage } = await renderScreen('/')
    jest
      .spyOn(storage, 'listKeys')
      .mockRejectedValueOnce(new Error('I/O error'))
    await pressControl('Words', 'tab')
    await pressControl('Try again')

    expect(queryButton('All, 3 words')).toBeOnTheScreen()
  })
})

describe('Folder Detail', () => {
  it.each(['jingji', '經濟'])('shows only the match for %s', async (query) => {
    await renderScreen('/words/News')
    await act(async () =>
      fireEvent.changeText(
        screen.getByLabelText('Search hanzi or Pinyin'),
        query,
      ),
    )

    expect(queryButton(/^经济/)).toBeOnTheScreen()
    expect(queryButton(/^夜市/)).toBeNull()
  })

  it('opens a word with its saved sentence', async () => {
    await renderScreen('/words/News')
    await pressControl(/^经济/)

    expect(screen.getByText(SENTENCE)).toBeOnTheScreen()
  })

  it('does not count an opened word as a lookup', async () => {
    const { readWordList } = await renderScreen('/words/News')
    const initialWordList = await readWordList()
    await pressControl(/^经济/)

    expect(await readWordList()).toEqual(initialWordList)
  })

  it('opens the page that a word was saved from', async () => {
    await renderScreen('/words/News')
    await pressControl(/^经济/)
    await pressControl(/^Open page/)

    expect(screen).toHavePathname('/')
    expect(getWebView().props.source).toEqual({ uri: PAGE_URL })
  })

  it('opens a word whose dictionary entry is gone', async () => {
    const word = buildDictWord({
      simplified: '旧词条',
      defs: ['first sense', 'retired sense'],
    })
    await renderScreen('/words/Work', {
      'savedWord:1': buildSavedWord(word, { folderId: 'Work' }),
    })
    await pressControl(/^旧词条/)

    expect(screen.getByLabelText('Dictionary entry')).toHaveTextContent(
      /retired sense/,
    )
  })

  it('restores a deleted word unchanged on Undo', async () => {
    const { readWordList } = await renderScreen('/words/News')
    const initialWordList = await readWordList()
    await performAccessibilityAction(/^经济/, 'Delete')
    expect(queryButton(/^经济/)).toBeNull()
    await pressControl('Undo')

    expect(await readWordList()).toEqual(initialWordList)
  })

  it('closes the popup of a word that is deleted from the list', async () => {
    await renderScreen('/words/News')
    await pressControl(/^经济/)
    await performAccessibilityAction(/^economy; /, 'Delete')

    expect(screen.queryByLabelText('Dictionary entry')).toBeNull()
  })

  it('reports a failed deletion and keeps the word', async () => {
    const { storage } = await renderScreen('/words/News')
    jest
      .spyOn(storage, 'applyChanges')
      .mockRejectedValue(new Error('Disk full'))
    await performAccessibilityAction(/^经济/, 'Delete')

    expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen()
    expect(queryButton(/^经济/)).toBeOnTheScreen()
  })

  it('moves a long-pressed word to another folder', async () => {
    await renderScreen('/words/News')
    await act(async () => fireEvent(queryButton(/^经济/), 'longPress'))
    await pressControl('Work', 'radio')
    await pressControl('Back')

    expect(queryButton('Work, 1 word')).toBeOnTheScreen()
  })

  it('moves a word to a new folder', async () => {
    await renderScreen('/words/News')
    await performAccessibilityAction(/^经济/, 'Move to folder')
    await pressControl('New folder')
    await submitFolderName('Money', 'Create')
    await pressControl('Back')

    expect(queryButton('Money, 1 word')).toBeOnTheScreen()
  })

  it('returns to the folder list when its folder is deleted', async () => {
    await renderScreen('/words/News')
    await pressControl('Folder options')
    await pressControl('Delete folder')
    await pressControl('Delete')

    expect(queryButton('Auto-saved, 3 words')).toBeOnTheScreen()
  })

  it.each([/^All/, /^Auto-saved/])(
    'has no options for the system folder %s',
    async (name) => {
      await renderScreen('/words')
      await pressControl(name)

      expect(queryButton(/^学习/)).toBeOnTheScreen()
      expect(queryButton('Folder options')).toBeNull()
    },
  )

  it('leads from an empty folder to the Browser tab', async () => {
    await renderScreen('/words/Work')
    await pressControl('Start reading')

    expect(screen).toHavePathname('/')
  })
})

describe('known words', () => {
  beforeEach(async () => {
    await renderScreen('/words/known')
    await pressControl('Unmark 城市 as known')
  })

  it('removes an unmarked word', () => {
    expect(screen.getByText('No known words yet')).toBeOnTheScreen()
  })

  it('marks the word again on Undo', async () => {
    await pressControl('Undo')

    expect(queryButton(/^城市/)).toBeOnTheScreen()
  })
})
