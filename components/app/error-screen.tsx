import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { MessageState } from '../ui/message-state'
import { Screen, ScreenScrollView } from '../ui/screen'

export function ErrorScreen(props: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen background='background'>
      <ScreenScrollView>
        <MessageState
          icon='bandage-outline'
          title={t('appError.title')}
          message={t('appError.message')}
          action={{ label: t('common.tryAgain'), onPress: props.onRetry }}
        />
      </ScreenScrollView>
    </Screen>
  )
}
