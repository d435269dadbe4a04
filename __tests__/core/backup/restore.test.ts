import * as fc from 'fast-check'

import { createBackupText, parseBackupText } from '@/core/backup/backup-file'
import { planRestore, restoreBackup } from '@/core/backup/restore'
import { readSettings } from '@/core/settings/settings-records'
import { updateSettings } from '@/core/settings/update-settings'

import backupJson from '../../fixtures/schema-version-1/backup.json'
import {
  createMemoryStorage,
  createSeededStorage,
} from '../../support/memory-storage'
import {
  buildDictWord,
  buildWordInput,
  createTestRepository,
  interruptAfterWrites,
} from '../../support/saved-words'

const backup = parseBackupText(JSON.stringify(backupJson)).value
const newsWord = Object.values(backupJson.sections.words).find(
  ({ headword }) => headword === '经济',
)

function parseSettingsBackup(settings) {
  return parseBackupText(
    JSON.stringify({ ...backupJson, sections: { settings } }),
  ).value
}

async function readLearnerData(storage) {
  return {
    ...(await createTestRepository(storage).readWordList()),
    settings: await readSettings(storage),
  }
}

it('restores any backup into an empty store as the identity', async () => {
  const text = fc.string({ unit: 'binary' })
  const words = fc.array(
    fc.record({
      entryId: fc.maxSafeNat(),
      defs: fc.array(text),
      contextSentence: fc.option(text),
      folderName: text,
      isKnown: fc.boolean(),
    }),
  )
  const settings = fc.record(
    {
      hskScheme: fc.constantFrom('new', 'old'),
      targetLevel: fc.integer({ min: 1, max: 7 }),
      autoSave: fc.boolean(),
    },
    { requiredKeys: [] },
  )
  const property = fc.asyncProperty(
    words,
    settings,
    async (words, settings) => {
      const { storage, repository } = createTestRepository()
      await updateSettings(storage, settings)
      for (const {
        entryId,
        defs,
        contextSentence,
        folderName,
        isKnown,
      } of words) {
        const word = buildDictWord({ id: entryId, defs })
        const { value: folder } = await repository.createFolder(folderName, [])
        await repository.saveWords(
          [buildWordInput(entryId, { word, contextSentence })],
          { folderId: folder?.id },
        )
        await repository.setKnown(entryId, { isKnown, word })
      }
      const restoredStorage = createMemoryStorage()
      await restoreBackup(
        restoredStorage,
        parseBackupText(await createBackupText(storage)).value,
      )

      expect(await readLearnerData(restoredStorage)).toEqual(
        await readLearnerData(storage),
      )
    },
  )

  await fc.assert(property, { seed: 4, numRuns: 100 })
})

it('writes nothing while planning', async () => {
  const storage = createMemoryStorage()
  await planRestore(storage, backup)

  expect(await storage.listKeys('')).toEqual([])
})

it('plans no change for a backup that was already restored', async () => {
  const storage = createMemoryStorage()
  await restoreBackup(storage, backup)

  expect(await planRestore(storage, backup)).toEqual([])
})

it.each([
  ['that the backup lacks', 1],
  ['that the backup also has', newsWord.entryId],
])('leaves a stored word %s unchanged', async (_, entryId) => {
  const { storage, repository, readSavedWord } = createTestRepository()
  await repository.saveWords([buildWordInput(entryId)])
  const storedWord = await readSavedWord(entryId)
  await restoreBackup(storage, backup)

  expect(await readSavedWord(entryId)).toEqual(storedWord)
})

it('puts restored words in the stored folder of the same name', async () => {
  const { storage, addFolder, readSavedWord } = createTestRepository()
  const folderId = await addFolder('NEWS')
  await restoreBackup(storage, backup)

  expect(await readSavedWord(newsWord.entryId)).toMatchObject({ folderId })
})

it('adds only folders with new names, after the stored ones', async () => {
  const { storage, addFolder, readWordList } = createTestRepository()
  await Promise.all(['Work', 'NEWS', 'Food'].map(addFolder))
  await restoreBackup(storage, backup)

  expect((await readWordList()).folders.map(({ name }) => name)).toEqual([
    'Work',
    'NEWS',
    'Food',
    '三体',
  ])
})

it('replaces stored settings with those of the backup', async () => {
  const storage = createSeededStorage({
    'setting:targetLevel': 1,
    'setting:theme': 'dark',
  })
  await restoreBackup(storage, parseSettingsBackup({ targetLevel: 5 }))

  expect(await readSettings(storage)).toMatchObject({
    targetLevel: 5,
    theme: 'dark',
  })
})

it('clamps a restored level 7 to a stored Old HSK scheme', async () => {
  const storage = createSeededStorage({ 'setting:hskScheme': 'old' })
  await restoreBackup(storage, parseSettingsBackup({ targetLevel: 7 }))

  expect(await readSettings(storage)).toMatchObject({
    hskScheme: 'old',
    targetLevel: 6,
  })
})

it('ignores an entitlement that was added to the file', async () => {
  const storage = createMemoryStorage()
  const entitlement = { premium: true }
  const text = JSON.stringify({
    ...backupJson,
    sections: { entitlement, settings: { entitlement } },
  })
  await restoreBackup(storage, parseBackupText(text).value)

  expect(await storage.listKeys('')).toEqual([])
})

it('completes an interrupted restore when run again', async () => {
  const expectedStorage = createMemoryStorage()
  await restoreBackup(expectedStorage, backup)
  const storage = createMemoryStorage()
  await expect(
    restoreBackup(interruptAfterWrites(storage, 3), backup),
  ).rejects.toThrow('Interrupted')
  await restoreBackup(storage, backup)

  expect(await readLearnerData(storage)).toEqual(
    await readLearnerData(expectedStorage),
  )
})
