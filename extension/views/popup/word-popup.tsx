import type { VNode } from 'preact'
import { useLayoutEffect, useRef, useState } from 'preact/hooks'

import { formatHost } from '@/core/browser/address'
import type { PopupContent } from '@/core/reader/popup-model'
import type { PopupState } from '@/core/reader/popup-state'

import type { Reader } from '../reader'
import { Button } from '../ui/button'
import { Icon } from '../ui/icon'
import { arrowForward } from '../ui/icons'
import { Sheet, type SheetLayout } from '../ui/sheet'
import { useViewState } from '../view-context'
import { FolderPicker } from './folder-picker'
import { SplitView } from './split-view'
import { WordActions } from './word-actions'
import { WordEntry } from './word-entry'

type Props = { state: PopupState; reader: Reader; layout: SheetLayout }

export function WordPopup({ state, reader, layout }: Props): VNode {
  const { t } = useViewState()
  const { popup, toasts } = reader
  const { content, status } = state
  const linkUrl = state.origin?.linkUrl
  // Holding the content closes the picker when another word replaces it.
  const [pickerContent, setPickerContent] = useState<PopupContent>()

  const body = useRef<HTMLDivElement>(null)
  useLayoutEffect(() => {
    body.current?.scrollTo(0, 0)
  }, [content])

  async function openFolderPicker(entryId: number): Promise<void> {
    if (status || (await reader.canReadStatus(entryId)))
      setPickerContent(content)
    else toasts.showNotice({ type: 'saveFailed' })
  }

  return (
    <>
      <Sheet label={t('popup.label')} layout={layout} onClose={popup.close}>
        <div ref={body} className='popup-body scroll'>
          {content.kind === 'word' ? (
            <WordEntry content={content} state={state} reader={reader} />
          ) : (
            <SplitView content={content} state={state} reader={reader} />
          )}
        </div>
        <div className='popup-footer'>
          {linkUrl && (
            <Button
              className='link-button text-secondary'
              onPress={() => {
                popup.close()
                location.assign(linkUrl)
              }}>
              <strong>{t('popup.openLink')}</strong>
              <span className='grow truncate muted'>{formatHost(linkUrl)}</span>
              <Icon icon={arrowForward} size={18} />
            </Button>
          )}
          {content.kind === 'word' && (
            <WordActions
              key={content.entryId}
              status={status}
              popup={popup}
              onPickFolder={() => openFolderPicker(content.entryId)}
            />
          )}
        </div>
      </Sheet>
      {pickerContent === content && status && (
        <FolderPicker
          status={status}
          popup={popup}
          onClose={() => setPickerContent(undefined)}
        />
      )}
    </>
  )
}
