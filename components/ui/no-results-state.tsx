import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { MessageState } from './message-state'

type Props = { title: string; message?: string; onClearSearch: () => void }

export function NoResultsState({
  onClearSearch,
  ...texts
}: Props): ReactElement {
  const { t } = useTranslation()
  const action = { label: t('common.clearSearch'), onPress: onClearSearch }
  return (
    <MessageState icon='search-outline' secondaryAction={action} {...texts} />
  )
}
