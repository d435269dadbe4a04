import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { type Settings, settingsSchema } from '@/core/settings/settings-schema'

import { ThemeRow } from '../settings/theme-row'
import { MenuSheet } from '../ui/menu-sheet'
import { SegmentedRow } from '../ui/rows'
import { StepperRow } from '../ui/stepper-row'

const FONT_SIZE_STEP = 2
const { readerFontSize, readerLineSpacing, readerTypeface } =
  settingsSchema.shape

export type AppearanceProps = {
  settings: Settings
  onChange: (patch: Partial<Settings>) => void
}

function TextSizeRow({ settings, onChange }: AppearanceProps): ReactElement {
  const { t } = useTranslation()

  function getFontSize(step: number): number | undefined {
    return readerFontSize.unwrap().safeParse(settings.readerFontSize + step)
      .data
  }

  return (
    <StepperRow
      label={t('readerView.textSize')}
      valueText={String(settings.readerFontSize)}
      decrement={{
        label: t('readerView.smaller'),
        value: getFontSize(-FONT_SIZE_STEP),
      }}
      increment={{
        label: t('readerView.larger'),
        value: getFontSize(FONT_SIZE_STEP),
      }}
      onChange={(fontSize) => onChange({ readerFontSize: fontSize })}
    />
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
    <MenuSheet
      hasTransparentBackdrop
      title={t('readerView.appearance')}
      onClose={onClose}>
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
      <ThemeRow
        value={settings.theme}
        onChange={(theme) => onChange({ theme })}
      />
    </MenuSheet>
  )
}
