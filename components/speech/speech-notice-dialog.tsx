import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { SpeechNotice } from '@/core/speech/speech-gate'
import { useObservableState } from '@/utils/use-observable'

import { Dialog } from '../ui/dialog'

/** Renders nothing while `notice` is closed. */
export function SpeechNoticeDialog({
  notice,
}: {
  notice: SpeechNotice
}): ReactElement | null {
  const { t } = useTranslation()
  if (!useObservableState(notice)) return null

  return (
    <Dialog
      title={t('speech.notice.title')}
      message={t('speech.notice.message')}
      action={{ label: t('speech.notice.accept'), onPress: notice.accept }}
      onCancel={notice.decline}
    />
  )
}
