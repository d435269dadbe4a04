import { createObservable, type Observable } from '../observable'
import type { TextRange } from '../protocol/host-messages'
import { MAX_CONTEXT_SENTENCE_LENGTH } from '../protocol/limits'
import { alignToCodePoint, expandToSentences } from '../text/sentences'
import { processInSlices } from '../time-slicing'
import type { PrestudyModel, PrestudyWord } from './build-prestudy'
import type { PageContent, PageSession } from './page-session'
import type { ReaderNotice } from './popup-state'
import type { ReaderController } from './reader-controller'

const SAVE_BATCH_SIZE = 50

export type PrestudyState =
  | { status: 'closed' | 'loading' | 'failed' | 'noChineseText' }
  | { status: 'ready'; model: PrestudyModel; content: PageContent }

/** Prestudy's state and actions, shared by both hosts. */
export type PrestudySession = Observable<PrestudyState> & {
  open: () => Promise<void>
  close: () => void
  /** Scrolls the page to the word's first occurrence and highlights it. */
  revealWord: (word: PrestudyWord) => void
  toggleSaved: (word: PrestudyWord) => Promise<void>
  saveAll: () => Promise<void>
}

type Options = {
  controller: ReaderController
  page: Pick<PageSession, 'extractContent'>
  onNotice: (notice: ReaderNotice) => void
}

function getContextSentence(text: string, range: TextRange): string {
  const margin = MAX_CONTEXT_SENTENCE_LENGTH / 2
  const start = alignToCodePoint(text, Math.max(0, range.startOffset - margin))
  const end = alignToCodePoint(text, range.startOffset + margin)
  const nearbyText = text.slice(start, end)
  const sentence = expandToSentences(nearbyText, {
    startOffset: range.startOffset - start,
    endOffset: range.endOffset - start,
  })
  return nearbyText.slice(sentence.startOffset, sentence.endOffset).trim()
}

function splitIntoBatches(words: PrestudyWord[]): PrestudyWord[][] {
  return Array.from(
    { length: Math.ceil(words.length / SAVE_BATCH_SIZE) },
    (_, index) =>
      words.slice(index * SAVE_BATCH_SIZE, (index + 1) * SAVE_BATCH_SIZE),
  )
}

export function createPrestudySession({
  controller,
  page,
  onNotice,
}: Options): PrestudySession {
  const { getState, setState, subscribe } = createObservable<PrestudyState>({
    status: 'closed',
  })

  async function loadState(): Promise<PrestudyState> {
    const content = await page.extractContent()
    if (!content) return { status: 'failed' }
    const model = await controller.buildPrestudy(content.text)
    return model.tokenCount === 0
      ? { status: 'noChineseText' }
      : { status: 'ready', model, content }
  }

  function updateWords(
    changedWords: PrestudyWord[],
    patch: Pick<PrestudyWord, 'isSaved'>,
  ): void {
    const state = getState()
    if (state.status !== 'ready') return
    const changedIds = new Set(changedWords.map(({ entryId }) => entryId))
    const words = state.model.words.map((word) =>
      changedIds.has(word.entryId) ? { ...word, ...patch } : word,
    )
    setState({ ...state, model: { ...state.model, words } })
  }

  async function saveWords(
    words: PrestudyWord[],
    { text, sourceUrl }: PageContent,
  ): Promise<void> {
    await controller.saveEntries(
      words.map(({ entryId, headword, firstRange }) => ({
        entryId,
        headword,
        sourceUrl,
        contextSentence: getContextSentence(text, firstRange),
      })),
    )
    updateWords(words, { isSaved: true })
  }

  async function unsaveWord(word: PrestudyWord): Promise<void> {
    await controller.unsaveWord(word.entryId)
    updateWords([word], { isSaved: false })
  }

  function clearHighlight(): void {
    const state = getState()
    if (state.status === 'ready') state.content.setHighlight('lookup', null)
  }

  function reportSaveFailure(): void {
    onNotice({ type: 'saveFailed' })
  }

  return {
    getState,
    subscribe,

    async open() {
      clearHighlight()
      const loadingState: PrestudyState = { status: 'loading' }
      setState(loadingState)
      const loadedState = await loadState().catch((): PrestudyState => ({
        status: 'failed',
      }))
      if (getState() === loadingState) setState(loadedState)
    },

    close() {
      clearHighlight()
      if (getState().status !== 'closed') setState({ status: 'closed' })
    },

    revealWord({ firstRange }) {
      const state = getState()
      if (state.status !== 'ready') return
      state.content.setHighlight('lookup', firstRange)
    },

    async toggleSaved(word) {
      const state = getState()
      if (state.status !== 'ready') return
      const change = word.isSaved
        ? unsaveWord(word)
        : saveWords([word], state.content)
      await change.catch(reportSaveFailure)
    },

    async saveAll() {
      const state = getState()
      if (state.status !== 'ready') return
      const words = state.model.words.filter(({ isSaved }) => !isSaved)
      await processInSlices(splitIntoBatches(words), (batch) =>
        saveWords(batch, state.content),
      ).then(
        () => onNotice({ type: 'savedAll', count: words.length }),
        reportSaveFailure,
      )
    },
  }
}
