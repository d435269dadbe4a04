import type { ComponentChildren, VNode } from 'preact'

import { useObservableState } from './use-observable-state'
import { ViewContext } from './view-context'
import type { ViewStore } from './view-store'

type Props = { viewStore: ViewStore; children: ComponentChildren }

/** Applies the learner's theme and language to the views inside it. */
export function ViewRoot({ viewStore, children }: Props): VNode {
  const viewState = useObservableState(viewStore)
  const { theme, uiLang } = viewState.settings
  return (
    <ViewContext.Provider value={viewState}>
      <div className='view-root text-body' data-theme={theme} lang={uiLang}>
        {children}
      </div>
    </ViewContext.Provider>
  )
}
