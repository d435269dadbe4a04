import type { VNode } from 'preact'

import type { SpeechNotice } from '@/core/speech/speech-gate'

import { DialogActions, Modal } from '../ui/modal'
import { useObservableState } from '../use-observable-state'
import { useViewState } from '../view-context'

/** Renders nothing while `notice` is closed. */
export function SpeechNoticeDialog({
  notice,
}: {
  notice: SpeechNotice
}): VNode | null {
  const { t } = useViewState()
  if (!useObservableState(notice)) return null
  return (
    <Modal
      variant='dialog'
      title={t('speech.notice.title')}
      onClose={notice.decline}>
      <p className='muted'>{t('speech.notice.message')}</p>
      <DialogActions
        confirmLabel={t('speech.notice.accept')}
        onConfirm={notice.accept}
        onCancel={notice.decline}
      />
    </Modal>
  )
}
