import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { SegmentedRow } from '../ui/rows'
import { Section } from '../ui/section'
import { Text } from '../ui/text'
import { LevelPicker } from './level-picker'
import type { SettingsSectionProps } from './section-props'

const HSK_SCHEMES = ['new', 'old'] as const

export function LevelSection({
  settings,
  onChange,
}: SettingsSectionProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Section
      title={t('settings.level.title')}
      footnote={t('settings.level.footnote')}>
      <SegmentedRow
        label={t('settings.level.scheme')}
        options={HSK_SCHEMES.map((value) => ({
          value,
          label: t(`settings.level.schemes.${value}`),
        }))}
        value={settings.hskScheme}
        onChange={(hskScheme) => onChange({ hskScheme })}
      />
      <View className='gap-2.5 px-4 py-3.5'>
        <Text>{t('settings.level.target')}</Text>
        <LevelPicker
          scheme={settings.hskScheme}
          value={settings.targetLevel}
          onChange={(targetLevel) => onChange({ targetLevel })}
        />
      </View>
    </Section>
  )
}
