import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { LANGUAGE_NAMES } from '@/core/settings/languages'
import type { Settings } from '@/core/settings/settings-schema'

import { LinkRow, SegmentedRow } from '../ui/rows'
import { Section } from '../ui/section'
import type { SettingsSectionProps } from './section-props'

const DEFINITION_MODES = ['en', 'native', 'both'] as const

export function DefinitionsSection({
  settings,
  isPremium,
  onChange,
  onOpenLanguages,
}: SettingsSectionProps & { onOpenLanguages: () => void }): ReactElement {
  const { t } = useTranslation()
  const needsLanguage = (defMode: Settings['defMode']): boolean =>
    defMode !== 'en' && settings.nativeLang === 'en'

  async function changeMode(defMode: Settings['defMode']): Promise<void> {
    const wasStored = await onChange({ defMode })
    if (wasStored && needsLanguage(defMode)) onOpenLanguages()
  }

  return (
    <Section
      title={t('settings.definitions.title')}
      footnote={
        needsLanguage(settings.defMode)
          ? t('settings.definitions.needsLanguage')
          : undefined
      }>
      <SegmentedRow
        label={t('settings.definitions.mode')}
        isLocked={!isPremium}
        options={DEFINITION_MODES.map((value) => ({
          value,
          label: t(`settings.definitions.modes.${value}`),
        }))}
        value={settings.defMode}
        onChange={changeMode}
      />
      <LinkRow
        label={t('settings.definitions.nativeLanguage')}
        value={LANGUAGE_NAMES[settings.nativeLang]}
        onPress={onOpenLanguages}
      />
    </Section>
  )
}
