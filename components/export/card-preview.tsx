import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ExportCard, ExportField } from '@/core/saved-words/anki-export'

import { Divider } from '../ui/section'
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
  fields: ExportField[]
}

export function CardPreview({ card, fields }: Props): ReactElement {
  const { t } = useTranslation()
  if (!card) {
    return (
      <Text color='muted' className='p-6 text-center'>
        {t('export.noWords')}
      </Text>
    )
  }

  const values = {
    ...card,
    translation: card.translation || t('export.pendingTranslation'),
  }
  return (
    <View className='gap-2 px-5 pb-4 pt-2'>
      <Text size='headword' font='hanzi' className='text-center'>
        {card.headword}
      </Text>
      <Divider />
      <View className='gap-1'>
        {fields
          .filter((field) => values[field])
          .map((field) => (
            <Text
              key={field}
              numberOfLines={2}
              className='text-center'
              {...FIELD_TEXT_PROPS[field]}>
              {values[field]}
            </Text>
          ))}
        {fields.length === 0 && (
          <Text color='muted' className='text-center'>
            {t('export.noFields')}
          </Text>
        )}
      </View>
    </View>
  )
}
