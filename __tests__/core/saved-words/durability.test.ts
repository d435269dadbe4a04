import * as fc from 'fast-check'

import { AUTO_SAVED_FOLDER_ID } from '@/core/saved-words/folders'
import {
  createWordListReader,
  selectFolderWords,
} from '@/core/saved-words/word-list'

import { createSeededStorage } from '../../support/memory-storage'
import {
  buildWordInput,
  createTestRepository,
  interruptAfterWrites,
} from '../../support/saved-words'

const RUN_OPTIONS = { seed: 4, numRuns: 100 }
const FOLDER_IDS = ['news', 'work', 'food']

const entryId = fc.integer({ min: 1, max: 8 })
const folderId = fc.constantFrom(...FOLDER_IDS)
const commandSequence = fc.array(
  fc.oneof(
    {
      weight: 3,
      arbitrary: fc.record({ type: fc.constant('save'), entryId, folderId }),
    },
    fc.record({ type: fc.constant('move'), entryId, folderId }),
    fc.record({ type: fc.constant('deleteFolder'), folderId }),
  ),
  { minLength: 3, maxLength: 15 },
)

function createStorageWithFolders() {
  return createSeededStorage(
    Object.fromEntries(
      FOLDER_IDS.map((id, order) => [
        `folder:${id}`,
        { id, name: id, order, system: false },
      ]),
    ),
  )
}

/** Adds to `savedEntryIds` each word whose save has resolved. */
async function runCommands(storage, commands, savedEntryIds: Set<number>) {
  const { repository } = createTestRepository(storage)
  for (const { type, entryId, folderId } of commands) {
    if (type === 'save') {
      await repository.saveWords([buildWordInput(entryId)], { folderId })
      savedEntryIds.add(entryId)
    } else if (type === 'move') {
      await repository.moveWord(entryId, folderId)
    } else {
      await repository.deleteFolder(folderId)
    }
  }
}

/** The words that a learner finds by opening each folder in turn. */
async function readReachableEntryIds(storage) {
  const { words, folders } = await createWordListReader()(storage)
  return [AUTO_SAVED_FOLDER_ID, ...folders.map(({ id }) => id)]
    .flatMap((id) => selectFolderWords(words, id))
    .map((word) => word.entryId)
}

it('loses no word when a sequence is interrupted after any write', async () => {
  const property = fc.asyncProperty(commandSequence, async (commands) => {
    let wasInterrupted = true
    for (let writeCount = 0; wasInterrupted; writeCount++) {
      const storage = createStorageWithFolders()
      const savedEntryIds = new Set<number>()
      wasInterrupted = await runCommands(
        interruptAfterWrites(storage, writeCount),
        commands,
        savedEntryIds,
      ).then(
        () => false,
        (error) => {
          expect(error.message).toBe('Interrupted')
          return true
        },
      )

      expect(await readReachableEntryIds(storage)).toEqual(
        expect.arrayContaining([...savedEntryIds]),
      )
    }
  })

  await fc.assert(property, RUN_OPTIONS)
})

it('loses no word however the calls of two writers interleave', async () => {
  const property = fc.asyncProperty(
    fc.scheduler(),
    commandSequence,
    commandSequence,
    async (scheduler, appCommands, extensionCommands) => {
      const storage = createStorageWithFolders()
      const waitForScheduler = () => scheduler.schedule(Promise.resolve())
      const scheduledStorage = {
        listKeys: scheduler.scheduleFunction(storage.listKeys),
        readValues: scheduler.scheduleFunction(storage.readValues),
        async applyChanges(changes) {
          for (const change of changes) {
            await waitForScheduler()
            await storage.applyChanges([change])
          }
        },
      }
      const savedEntryIds = new Set<number>()
      await scheduler.waitFor(
        Promise.all([
          runCommands(scheduledStorage, appCommands, savedEntryIds),
          runCommands(scheduledStorage, extensionCommands, savedEntryIds),
        ]),
      )

      expect(new Set(await readReachableEntryIds(storage))).toEqual(
        savedEntryIds,
      )
    },
  )

  await fc.assert(property, RUN_OPTIONS)
})
