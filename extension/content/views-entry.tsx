// Most pages and frames never show a view, so Preact and the views are a bundle
// of their own, injected into the top frame once the tab has Chinese text.
import { render } from 'preact'

import { loadFonts } from '../views/fonts'
import { ReaderOverlay } from '../views/reader-overlay'
import { ViewRoot } from '../views/view-root'
import { viewsRegistry } from './views-registry'

viewsRegistry.__dianduRenderViews = ({ container, viewStore, reader }) => {
  loadFonts()
  render(
    <ViewRoot viewStore={viewStore}>
      <ReaderOverlay reader={reader} />
    </ViewRoot>,
    container,
  )
}
