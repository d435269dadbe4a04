import type { DictWord } from '../dictionary/types'
import { createObservable, type Observable } from '../observable'
import type { LookupQuery } from './popup-matches'
import type { PopupContent, PopupMatch, PopupModel } from './popup-model'
import {
  type LookupOrigin,
  type PopupState,
  type ReaderNotice,
  toWordInput,
} from './popup-state'
import {
  createPopupWordActions,
  type PopupWordActions,
} from './popup-word-actions'
import type { ReaderController } from './reader-controller'

/** The popup's state and actions, shared by both hosts. Null is closed. */
export type PopupSession = Observable<PopupState | null> &
  PopupWordActions & {
    /** Only a counted lookup adds to `lookupCount`, and so can auto-save. */
    openLookup: (
      query: LookupQuery,
      origin: LookupOrigin,
      options: { isCounted: boolean },
    ) => Promise<void>
    openWord: (word: DictWord) => Promise<void>
    /** Opens typed text: its entry, or else the split view. */
    openText: (text: string) => Promise<void>
    selectMatch: (match: PopupMatch) => Promise<void>
    selectReading: (entryId: number) => Promise<void>
    close: () => void
  }

export function createPopupSession(
  controller: ReaderController,
  onNotice: (notice: ReaderNotice) => void,
): PopupSession {
  const { getState, setState, subscribe } = createObservable<PopupState | null>(
    null,
  )
  /** Identifies the newest request, so that a late reply is ignored. */
  let latestRequestId = 0
  /** The first match's content, which a removed entry could not rebuild. */
  let openedModel: PopupModel | null = null

  function updateIfShown(
    content: PopupContent,
    patch: Partial<PopupState>,
  ): void {
    const state = getState()
    if (state?.content === content) setState({ ...state, ...patch })
  }

  async function refreshStatus(): Promise<void> {
    const content = getState()?.content
    if (content?.kind !== 'word') return
    // A lookup works without the storage; a save then reports the fault.
    const status = await controller
      .getWordStatus(content.entryId)
      .catch(() => null)
    updateIfShown(content, { status })
  }

  async function loadTranslation(content: PopupContent): Promise<void> {
    if (content.kind !== 'word' || !content.translationTarget) return
    const { word, translationTarget } = content
    const text = await controller.translateWord(word, translationTarget.lang)
    updateIfShown(content, {
      translation:
        text === null ? { status: 'unavailable' } : { status: 'ready', text },
    })
  }

  function showContent(
    view: Omit<PopupState, 'status' | 'translation'>,
  ): PopupState {
    const state: PopupState = {
      ...view,
      status: null,
      translation: { status: 'loading' },
    }
    setState(state)
    const { startOffset, endOffset } = view.selectedMatch
    view.origin?.setHighlight({ startOffset, endOffset })
    void refreshStatus()
    void loadTranslation(view.content)
    return state
  }

  function closePopup(): void {
    latestRequestId++
    getState()?.origin?.setHighlight(null)
    setState(null)
  }

  async function openModel(
    pendingModel: Promise<PopupModel | null>,
    origin: LookupOrigin | null,
  ): Promise<PopupState | null> {
    const requestId = ++latestRequestId
    const model = await pendingModel
    if (requestId !== latestRequestId) return null
    if (!model) {
      closePopup()
      return null
    }
    // The previous word can be in another frame, with a highlight of its own.
    getState()?.origin?.setHighlight(null)
    openedModel = model
    return showContent({ ...model, selectedMatch: model.matches[0], origin })
  }

  async function countLookup(state: PopupState): Promise<void> {
    const input = toWordInput(state)
    if (!input) return
    // The learner asked for no write, so a failed count needs no notice.
    const result = await controller.recordLookup(input).catch(() => null)
    if (!result?.wasAutoSaved) return
    onNotice({ type: 'autoSaved', headword: input.headword })
    await refreshStatus()
  }

  async function selectMatch(selectedMatch: PopupMatch): Promise<void> {
    const requestId = ++latestRequestId
    const content =
      selectedMatch === openedModel?.matches[0]
        ? openedModel.content
        : await controller.describeMatch(selectedMatch)
    const state = getState()
    if (state && requestId === latestRequestId) {
      showContent({ ...state, selectedMatch, content })
    }
  }

  return {
    getState,
    subscribe,
    close: closePopup,
    selectMatch,
    ...createPopupWordActions({
      controller,
      getState,
      refreshStatus,
      onNotice,
    }),

    async openLookup(query, origin, { isCounted }) {
      const state = await openModel(controller.lookUpText(query), origin)
      if (state && isCounted) await countLookup(state)
    },

    async openWord(word) {
      await openModel(controller.lookUpWord(word), null)
    },

    async openText(text) {
      const range = { startOffset: 0, endOffset: text.length }
      const query: LookupQuery = { gesture: 'selection', text, ...range }
      await openModel(controller.lookUpText(query), null)
    },

    async selectReading(entryId) {
      const state = getState()
      if (state) await selectMatch({ ...state.selectedMatch, entryId })
    },
  }
}
