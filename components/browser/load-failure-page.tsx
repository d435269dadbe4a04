import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import type { LoadFailure } from '@/core/browser/tab-history'

import { MessageState } from '../ui/message-state'

const ICONS = {
  offline: 'cloud-offline-outline',
  failed: 'compass-outline',
} as const

type Props = {
  reason: LoadFailure['reason']
  onRetry: () => void
  onReadStory: () => void
}

export function LoadFailurePage({
  reason,
  onRetry,
  onReadStory,
}: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <ScrollView contentContainerClassName='grow'>
      <MessageState
        icon={ICONS[reason]}
        title={t(`browser.failure.${reason}.title`)}
        message={t(`browser.failure.${reason}.message`)}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
        secondaryAction={{
          label: t('browser.readStory'),
          onPress: onReadStory,
        }}
      />
    </ScrollView>
  )
}
