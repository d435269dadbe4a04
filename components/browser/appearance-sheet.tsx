import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { type Settings, settingsSchema } from '@/core/settings/settings-schema'

import { IconButton } from '../ui/icon-button'
import { Row, SegmentedRow } from '../ui/rows'
import { MenuSheet } from '../ui/sheet'
import { Text } from '../ui/text'

const FONT_SIZE_STEP = 2
const { readerFontSize, readerLineSpacing, readerTypeface, theme } =
  settingsSchema.shape

export type AppearanceProps = {
  settings: Settings
  onChange: (patch: Partial<Settings>) => void
}

function TextSizeRow({ settings, onChange }: AppearanceProps): ReactElement {
  const { t } = useTranslation()

  function getStepProps(step: number): {
    isDisabled: boolean
    onPress: () => void
  } {
    const fontSize = settings.readerFontSize + step
    return {
      isDisabled: !readerFontSize.unwrap().safeParse(fontSize).success,
      onPress: () => onChange({ readerFontSize: fontSize }),
    }
  }

  return (
    <Row label={t('readerView.textSize')}>
      <View className='flex-row items-center rounded-field bg-fill'>
        <IconButton
          icon='remove'
          size={20}
          label={t('readerView.smaller')}
          {...getStepProps(-FONT_SIZE_STEP)}
        />
        <Text
          aria-live='polite'
          font='semibold'
          className='min-w-8 text-center'>
          {settings.readerFontSize}
        </Text>
        <IconButton
          icon='add'
          size={20}
          label={t('readerView.larger')}
          {...getStepProps(FONT_SIZE_STEP)}
        />
      </View>
    </Row>
  )
}

/** Styles stories, pasted text and reader view. */
export function AppearanceSheet({
  settings,
  onChange,
  onClose,
}: AppearanceProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  return (
    <MenuSheet title={t('readerView.appearance')} onClose={onClose}>
      <TextSizeRow settings={settings} onChange={onChange} />
      <SegmentedRow
        label={t('readerView.lineSpacing.label')}
        options={readerLineSpacing.unwrap().options.map((value) => ({
          value,
          label: t(`readerView.lineSpacing.${value}`),
        }))}
        value={settings.readerLineSpacing}
        onChange={(value) => onChange({ readerLineSpacing: value })}
      />
      <SegmentedRow
        label={t('readerView.typeface.label')}
        options={readerTypeface.unwrap().options.map((value) => ({
          value,
          label: t(`readerView.typeface.${value}`),
        }))}
        value={settings.readerTypeface}
        onChange={(value) => onChange({ readerTypeface: value })}
      />
      <SegmentedRow
        label={t('readerView.theme.label')}
        options={theme.unwrap().options.map((value) => ({
          value,
          label: t(`readerView.theme.${value}`),
        }))}
        value={settings.theme}
        onChange={(value) => onChange({ theme: value })}
      />
    </MenuSheet>
  )
}
