import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { RADII, SIZES } from '@/constants/design-tokens'
import type { UpdateState } from '@/core/dictionary-update/dictionary-updater'

import { Button } from '../ui/button'
import { ProgressBar } from '../ui/progress'
import { Row } from '../ui/rows'
import { Section } from '../ui/section'
import { StatusMessage } from '../ui/status-message'
import { Text } from '../ui/text'

const BYTES_PER_MEGABYTE = 1_000_000

const BUTTON_STYLE = {
  minHeight: SIZES.touchTarget,
  maxWidth: '55%',
  paddingHorizontal: 16,
  borderRadius: RADII.field,
} as const

/** A version that is a date and a serial number reads as 2027.01.09.01. */
function formatVersion(version: number): string {
  return String(version).replace(/^(\d{4})(\d\d)(\d\d)(\d\d)$/, '$1.$2.$3.$4')
}

function UpdateStatus({ state }: { state: UpdateState }): ReactElement | null {
  const { t } = useTranslation()
  switch (state.status) {
    case 'idle':
      return null
    case 'checking':
    case 'installing':
      return (
        <StatusMessage
          kind='loading'
          message={t(`dictionaryUpdate.${state.status}`)}
        />
      )
    case 'upToDate':
    case 'updated':
      return (
        <StatusMessage
          kind='success'
          message={t(`dictionaryUpdate.${state.status}`)}
        />
      )
    case 'failed':
      return (
        <StatusMessage
          kind='error'
          message={t('dictionaryUpdate.failed')}
          detail={t(`dictionaryUpdate.errors.${state.error}`)}
        />
      )
    case 'downloading':
      return (
        <View className='gap-2 pt-1'>
          <ProgressBar
            label={t('dictionaryUpdate.downloading')}
            ratio={state.receivedByteCount / state.sizeBytes}
          />
          <Text size='label' color='muted'>
            {t('dictionaryUpdate.progress', {
              received: state.receivedByteCount / BYTES_PER_MEGABYTE,
              total: state.sizeBytes / BYTES_PER_MEGABYTE,
            })}
          </Text>
        </View>
      )
  }
}

type Props = {
  version: number
  state: UpdateState
  onUpdate: () => void
  onCancel: () => void
}

export function DictionarySection({
  version,
  state,
  onUpdate,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation()
  const { status } = state

  return (
    <Section title={t('dictionaryUpdate.title')}>
      <Row
        label={t('dictionaryUpdate.name')}
        description={t('dictionaryUpdate.version', {
          version: formatVersion(version),
        })}>
        {status === 'downloading' ? (
          <Button
            variant='neutral'
            label={t('common.cancel')}
            onPress={onCancel}
            style={BUTTON_STYLE}
          />
        ) : (
          <Button
            variant='tinted'
            label={t('dictionaryUpdate.update')}
            isDisabled={status === 'checking' || status === 'installing'}
            onPress={onUpdate}
            style={BUTTON_STYLE}
          />
        )}
      </Row>
      {status !== 'idle' && (
        <View className='px-4 py-3.5'>
          <UpdateStatus state={state} />
        </View>
      )}
    </Section>
  )
}
