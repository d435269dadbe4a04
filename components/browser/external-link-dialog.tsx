import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { type ExternalLink, getRecipient } from '@/core/browser/url-policy'

import { Dialog } from '../ui/dialog'

type Props = ExternalLink & { onConfirm: () => void; onCancel: () => void }

export function ExternalLinkDialog({
  kind,
  url,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <Dialog
      title={t(`browser.externalLink.${kind}.title`)}
      message={getRecipient(url)}
      action={{
        label: t(`browser.externalLink.${kind}.action`),
        onPress: onConfirm,
      }}
      onCancel={onCancel}
    />
  )
}
