import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Settings } from '@/core/settings/settings-schema'

import { SegmentedRow } from '../ui/rows'

const THEMES = ['system', 'light', 'dark'] as const

type Props = {
  value: Settings['theme']
  onChange: (theme: Settings['theme']) => void
}

export function ThemeRow(props: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <SegmentedRow
      label={t('settings.appearance.theme')}
      options={THEMES.map((value) => ({
        value,
        label: t(`settings.appearance.themes.${value}`),
      }))}
      {...props}
    />
  )
}
