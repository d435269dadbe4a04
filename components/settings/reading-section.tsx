import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { requiresPremium } from '@/core/settings/premium-gating'
import type { SampleWord } from '@/core/settings/sample-sentence'

import { LinkRow, SegmentedRow, SwitchRow } from '../ui/rows'
import { Section } from '../ui/section'
import { ScriptPickerSheet } from '../word/script-picker-sheet'
import { SampleSentence } from './sample-sentence'
import type { SettingsSectionProps } from './section-props'

const COLOR_MODES = ['off', 'tone', 'hsk'] as const

type SettingSwitchProps = SettingsSectionProps & {
  name:
    | 'pinyinOn'
    | 'zhuyinOn'
    | 'underlineOn'
    | 'aboveLevelOnly'
    | 'scriptConversionOn'
    | 'autoSave'
}

function SettingSwitch({
  name,
  settings,
  isPremium,
  onChange,
}: SettingSwitchProps): ReactElement {
  const { t } = useTranslation()
  return (
    <SwitchRow
      label={t(`settings.reading.${name}.label`)}
      description={t(`settings.reading.${name}.description`)}
      isLocked={!isPremium && requiresPremium({ [name]: true })}
      value={settings[name]}
      onChange={(value) => onChange({ [name]: value })}
    />
  )
}

export function ReadingSection({
  sampleWords,
  ...props
}: SettingsSectionProps & { sampleWords: SampleWord[] }): ReactElement {
  const { t } = useTranslation()
  const { settings, isPremium, onChange } = props
  const [isScriptPickerOpen, setIsScriptPickerOpen] = useState(false)

  return (
    <>
      <Section title={t('settings.reading.title')}>
        <SampleSentence words={sampleWords} />
        <SegmentedRow
          label={t('settings.reading.colors')}
          isLocked={!isPremium}
          options={COLOR_MODES.map((value) => ({
            value,
            label: t(`settings.reading.colorModes.${value}`),
          }))}
          value={settings.colorMode}
          onChange={(colorMode) => onChange({ colorMode })}
        />
        <SettingSwitch name='pinyinOn' {...props} />
        <SettingSwitch name='zhuyinOn' {...props} />
        <SettingSwitch name='underlineOn' {...props} />
        <SettingSwitch name='aboveLevelOnly' {...props} />
        <LinkRow
          label={t('scripts.title')}
          value={t(`scripts.${settings.script}`)}
          onPress={() => setIsScriptPickerOpen(true)}
        />
        <SettingSwitch name='scriptConversionOn' {...props} />
        <SettingSwitch name='autoSave' {...props} />
      </Section>
      {isScriptPickerOpen && (
        <ScriptPickerSheet
          value={settings.script}
          onSelect={(script) => onChange({ script })}
          onClose={() => setIsScriptPickerOpen(false)}
        />
      )}
    </>
  )
}
