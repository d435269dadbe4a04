import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { LoadingState, MessageState } from '../ui/message-state'
import { ScreenScrollView } from '../ui/screen'

type GateProps = {
  status: 'loading' | 'ready' | 'failed'
  onRetry: () => void
  children: ReactElement
}

/** Renders `children` once the word list has loaded. */
export function WordListGate({
  status,
  onRetry,
  children,
}: GateProps): ReactElement {
  const { t } = useTranslation()
  if (status === 'ready') return children
  if (status === 'loading') return <LoadingState message={t('words.loading')} />
  return (
    <ScreenScrollView>
      <MessageState
        icon='alert-circle-outline'
        title={t('words.loadFailed')}
        message={t('appError.message')}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
    </ScreenScrollView>
  )
}
