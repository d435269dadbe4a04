import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { MessageState } from '../ui/message-state'

export function NoWordsMessage(props: {
  onStartReading: () => void
}): ReactElement {
  const { t } = useTranslation()
  return (
    <MessageState
      icon='bookmark-outline'
      title={t('words.empty.title')}
      message={t('words.empty.message')}
      action={{ label: t('words.startReading'), onPress: props.onStartReading }}
    />
  )
}
