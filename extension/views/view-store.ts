import { createObservable, type Observable } from '@/core/observable'

import type { TabServices, TabState } from '../protocol/background-api'
import { createTranslate } from './translate'
import type { ViewState } from './view-context'

/** `getState` throws until a `setTabState` call has resolved. */
export type ViewStore = Observable<ViewState> & {
  /** Publishes `tabState` together with the strings of its language. */
  setTabState: (tabState: TabState) => Promise<void>
}

export function createViewStore(
  getStrings: TabServices['getStrings'],
): ViewStore {
  const store = createObservable<ViewState | null>(null)
  let lastUpdate = Promise.resolve()

  async function publishState(tabState: TabState): Promise<void> {
    const { uiLang } = tabState.settings
    const current = store.getState()
    const t =
      current?.settings.uiLang === uiLang
        ? current.t
        : createTranslate(uiLang, await getStrings(uiLang))
    store.setState({ ...tabState, t })
  }

  return {
    subscribe: store.subscribe,
    getState() {
      const state = store.getState()
      if (!state) throw new Error('ViewStore was read before setTabState')
      return state
    },
    // Queued, so that an update that loads strings cannot undo a later one.
    setTabState: (tabState) =>
      (lastUpdate = lastUpdate
        .catch(() => undefined)
        .then(() => publishState(tabState))),
  }
}
