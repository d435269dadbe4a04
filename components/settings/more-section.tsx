import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IconTile } from '../ui/icon'
import { LinkRow } from '../ui/rows'
import { Section } from '../ui/section'

const PAGES = [
  {
    name: 'extension',
    icon: 'extension-puzzle-outline',
    labelKey: 'settings.more.extension',
  },
  { name: 'backup', icon: 'archive-outline', labelKey: 'settings.more.backup' },
  {
    name: 'privacy',
    icon: 'shield-checkmark-outline',
    labelKey: 'privacy.title',
  },
  {
    name: 'about',
    icon: 'information-circle-outline',
    labelKey: 'about.title',
  },
] as const

type Props = { onOpenPage: (name: (typeof PAGES)[number]['name']) => void }

export function MoreSection({ onOpenPage }: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <Section title={t('settings.more.title')}>
      {PAGES.map(({ name, icon, labelKey }) => (
        <LinkRow
          key={name}
          label={t(labelKey)}
          leading={<IconTile name={icon} />}
          onPress={() => onOpenPage(name)}
        />
      ))}
    </Section>
  )
}
