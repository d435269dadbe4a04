import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ExportCard, ExportField } from '@/core/saved-words/anki-export'
import type { Settings } from '@/core/settings/settings-schema'

import { Divider, Section } from '../ui/section'
import { Text } from '../ui/text'

const FIELD_TEXT_PROPS: Record<ExportField, ComponentProps<typeof Text>> = {
  pinyin: { size: 'header', font: 'semibold' },
  definition: {},
  translation: { color: 'muted' },
  examples: { size: 'secondary', font: 'hanzi', color: 'muted' },
  contextSentence: { size: 'secondary', font: 'hanzi' },
}

type Props = {
  /** Null when there is no word to export. */
  card: ExportCard | null
  settings: Pick<Settings, 'exportFields' | 'exportLayout'>
}

export function CardPreview({ card, settings }: Props): ReactElement {
  const { t } = useTranslation()
  if (!card) {
    return (
      <Section title={t('export.preview')}>
        <Text color='muted' className='p-6 text-center'>
          {t('export.noWords')}
        </Text>
      </Section>
    )
  }

  const { exportFields, exportLayout } = settings
  const values = {
    ...card,
    translation: card.translation || t('export.pendingTranslation'),
  }
  return (
    <Section
      title={t('export.preview')}
      footnote={t(`export.layouts.${exportLayout}.footnote`)}>
      <View className='gap-2 px-5 pb-4 pt-2'>
        <Text size='headword' font='hanzi' className='text-center'>
          {card.headword}
        </Text>
        <Divider />
        <View className='gap-1'>
          {exportFields
            .filter((field) => values[field])
            .map((field) => (
              <Text
                key={field}
                numberOfLines={3}
                className='text-center'
                {...FIELD_TEXT_PROPS[field]}>
                {values[field]}
              </Text>
            ))}
          {exportFields.length === 0 && (
            <Text color='muted' className='text-center'>
              {t('export.noFields')}
            </Text>
          )}
        </View>
      </View>
    </Section>
  )
}
