import type { ReactElement } from 'react'

import { AddressEditor } from '@/components/browser/address-editor'
import { BrowserFrame } from '@/components/browser/browser-frame'
import { BrowserHeader } from '@/components/browser/browser-header'
import { ExternalLinkDialog } from '@/components/browser/external-link-dialog'
import { LoadFailurePage } from '@/components/browser/load-failure-page'
import { PageView } from '@/components/browser/page-view'
import { Toolbar } from '@/components/browser/toolbar'
import { StartPage } from '@/components/home/start-page'
import { WordPopup } from '@/components/popup/word-popup'
import { PrestudySheet } from '@/components/prestudy/prestudy-sheet'
import { ReadAloudBar } from '@/components/speech/read-aloud-bar'
import { ScriptPickerSheet } from '@/components/word/script-picker-sheet'
import { useAddressEditor } from '@/hooks/browser/use-address-editor'
import { useBrowser } from '@/hooks/browser/use-browser'
import { useBrowserRecords } from '@/hooks/browser/use-browser-records'
import { usePageMenu } from '@/hooks/browser/use-page-menu'
import { useToolbar } from '@/hooks/browser/use-toolbar'
import { useStartPage } from '@/hooks/home/use-start-page'
import { useReadAloud } from '@/hooks/speech/use-read-aloud'
import { useSettings, useUpdateSettings } from '@/hooks/use-settings'

export default function BrowserScreen(): ReactElement | null {
  const isRestored = useBrowserRecords()
  const browser = useBrowser()
  const toolbar = useToolbar()
  const readAloud = useReadAloud(browser)
  const startPage = useStartPage()
  const addressEditor = useAddressEditor(browser)
  const menu = usePageMenu(browser)
  const appearance = { settings: useSettings(), onChange: useUpdateSettings() }
  const { entry, navigation } = browser
  if (!isRestored) return null

  const overlay = addressEditor.isOpen ? (
    <AddressEditor {...addressEditor} />
  ) : (
    entry.source.kind === 'start' && (
      <StartPage {...startPage} onEditAddress={addressEditor.onOpen} />
    )
  )

  return (
    <>
      <BrowserFrame
        overlay={overlay}
        header={
          <BrowserHeader
            entry={entry}
            navigation={navigation}
            menu={menu}
            appearance={appearance}
            onEditAddress={addressEditor.onOpen}
          />
        }
        footer={
          !entry.failure && (
            <>
              <ReadAloudBar {...readAloud} />
              <Toolbar
                {...toolbar}
                readAloud={readAloud.session}
                onOpenPrestudy={browser.openPrestudy}
              />
            </>
          )
        }
        onPageLayout={browser.onPageLayout}>
        {browser.pageViews.map((pageView) => (
          <PageView key={pageView.entry.id} {...pageView} />
        ))}
        {entry.failure && (
          <LoadFailurePage
            reason={entry.failure.reason}
            onRetry={navigation.reload}
            onReadStory={() => startPage.onOpenStory(startPage.stories[0])}
          />
        )}
      </BrowserFrame>

      <PrestudySheet prestudy={browser.prestudy} />
      <WordPopup
        popup={browser.popup}
        onReadFromHere={readAloud.session.readFromLookup}
        onOpenUrl={
          addressEditor.isOpen ? addressEditor.onOpenUrl : navigation.followLink
        }
      />
      {toolbar.scriptPicker && <ScriptPickerSheet {...toolbar.scriptPicker} />}
      {browser.externalLink && <ExternalLinkDialog {...browser.externalLink} />}
    </>
  )
}
