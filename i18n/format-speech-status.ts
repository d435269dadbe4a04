import type { TFunction } from 'i18next'

import type { ReadAloudState } from '@/core/speech/read-aloud-session'

export function formatSpeechStatus(
  state: ReadAloudState,
  t: TFunction,
): string {
  const { status, cursor, sentenceCount } = state
  if (status === 'error') return t('speech.stopped')
  if (status === 'idle') return t('speech.finished')
  if (sentenceCount === 0) return t('speech.loading')
  return t('speech.position', { current: cursor + 1, total: sentenceCount })
}
