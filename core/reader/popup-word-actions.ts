import type { FolderNameError } from '../saved-words/folders'
import type { WordInput } from '../saved-words/word-repository'
import { type PopupState, type ReaderNotice, toWordInput } from './popup-state'
import type { ReaderController } from './reader-controller'

/** None of these rejects: a failed write becomes a `saveFailed` notice. */
export type PopupWordActions = {
  toggleSaved: () => Promise<void>
  toggleKnown: () => Promise<void>
  /** Saves the word in the folder, or moves it there. */
  saveToFolder: (folderId: string) => Promise<void>
  /** `reservedNames` are the localized names of the system folders. */
  saveToNewFolder: (
    name: string,
    reservedNames: string[],
  ) => Promise<FolderNameError | 'saveFailed' | null>
}

type Options = {
  controller: ReaderController
  getState: () => PopupState | null
  refreshStatus: () => Promise<void>
  onNotice: (notice: ReaderNotice) => void
}

export function createPopupWordActions({
  controller,
  getState,
  refreshStatus,
  onNotice,
}: Options): PopupWordActions {
  async function changeWord<Value>(
    applyChange: (input: WordInput, state: PopupState) => Promise<Value>,
  ): Promise<Value | undefined> {
    const state = getState()
    const input = state && toWordInput(state)
    if (!input) return undefined
    try {
      const value = await applyChange(input, state)
      await refreshStatus()
      return value
    } catch {
      onNotice({ type: 'saveFailed' })
      return undefined
    }
  }

  return {
    toggleSaved: () =>
      changeWord((input, { status }) =>
        status?.savedWord
          ? controller.unsaveWord(input.word.id)
          : controller.saveWords([input]),
      ),

    toggleKnown: () =>
      changeWord(async ({ word, headword }, { status }) => {
        const isKnown = !status?.isKnown
        await controller.setKnown(word.id, { isKnown, word })
        if (isKnown) onNotice({ type: 'markedKnown', headword })
      }),

    saveToFolder: (folderId) =>
      changeWord((input) => controller.saveWords([input], { folderId })),

    async saveToNewFolder(name, reservedNames) {
      const nameError = await changeWord(async (input) => {
        const result = await controller.createFolder(name, reservedNames)
        if (!result.ok) return result.error
        await controller.saveWords([input], { folderId: result.value.id })
        return null
      })
      return nameError === undefined ? 'saveFailed' : nameError
    },
  }
}
