import type { Reader } from '../views/reader'
import type { ViewStore } from '../views/view-store'

/** The content script and the views script share only the global object. */
export const viewsRegistry: Window & {
  __dianduRenderViews?: (options: {
    container: Element
    viewStore: ViewStore
    reader: Reader
  }) => void
} = window
