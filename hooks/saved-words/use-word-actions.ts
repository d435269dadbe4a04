import { useTranslation } from 'react-i18next'

import { findWordById } from '@/core'
import type { PopupSession } from '@/core/reader/popup-session'
import { getHeadword } from '@/core/reader/word-summary'
import { toDictWord } from '@/core/saved-words/saved-word'
import type {
  Folder,
  KnownWord,
  SavedWord,
  WordSnapshot,
} from '@/core/saved-words/schemas'
import { getFolderName } from '@/i18n/folder-names'
import {
  showSaveFailure,
  showToast,
  showUndoToast,
} from '@/utils/toast.helpers'

import { useDictionary } from '../use-dictionary'
import { useSettings } from '../use-settings'
import { useWordRepository } from './use-word-repository'

type WordActions = {
  /** Not a lookup: the word's count stays the same. */
  openWord: (word: WordSnapshot) => void
  moveWord: (word: SavedWord, folder: Folder) => void
  deleteWord: (word: SavedWord) => void
  unmarkKnown: (word: KnownWord) => void
}

/** A change closes `popup`, which could be showing the word's previous status. */
export function useWordActions(popup: PopupSession): WordActions {
  const { t } = useTranslation()
  const dictionary = useDictionary()
  const settings = useSettings()
  const repository = useWordRepository()

  return {
    openWord(word) {
      void popup.openWord(
        findWordById(dictionary, word.entryId) ?? toDictWord(word),
      )
    },

    moveWord(word, folder) {
      popup.close()
      const message = t('words.moved', {
        headword: getHeadword(word, settings),
        name: getFolderName(folder, t),
      })
      repository
        .moveWord(word.entryId, folder.id)
        .then(() => showToast({ kind: 'success', message }), showSaveFailure)
    },

    deleteWord(word) {
      popup.close()
      const message = t('words.deleted', {
        headword: getHeadword(word, settings),
      })
      repository
        .unsaveWord(word.entryId)
        .then(
          () => showUndoToast(message, () => repository.restoreWord(word)),
          showSaveFailure,
        )
    },

    unmarkKnown(word) {
      popup.close()
      const message = t('knownWords.unmarked', {
        headword: getHeadword(word, settings),
      })
      const options = { isKnown: false, word: toDictWord(word) }
      const markKnown = (): Promise<void> =>
        repository.setKnown(word.entryId, { ...options, isKnown: true })
      repository
        .setKnown(word.entryId, options)
        .then(() => showUndoToast(message, markKnown), showSaveFailure)
    },
  }
}
