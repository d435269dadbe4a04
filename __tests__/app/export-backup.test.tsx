import { act, fireEvent, screen } from '@testing-library/react-native'

import backupJson from '@/__tests__/fixtures/schema-version-1/backup.json'
import { PREMIUM_RECORDS } from '@/__tests__/support/memory-storage'
import { renderApp } from '@/__tests__/support/render-app'
import { createTestRepository } from '@/__tests__/support/saved-words'
import { pressControl } from '@/__tests__/support/web-view-driver'
import {
  buildFolderRecords,
  buildWordRecords,
} from '@/__tests__/support/word-records'
import { createFailure, createSuccess } from '@/core/result'

let services

function getSharedFiles() {
  return services.userFiles.shareFile.mock.calls.flat()
}

function readWordList() {
  return createTestRepository(services.storage.records).readWordList()
}

async function renderExport(extraRecords = {}) {
  services = await renderApp({
    path: '/export?folderId=News',
    records: {
      ...buildFolderRecords(['News', 'Work']),
      ...buildWordRecords(['夜市', '经济'], {
        folderId: 'News',
        contextSentence: '夜市经济。',
      }),
      'setting:exportFields': ['pinyin'],
      ...extraRecords,
    },
  })
}

describe('Export', () => {
  it('shares a file that is named after the folder', async () => {
    await renderExport()
    await pressControl('Export 2 words')

    expect(getSharedFiles()).toEqual([
      {
        name: 'Diandu-News.tsv',
        mimeType: 'text/tab-separated-values',
        text: '夜市\tyè shì\n经济\tjīng jì',
      },
    ])
  })

  it('adds a checked field to the preview', async () => {
    await renderExport()
    await pressControl('Saved sentence', 'checkbox')

    expect(screen.getByText('夜市经济。')).toBeOnTheScreen()
  })

  it('exports in the chosen layout', async () => {
    await renderExport()
    await pressControl(/^Layout/)
    await pressControl(/^Front and Back/, 'radio')
    await pressControl('Export 2 words')

    expect(getSharedFiles()[0].text).toContain('夜市\t<div>yè shì</div>')
  })

  it('is disabled for an empty folder', async () => {
    await renderExport()
    await pressControl(/^Folder/)
    await pressControl('Work', 'radio')

    expect(
      screen.getByRole('button', { name: 'Export 0 words' }),
    ).toBeDisabled()
  })

  it('is disabled while no field is checked', async () => {
    await renderExport()
    await pressControl('Pinyin', 'checkbox')

    expect(
      screen.getByRole('button', { name: 'Export 2 words' }),
    ).toBeDisabled()
  })

  it('reports a file that cannot be written', async () => {
    await renderExport()
    services.userFiles.shareFile.mockRejectedValue(new Error('Disk full'))
    await pressControl('Export 2 words')

    expect(screen.getByText(/^Couldn’t create the file/)).toBeOnTheScreen()
  })

  it('opens Premium when a free learner checks Translation', async () => {
    await renderExport()
    await pressControl(/^Translation/, 'checkbox')

    expect(screen).toHavePathname('/premium')
  })

  it('leads to Settings when translations need a native language', async () => {
    await renderExport(PREMIUM_RECORDS)
    await pressControl('Translation', 'checkbox')
    await pressControl('Settings')

    expect(screen).toHavePathname('/settings')
  })
})

describe('Export with one translation fetched and one pending', () => {
  let resolveRequest

  const finishRequest = (result) => act(async () => resolveRequest(result))

  beforeEach(async () => {
    await renderExport({
      ...PREMIUM_RECORDS,
      'setting:nativeLang': 'fr',
      'setting:exportFields': ['translation'],
    })
    jest
      .spyOn(services.api, 'translateDefinition')
      .mockResolvedValueOnce(createSuccess({ text: 'marché' }))
      .mockReturnValueOnce(new Promise((resolve) => (resolveRequest = resolve)))
    fireEvent.press(screen.getByRole('button', { name: 'Export 2 words' }))
    await act(() => jest.advanceTimersByTimeAsync(1_000))
  })

  it('shows the progress', () => {
    expect(screen.getByText('1 of 2')).toBeOnTheScreen()
  })

  it('shares the file when the last translation arrives', async () => {
    await finishRequest(createSuccess({ text: 'économie' }))

    expect(getSharedFiles()).toMatchObject([
      { text: '夜市\tmarché\n经济\téconomie' },
    ])
  })

  it('says how many translations it could not get', async () => {
    await finishRequest(createFailure('timeout'))

    expect(screen.getByText('Couldn’t get 1 translation')).toBeOnTheScreen()
  })

  it('leaves a missing translation blank on request', async () => {
    await finishRequest(createFailure('timeout'))
    await pressControl('Export anyway')

    expect(getSharedFiles()).toMatchObject([{ text: '夜市\tmarché\n经济\t' }])
  })

  it('shares nothing after Cancel', async () => {
    await pressControl('Cancel')
    await finishRequest(createSuccess({ text: 'économie' }))

    expect(screen.queryByRole('progressbar')).toBeNull()
    expect(getSharedFiles()).toEqual([])
  })

  it('keeps the fetched translation after Cancel', async () => {
    await pressControl('Cancel')
    await finishRequest(createFailure('timeout'))

    expect((await readWordList()).words).toMatchObject([
      { translation: 'marché' },
      { translation: null },
    ])
  })
})

describe('Backup and restore', () => {
  const backupText = JSON.stringify(backupJson)
  const createFile = (text: string) => ({
    byteCount: text.length,
    readText: async () => text,
  })

  async function chooseFile(file) {
    services.userFiles.pickFile.mockResolvedValue(file)
    await pressControl('Choose a backup file')
  }

  beforeEach(async () => {
    services = await renderApp({ path: '/settings/backup' })
  })

  it('names a backup after the local date', async () => {
    jest.setSystemTime(new Date(2027, 2, 5, 23, 30))
    await pressControl('Save a backup')

    expect(getSharedFiles()).toMatchObject([
      { name: 'Diandu-backup-2027-03-05.json' },
    ])
  })

  it('refuses a backup that is too large to restore', async () => {
    jest
      .spyOn(TextEncoder.prototype, 'encode')
      .mockReturnValueOnce(new Uint8Array(60_000_000))
    await pressControl('Save a backup')

    expect(
      screen.getByText(/^Your backup would be larger than 50 MB/),
    ).toBeOnTheScreen()
  })

  it('shows what a backup will add', async () => {
    await chooseFile(createFile(backupText))

    expect(screen.getByLabelText('Restore this backup?')).toHaveTextContent(
      /Folders\+2Saved words\+2Known words\+1Settings3 changes/,
    )
  })

  it.each([
    ['Restore', 2],
    ['Cancel', 0],
  ])('after %s has %d words', async (buttonName, wordCount) => {
    await chooseFile(createFile(backupText))
    await pressControl(buttonName)

    expect((await readWordList()).words).toHaveLength(wordCount)
  })

  it('says when a backup adds nothing', async () => {
    await chooseFile(
      createFile(JSON.stringify({ ...backupJson, sections: {} })),
    )

    expect(screen.getByText(/^You already have everything/)).toBeOnTheScreen()
  })

  it('reports a restore that cannot be written', async () => {
    await chooseFile(createFile(backupText))
    jest
      .spyOn(services.storage.records, 'applyChanges')
      .mockRejectedValue(new Error('Disk full'))
    await pressControl('Restore')

    expect(screen.getByText(/^Couldn’t finish restoring/)).toBeOnTheScreen()
  })

  it.each([
    [/isn’t a Diandu backup/, createFile('学习\txué xí')],
    [/is incomplete/, createFile(backupText.slice(0, -9))],
    [/is damaged/, createFile(backupText.replace('"manual"', '7'))],
    [
      /from a newer version/,
      createFile(JSON.stringify({ ...backupJson, schemaVersion: 2 })),
    ],
    [/larger than 50 MB/, { ...createFile(backupText), byteCount: 60e6 }],
    [
      /couldn’t be opened/,
      { byteCount: 1, readText: () => Promise.reject(new Error('I/O error')) },
    ],
  ])('says %s and writes nothing', async (message, file) => {
    const applyChanges = jest.spyOn(services.storage.records, 'applyChanges')
    await chooseFile(file)

    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(applyChanges).not.toHaveBeenCalled()
  })
})
