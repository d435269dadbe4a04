export type TextRange = { startOffset: number; endOffset: number }

/** `tone5` is the neutral tone, and `hsk0` is a word with no level. */
export type AnnotationColor = `tone${number}` | `hsk${number}`

/** How to draw one word. The range indexes the page's original text. */
export type WordAnnotation = TextRange & {
  /** The converted form, where it differs from the original. */
  displayText?: string
  ruby?: string
  /** `ruby` per displayed character, for a word that spans text nodes. */
  characterRuby?: string[]
  /** One color for the whole word, or one per displayed character. */
  colors?: AnnotationColor[]
  underline?: AnnotationColor
}

export type HighlightKind = 'lookup' | 'speech'

/** A message from the host to the content script. */
export type HostMessage =
  /** Sent after `ready`, and whenever drawn annotations become outdated. */
  | { type: 'configure'; isAnnotationOn: boolean }
  /** The reply to `annotate`, with one list per requested text. */
  | { type: 'annotations'; requestId: number; words: WordAnnotation[][] }
  /** Highlights a range of the text of the `lookup` with this `requestId`. */
  | { type: 'highlightLookup'; requestId: number; range: TextRange }
  /**
   * Asks for the main content, which arrives in `content` messages. With
   * `mustIncludeLookup`, the reply holds all visible text when the last
   * looked-up word is outside the main content. Inject the article script first.
   */
  | { type: 'extractContent'; requestId: number; mustIncludeLookup?: boolean }
  /**
   * Asks for the article, which arrives in `article` messages, or else as
   * `noArticle`. Inject the article script first.
   */
  | { type: 'extractArticle'; requestId: number }
  /**
   * Highlights a range of the content extracted under `requestId` and scrolls
   * to it. A `speech` highlight does not scroll while the user is scrolling.
   */
  | {
      type: 'highlightContent'
      requestId: number
      kind: HighlightKind
      range: TextRange
    }
  | { type: 'clearHighlight'; kind: HighlightKind }
  /**
   * The share of the viewport's height, 0 to 1, that a sheet covers from the
   * bottom. The page scrolls to keep the highlighted word above it.
   */
  | { type: 'setCoveredRatio'; ratio: number }
  /** Returns to the position that a `scroll` message reported. */
  | { type: 'restoreScroll'; ratio: number }
