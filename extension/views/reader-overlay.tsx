import type { VNode } from 'preact'
import { useLayoutEffect } from 'preact/hooks'

import { getReadingSheetHeight } from '@/utils/sheet.helpers'

import { WordPopup } from './popup/word-popup'
import { PrestudySheet } from './prestudy/prestudy-sheet'
import type { Reader } from './reader'
import { getCardPosition, isTablet } from './screen-layout'
import { READ_ALOUD_BAR_HEIGHT, ReadAloudBar } from './speech/read-aloud-bar'
import { SpeechNoticeDialog } from './speech/speech-notice-dialog'
import type { SheetLayout } from './ui/sheet'
import { ToastHost } from './ui/toast-host'
import { useObservableState } from './use-observable-state'
import { useScreen } from './use-screen'

type Props = { reader: Reader }

function OpenViews({ reader }: Props): VNode {
  const screen = useScreen()
  const popupState = useObservableState(reader.popup)
  const prestudyState = useObservableState(reader.prestudy)
  const readAloudState = useObservableState(reader.readAloud)

  const sheetHeight = getReadingSheetHeight(screen.height)
  const bottomLayout: SheetLayout = { kind: 'bottom', height: sheetHeight }
  const wordRect = isTablet(screen) ? reader.measureWord() : null
  const popupLayout: SheetLayout = wordRect
    ? { kind: 'card', position: getCardPosition(wordRect, screen) }
    : bottomLayout
  const isPrestudyOpen = prestudyState.status !== 'closed'

  const hasBottomSheet = popupState ? !wordRect : isPrestudyOpen
  const barHeight = readAloudState ? READ_ALOUD_BAR_HEIGHT : 0
  const coveredRatio =
    (hasBottomSheet ? sheetHeight : barHeight) / screen.height
  // `origin` is a trigger: each new word must be scrolled clear of the sheet.
  useLayoutEffect(
    () => reader.setCoveredRatio(coveredRatio),
    [reader, coveredRatio, popupState?.origin],
  )
  useLayoutEffect(() => () => reader.setCoveredRatio(0), [reader])
  // On every render, because a page can remove the host at any time.
  useLayoutEffect(() => reader.showHost())

  // Cancels the page's zoom, so that the views keep their size on any page.
  const { scale, ...bounds } = screen
  return (
    <div
      className='overlay'
      data-tablet={isTablet(screen)}
      style={{ ...bounds, transform: `scale(${1 / scale})` }}>
      {readAloudState && (
        <ReadAloudBar state={readAloudState} speech={reader} />
      )}
      {isPrestudyOpen && (
        <PrestudySheet
          state={prestudyState}
          prestudy={reader.prestudy}
          layout={bottomLayout}
        />
      )}
      {popupState && (
        <WordPopup state={popupState} reader={reader} layout={popupLayout} />
      )}
      <SpeechNoticeDialog notice={reader.speak.notice} />
      <SpeechNoticeDialog notice={reader.readAloud.notice} />
      <ToastHost toasts={reader.toasts} />
    </div>
  )
}

/** Adds nothing to the page, not even a listener, until a view opens. */
export function ReaderOverlay({ reader }: Props): VNode | null {
  const hasOpenView = [
    useObservableState(reader.popup),
    useObservableState(reader.prestudy).status !== 'closed',
    useObservableState(reader.readAloud),
    useObservableState(reader.readAloud.notice),
    useObservableState(reader.toasts),
  ].some(Boolean)
  return hasOpenView ? <OpenViews reader={reader} /> : null
}
