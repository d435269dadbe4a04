import {
  createReaderController,
  type ReaderController,
  type ReaderControllerOptions,
} from '@/core/reader/reader-controller'
import type { RecordStorage } from '@/core/storage/record-storage'

export type TabControllers = Record<'normal' | 'private', ReaderController>

function discardWrites(storage: RecordStorage): RecordStorage {
  return { ...storage, applyChanges: async () => undefined }
}

function removeSource<Input>(input: Input): Input {
  return { ...input, sourceUrl: null, contextSentence: null }
}

/** Counts nothing, caches nothing, and saves no address or sentence. */
function createPrivateController(
  controller: ReaderController,
  options: ReaderControllerOptions,
): ReaderController {
  const readOnlyController = createReaderController({
    ...options,
    storage: {
      records: discardWrites(options.storage.records),
      translations: discardWrites(options.storage.translations),
    },
  })
  return {
    ...controller,
    translateWord: readOnlyController.translateWord,
    recordLookup: async () => ({ wasAutoSaved: false }),
    saveWords: (inputs, saveOptions) =>
      controller.saveWords(inputs.map(removeSource), saveOptions),
    saveEntries: (inputs) => controller.saveEntries(inputs.map(removeSource)),
  }
}

/** All tabs write through one controller, whose queue orders their writes. */
export function createTabControllers(
  options: ReaderControllerOptions,
): TabControllers {
  const controller = createReaderController(options)
  return {
    normal: controller,
    private: createPrivateController(controller, options),
  }
}
