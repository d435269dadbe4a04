import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  type DisplaySettings,
  getHeadword,
  summarizeWord,
} from '@/core/reader/word-summary'
import { AUTO_SAVED_FOLDER } from '@/core/saved-words/folders'
import { toDictWord } from '@/core/saved-words/saved-word'
import type { Folder, SavedWord } from '@/core/saved-words/schemas'

import type { FolderNameFailure } from '../folders/folder-name-dialog'
import { FolderPickerSheet } from '../folders/folder-picker-sheet'
import { NoWordsMessage } from './no-words-message'
import { SavedWordRow } from './saved-word-row'
import { SearchableWordList } from './searchable-word-list'

type Props = {
  words: SavedWord[]
  /** The learner's own folders. */
  folders: Folder[]
  settings: DisplaySettings
  onOpen: (word: SavedWord) => void
  onMove: (word: SavedWord, folder: Folder) => void
  onDelete: (word: SavedWord) => void
  onCreateFolder: (
    name: string,
    onCreated: (folder: Folder) => void,
  ) => Promise<FolderNameFailure | null>
  onStartReading: () => void
}

export function SavedWordList({
  words,
  folders,
  settings,
  onOpen,
  onMove,
  onDelete,
  onCreateFolder,
  onStartReading,
}: Props): ReactElement {
  const { t } = useTranslation()
  const [swipedEntryId, setSwipedEntryId] = useState<number | null>(null)
  const [movingWord, setMovingWord] = useState<SavedWord | null>(null)

  return (
    <>
      <SearchableWordList
        words={words}
        emptyState={<NoWordsMessage onStartReading={onStartReading} />}
        renderRow={(word) => (
          <SavedWordRow
            word={summarizeWord(toDictWord(word), settings)}
            isSwiped={word.entryId === swipedEntryId}
            onSwipe={() => setSwipedEntryId(word.entryId)}
            onPress={() => onOpen(word)}
            onMove={() => setMovingWord(word)}
            onDelete={() => onDelete(word)}
          />
        )}
      />
      {movingWord && (
        <FolderPickerSheet
          title={t('words.moveTitle', {
            headword: getHeadword(movingWord, settings),
          })}
          folders={[AUTO_SAVED_FOLDER, ...folders]}
          value={movingWord.folderId}
          onSelect={(folderId) =>
            onMove(
              movingWord,
              folders.find(({ id }) => id === folderId) ?? AUTO_SAVED_FOLDER,
            )
          }
          onCreate={(name) =>
            onCreateFolder(name, (folder) => onMove(movingWord, folder))
          }
          onClose={() => setMovingWord(null)}
        />
      )}
    </>
  )
}
