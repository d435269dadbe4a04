import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { LANGUAGE_NAMES } from '@/core/settings/languages'

import { LinkRow } from '../ui/rows'
import { Section } from '../ui/section'
import type { SettingsSectionProps } from './section-props'
import { ThemeRow } from './theme-row'

export function AppearanceSection(
  props: SettingsSectionProps & { onOpenLanguages: () => void },
): ReactElement {
  const { t } = useTranslation()
  return (
    <Section title={t('settings.appearance.title')}>
      <ThemeRow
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
