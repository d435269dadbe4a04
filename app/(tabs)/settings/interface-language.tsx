import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { LanguagePicker } from '@/components/settings/language-picker'
import { useLanguageSetting } from '@/hooks/settings/use-language-setting'
import { leaveScreen } from '@/utils/navigation.helpers'

export default function InterfaceLanguageScreen(): ReactElement {
  const { t } = useTranslation()
  const setting = useLanguageSetting('uiLang')
  return (
    <LanguagePicker
      title={t('settings.appearance.language')}
      onBack={leaveScreen}
      {...setting}
    />
  )
}
