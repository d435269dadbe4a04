import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet'
import { type ReactElement, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'

import type { PopupWithSpeech } from '@/core/speech/speak-session'
import { getReservedFolderNames } from '@/i18n/folder-names'
import { useObservableState } from '@/utils/use-observable'

import { FolderPickerSheet } from '../folders/folder-picker-sheet'
import { SpeechNoticeDialog } from '../speech/speech-notice-dialog'
import { Sheet } from '../ui/sheet'
import { LinkButton } from './link-button'
import { PopupBody } from './popup-body'
import { WordActions } from './word-actions'

type Props = {
  popup: PopupWithSpeech
  onOpenUrl: (url: string) => void
  /** Offered for a word that was looked up on a page. */
  onReadFromHere?: () => void
}

/** Renders nothing while `popup` is closed. */
export function WordPopup({
  popup,
  onOpenUrl,
  onReadFromHere,
}: Props): ReactElement | null {
  const { t } = useTranslation()
  const state = useObservableState(popup)
  const content = state?.content
  // Holding the content closes the picker when another word replaces it.
  const [pickerContent, setPickerContent] = useState<typeof content>()

  const scrollView = useRef<BottomSheetScrollViewMethods>(null)
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false })
    // A search field behind the open sheet can have raised the keyboard again.
    if (content) Keyboard.dismiss()
  }, [content])

  if (!state) return null
  const { origin, status } = state

  const footer = (
    <View className='gap-2'>
      {origin?.linkUrl ? (
        <LinkButton
          label={t('popup.openLink')}
          url={origin.linkUrl}
          onOpenUrl={(url) => {
            popup.close()
            onOpenUrl(url)
          }}
        />
      ) : null}
      {content?.kind === 'word' && (
        <WordActions
          status={status}
          onToggleSaved={popup.toggleSaved}
          onToggleKnown={popup.toggleKnown}
          onPickFolder={() => setPickerContent(content)}
        />
      )}
    </View>
  )

  return (
    <>
      <Sheet
        variant='reading'
        label={t('popup.label')}
        footer={footer}
        onClose={popup.close}>
        <BottomSheetScrollView ref={scrollView} enableFooterMarginAdjustment>
          <View className='gap-3.5 px-5 pb-3'>
            <PopupBody
              state={state}
              popup={popup}
              onOpenUrl={onOpenUrl}
              onReadFromHere={origin ? onReadFromHere : undefined}
            />
          </View>
        </BottomSheetScrollView>
      </Sheet>
      <SpeechNoticeDialog notice={popup.speak.notice} />
      {pickerContent === content && status && (
        <FolderPickerSheet
          title={t('folders.saveTo')}
          folders={status.folders}
          value={status.savedWord ? status.folderId : null}
          onSelect={popup.saveToFolder}
          onCreate={(name) =>
            popup.saveToNewFolder(name, getReservedFolderNames(t))
          }
          onClose={() => setPickerContent(undefined)}
        />
      )}
    </>
  )
}
