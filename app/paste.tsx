import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { TextDraftForm } from '@/components/paste/text-draft-form'
import { BackHeader } from '@/components/ui/headers'
import { Screen } from '@/components/ui/screen'
import { useTextDraft } from '@/hooks/paste/use-text-draft'
import { leaveScreen } from '@/utils/navigation.helpers'

export default function PasteScreen(): ReactElement {
  const { t } = useTranslation()
  const draft = useTextDraft()
  return (
    <Screen>
      <BackHeader title={t('home.screens.paste')} onBack={leaveScreen} />
      <TextDraftForm {...draft} />
    </Screen>
  )
}
