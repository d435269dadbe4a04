import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '../ui/icon-button'

/** Opens the Export screen from a header. */
export function ExportButton(props: { onPress: () => void }): ReactElement {
  const { t } = useTranslation()
  return (
    <IconButton
      icon='share-outline'
      color='accent'
      label={t('export.title')}
      onPress={props.onPress}
    />
  )
}
