import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ChineseScript } from '@/core/settings/settings-schema'

import { OptionSheet, type PickerProps } from '../ui/option-sheet'

/** The same three words, as each script writes them. */
const SCRIPT_SAMPLES: { value: ChineseScript; description: string }[] = [
  { value: 'simp', description: '学习 · 卫生 · 软件' },
  { value: 'trad', description: '學習 · 衛生 · 軟件' },
  { value: 'tradHK', description: '學習 · 衞生 · 軟件' },
  { value: 'tradTW', description: '學習 · 衛生 · 軟體' },
]

export function ScriptPickerSheet(
  props: PickerProps<ChineseScript>,
): ReactElement {
  const { t } = useTranslation()
  const options = SCRIPT_SAMPLES.map((sample) => ({
    ...sample,
    label: t(`scripts.${sample.value}`),
  }))
  return <OptionSheet title={t('scripts.title')} options={options} {...props} />
}
