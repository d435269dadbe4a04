import { render } from 'preact'

import { loadFonts } from '../views/fonts'
import { ViewRoot } from '../views/view-root'
import { Panel } from './panel'
import { openPanelSession } from './panel-session'

loadFonts()
void openPanelSession().then((session) =>
  render(
    <ViewRoot viewStore={session.viewStore}>
      <Panel session={session} />
    </ViewRoot>,
    document.body,
  ),
)
