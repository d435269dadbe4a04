import type { TabEntry } from './tab-history'

/** The screens that the start page and the page menu open, by route name. */
export type HomeScreenName = 'paste' | 'dictionary' | 'bookmarks' | 'history'

export type PageMenuModel = {
  entry: TabEntry
  isBookmarked: boolean
  isExtractingArticle: boolean
  onToggleBookmark: () => void
  onToggleReaderView: () => Promise<void>
  onOpenStartPage: () => void
  onOpenScreen: (name: HomeScreenName) => void
}

export type TextDraft = {
  text: string
  characterCount: number
  errorMessage: string | null
  onChangeText: (text: string) => void
  onPaste: () => void
  onClear: () => void
  onRead: () => void
  /** Set while clearing the text or leaving the screen awaits an answer. */
  discardDialog: { onConfirm: () => void; onCancel: () => void } | null
}
