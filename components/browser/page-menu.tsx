import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IconTile } from '../ui/icon'
import { ActionRow } from '../ui/rows'
import { MenuSheet } from '../ui/sheet'

type Props = { onOpenStartPage: () => void; onClose: () => void }

export function PageMenu({ onOpenStartPage, onClose }: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <MenuSheet title={t('browser.menu')} onClose={onClose}>
      <ActionRow
        label={t('browser.startPage')}
        leading={<IconTile name='home-outline' />}
        onPress={() => {
          onClose()
          onOpenStartPage()
        }}
      />
    </MenuSheet>
  )
}
