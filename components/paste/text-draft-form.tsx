import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { TextDraft } from '@/core/browser/view-models'

import { Button } from '../ui/button'
import { Dialog } from '../ui/dialog'
import { FieldError } from '../ui/field-error'
import { Text } from '../ui/text'
import { TextButton } from '../ui/text-button'
import { DraftInput } from './draft-input'

const BUTTON_STYLE = { flexGrow: 1, flexBasis: 120 }

export function TextDraftForm(props: TextDraft): ReactElement {
  const { t } = useTranslation()
  const { text, errorMessage, discardDialog } = props

  return (
    <View className='flex-1 gap-3 px-4 pb-3'>
      <View className='flex-1 overflow-hidden rounded-card border border-border bg-paper'>
        <DraftInput text={text} onChangeText={props.onChangeText} />
        <View className='min-h-touch flex-row items-center gap-3 border-t border-border px-4'>
          <Text size='label' color='muted' className='flex-1'>
            {t('paste.characterCount', { count: props.characterCount })}
          </Text>
          {text !== '' && (
            <TextButton label={t('common.clearText')} onPress={props.onClear} />
          )}
        </View>
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      <View className='flex-row flex-wrap gap-2'>
        <Button
          variant='tinted'
          icon='clipboard-outline'
          label={t('paste.fromClipboard')}
          onPress={props.onPaste}
          style={BUTTON_STYLE}
        />
        <Button
          icon='book-outline'
          label={t('paste.read')}
          isDisabled={text.trim() === ''}
          onPress={props.onRead}
          style={BUTTON_STYLE}
        />
      </View>
      {discardDialog && (
        <Dialog
          title={t('paste.discard.title')}
          message={t('paste.discard.message')}
          action={{
            variant: 'danger',
            label: t('paste.discard.action'),
            onPress: discardDialog.onConfirm,
          }}
          cancelLabel={t('paste.discard.cancel')}
          onCancel={discardDialog.onCancel}
        />
      )}
    </View>
  )
}
