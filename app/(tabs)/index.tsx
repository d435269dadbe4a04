import { type ReactElement, useState } from 'react'

import { AddressEditor } from '@/components/browser/address-editor'
import { BrowserFrame } from '@/components/browser/browser-frame'
import { ExternalLinkDialog } from '@/components/browser/external-link-dialog'
import { LoadFailurePage } from '@/components/browser/load-failure-page'
import { NavigationBar } from '@/components/browser/navigation-bar'
import { PageMenu } from '@/components/browser/page-menu'
import { PageView } from '@/components/browser/page-view'
import { Toolbar } from '@/components/browser/toolbar'
import { StartPage } from '@/components/home/start-page'
import { WordPopup } from '@/components/popup/word-popup'
import { PrestudySheet } from '@/components/prestudy/prestudy-sheet'
import { ScriptPickerSheet } from '@/components/word/script-picker-sheet'
import { STORIES } from '@/constants/stories'
import { useBrowser } from '@/hooks/browser/use-browser'
import { useToolbar } from '@/hooks/browser/use-toolbar'

export default function BrowserScreen(): ReactElement {
  const browser = useBrowser()
  const toolbar = useToolbar()
  const [panel, setPanel] = useState<'address' | 'menu' | null>(null)
  const { entry, navigation, openPage } = browser

  const startPage = entry.source.kind === 'start' && (
    <StartPage
      onEditAddress={() => setPanel('address')}
      onOpenPage={openPage}
    />
  )
  const addressEditor = panel === 'address' && (
    <AddressEditor
      initialText={entry.source.kind === 'web' ? entry.url : ''}
      onOpenUrl={(url) => openPage({ kind: 'web', url })}
      onClose={() => setPanel(null)}
    />
  )

  return (
    <>
      <BrowserFrame
        overlay={addressEditor || startPage}
        header={
          <NavigationBar
            entry={entry}
            navigation={navigation}
            onEditAddress={() => setPanel('address')}
            onOpenMenu={() => setPanel('menu')}
          />
        }
        footer={<Toolbar {...toolbar} onOpenPrestudy={browser.openPrestudy} />}
        onPageLayout={browser.onPageLayout}>
        {browser.pageViews.map((pageView) => (
          <PageView key={pageView.entry.id} {...pageView} />
        ))}
        {entry.failure && (
          <LoadFailurePage
            reason={entry.failure.reason}
            onRetry={navigation.reload}
            onReadStory={() =>
              openPage({ kind: 'story', storyId: STORIES[0].id })
            }
          />
        )}
      </BrowserFrame>

      <PrestudySheet prestudy={browser.prestudy} />
      <WordPopup popup={browser.popup} onOpenUrl={navigation.followLink} />
      {toolbar.scriptPicker && <ScriptPickerSheet {...toolbar.scriptPicker} />}
      {browser.externalLink && <ExternalLinkDialog {...browser.externalLink} />}
      {panel === 'menu' && (
        <PageMenu
          onOpenStartPage={() => openPage({ kind: 'start' })}
          onClose={() => setPanel(null)}
        />
      )}
    </>
  )
}
