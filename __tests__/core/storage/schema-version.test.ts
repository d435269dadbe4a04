// The fixtures are what version 1 wrote. Every later version must open them,
// so add a migration when these tests fail and leave the fixtures unchanged.
import { parseBackupText } from '@/core/backup/backup-file'
import { restoreBackup } from '@/core/backup/restore'
import { AUTO_SAVED_FOLDER_ID } from '@/core/saved-words/folders'
import { readSettings } from '@/core/settings/settings-records'
import { initializeSchemaVersion } from '@/core/storage/schema-version'

import backupJson from '../../fixtures/schema-version-1/backup.json'
import records from '../../fixtures/schema-version-1/records.json'
import {
  createMemoryStorage,
  createSeededStorage,
} from '../../support/memory-storage'
import { buildWordInput, createTestRepository } from '../../support/saved-words'

async function restoreFixture() {
  const storage = createMemoryStorage()
  await restoreBackup(
    storage,
    parseBackupText(JSON.stringify(backupJson)).value,
  )
  return storage
}

describe.each([
  ['store', async () => createSeededStorage(records)],
  ['backup', restoreFixture],
])('a version 1 %s', (_, openStorage) => {
  it('opens with its words, folders and known words', async () => {
    const { readWordList } = createTestRepository(await openStorage())

    expect(await readWordList()).toMatchObject({
      folders: [{ name: 'News' }, { name: '三体' }],
      words: [
        {
          headword: '麵',
          traditionalForms: ['面', '麵'],
          folderId: AUTO_SAVED_FOLDER_ID,
          source: 'auto',
          lookupCount: 2,
        },
        {
          headword: '经济',
          folderId: records.lastFolderId,
          translation: 'économie',
          contextSentence: '今年经济发展很快。',
        },
      ],
      knownWords: [{ simplified: '学习' }],
    })
  })

  it('opens with its settings', async () => {
    expect(await readSettings(await openStorage())).toMatchObject({
      targetLevel: 4,
      nativeLang: 'fr',
      exportFields: ['pinyin', 'translation'],
    })
  })
})

it('continues a version 1 lookup count', async () => {
  const { repository } = createTestRepository(createSeededStorage(records))

  expect(
    await repository.recordLookup(buildWordInput(1004), { autoSave: true }),
  ).toEqual({ wasAutoSaved: true })
})

it.each([
  ['stamps a new store with version 1', {}, '1'],
  ['keeps a newer version', { schemaVersion: 2 }, '2'],
])('%s', async (_, storedRecords, expectedVersion) => {
  const storage = createSeededStorage(storedRecords)
  await initializeSchemaVersion(storage)

  expect(await storage.readValues(['schemaVersion'])).toEqual([expectedVersion])
})
