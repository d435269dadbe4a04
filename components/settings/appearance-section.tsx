import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { LANGUAGE_NAMES } from '@/core/settings/languages'

import { LinkRow, SegmentedRow } from '../ui/rows'
import { Section } from '../ui/section'
import type { SettingsSectionProps } from './section-props'

const THEMES = ['system', 'light', 'dark'] as const

export function AppearanceSection(
  props: SettingsSectionProps & { onOpenLanguages: () => void },
): ReactElement {
  const { t } = useTranslation()
  return (
    <Section title={t('settings.appearance.title')}>
      <SegmentedRow
        label={t('settings.appearance.theme')}
        options={THEMES.map((value) => ({
          value,
          label: t(`settings.appearance.themes.${value}`),
        }))}
        value={props.settings.theme}
        onChange={(theme) => props.onChange({ theme })}
      />
      <LinkRow
        label={t('settings.appearance.language')}
        value={LANGUAGE_NAMES[props.settings.uiLang]}
        onPress={props.onOpenLanguages}
      />
    </Section>
  )
}
