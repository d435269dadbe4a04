import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Dialog } from '../ui/dialog'
import { IconTile } from '../ui/icon'
import { IconButton } from '../ui/icon-button'
import { MenuSheet } from '../ui/menu-sheet'
import { ActionRow } from '../ui/rows'

const CHOICES = [
  { kind: 'history', icon: 'time-outline' },
  { kind: 'siteData', icon: 'globe-outline' },
] as const

type DataKind = (typeof CHOICES)[number]['kind']

/** A header button that asks what to clear, and then for confirmation. */
export function ClearDataButton({
  onClear,
}: {
  onClear: (kind: DataKind) => void
}): ReactElement {
  const { t } = useTranslation()
  const [step, setStep] = useState<'menu' | DataKind | null>(null)

  return (
    <>
      <IconButton
        icon='trash-outline'
        label={t('history.clear.menu')}
        size={22}
        color='accent'
        onPress={() => setStep('menu')}
      />
      {step === 'menu' && (
        <MenuSheet
          title={t('history.clear.menu')}
          onClose={() => setStep(null)}>
          {CHOICES.map(({ kind, icon }) => (
            <ActionRow
              key={kind}
              label={t(`history.clear.${kind}.label`)}
              description={t(`history.clear.${kind}.description`)}
              leading={<IconTile name={icon} />}
              onPress={() => setStep(kind)}
            />
          ))}
        </MenuSheet>
      )}
      {step !== null && step !== 'menu' && (
        <Dialog
          title={t(`history.clear.${step}.title`)}
          message={t(`history.clear.${step}.message`)}
          action={{
            variant: 'danger',
            label: t('history.clear.action'),
            onPress() {
              setStep(null)
              onClear(step)
            },
          }}
          onCancel={() => setStep(null)}
        />
      )}
    </>
  )
}
