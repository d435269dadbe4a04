import { type ComponentProps, type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist'

import { FLOATING_SHADOW, SIZES } from '@/constants/design-tokens'
import { SYSTEM_FOLDERS } from '@/core/saved-words/folders'
import type { Folder } from '@/core/saved-words/schemas'
import { countWordsByFolder, type WordList } from '@/core/saved-words/word-list'
import { getFolderName } from '@/i18n/folder-names'
import type { RowAction } from '@/utils/accessibility.helpers'
import { cn } from '@/utils/cn'

import { NoWordsMessage } from '../saved-words/no-words-message'
import { IconTile } from '../ui/icon'
import { Card, Divider, SectionHeader } from '../ui/section'
import { Text } from '../ui/text'
import type { FolderEdit } from './folder-editor'
import { FolderIcon } from './folder-picker-sheet'
import { FolderRow } from './folder-row'

/** Just above the scroll thresholds (iOS 10, Android 8), so that scrolling works. */
const DRAG_ACTIVATION_DISTANCE = 12

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: SIZES.sidePadding, paddingBottom: 24 },
})

type Props = {
  wordList: WordList
  onOpenFolder: (folderId: string) => void
  onOpenKnownWords: () => void
  onEdit: (edit: FolderEdit) => void
  onReorder: (folders: Folder[]) => void
  onStartReading: () => void
}

export function FolderList({
  wordList: { words, folders, knownWords },
  onOpenFolder,
  onOpenKnownWords,
  onEdit,
  onReorder,
  onStartReading,
}: Props): ReactElement {
  const { t } = useTranslation()
  const wordCounts = useMemo(() => countWordsByFolder(words), [words])

  function getRowProps(folder: Folder): ComponentProps<typeof FolderRow> {
    return {
      name: getFolderName(folder, t),
      icon: <FolderIcon folder={folder} />,
      wordCount: wordCounts.get(folder.id) ?? 0,
      onPress: () => onOpenFolder(folder.id),
    }
  }

  function moveFolder(folder: Folder, targetIndex: number): void {
    const reordered = folders.filter(({ id }) => id !== folder.id)
    reordered.splice(targetIndex, 0, folder)
    onReorder(reordered)
  }

  function listActions(folder: Folder, index: number): RowAction[] {
    return [
      {
        label: t('words.renameFolder'),
        onPress: () => onEdit({ folder, step: 'rename' }),
      },
      {
        label: t('words.deleteFolder.action'),
        onPress: () => onEdit({ folder, step: 'delete' }),
      },
      index > 0 && {
        label: t('words.moveUp'),
        onPress: () => moveFolder(folder, index - 1),
      },
      index < folders.length - 1 && {
        label: t('words.moveDown'),
        onPress: () => moveFolder(folder, index + 1),
      },
    ].filter((action) => action !== false)
  }

  function renderFolder({
    item: folder,
    drag,
    isActive,
  }: RenderItemParams<Folder>): ReactElement {
    const index = folders.indexOf(folder)
    return (
      <View
        style={isActive && { boxShadow: FLOATING_SHADOW }}
        className={cn(
          'overflow-hidden bg-surface',
          (isActive || index === 0) && 'rounded-t-card',
          (isActive || index === folders.length - 1) && 'rounded-b-card',
        )}>
        <View className={cn((isActive || index === 0) && 'opacity-0')}>
          <Divider />
        </View>
        <FolderRow
          {...getRowProps(folder)}
          accessibilityActions={listActions(folder, index)}
          onLongPress={() => onEdit({ folder, step: 'menu' })}
          onDragStart={drag}
        />
      </View>
    )
  }

  const header = (
    <View className='gap-5 pb-2 pt-1'>
      <Card>
        {SYSTEM_FOLDERS.map((folder) => (
          <FolderRow key={folder.id} {...getRowProps(folder)} />
        ))}
        <FolderRow
          name={t('knownWords.title')}
          icon={<IconTile name='checkmark-done' />}
          wordCount={knownWords.length}
          onPress={onOpenKnownWords}
        />
      </Card>
      {folders.length > 0 && <SectionHeader title={t('words.myFolders')} />}
    </View>
  )

  const footer = (
    <View className='gap-2 pt-2'>
      {folders.length > 0 && (
        <Text size='label' color='muted' className='px-1'>
          {t('words.folderHint')}
        </Text>
      )}
      {words.length === 0 && (
        <View className='pt-6'>
          <NoWordsMessage onStartReading={onStartReading} />
        </View>
      )}
    </View>
  )

  return (
    <DraggableFlatList
      data={folders}
      keyExtractor={({ id }) => id}
      renderItem={renderFolder}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onDragEnd={({ data }) => onReorder(data)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      containerStyle={styles.container}
      contentContainerStyle={styles.content}
    />
  )
}
