import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { WordList } from '@/core/saved-words/word-list'

import { Button } from '../ui/button'
import { IconTile } from '../ui/icon'
import { Row } from '../ui/rows'
import { Card } from '../ui/section'
import { Text } from '../ui/text'

const COUNTED_SECTIONS = ['words', 'folders', 'knownWords'] as const

type Props = { wordList: WordList; isLoading: boolean; onSave: () => void }

export function BackupCard({
  wordList,
  isLoading,
  onSave,
}: Props): ReactElement {
  const { t } = useTranslation()
  return (
    <Card>
      <View className='gap-3 p-4'>
        <View className='flex-row items-center gap-3'>
          <IconTile name='shield-checkmark' />
          <Text role='heading' size='header' font='semibold' className='flex-1'>
            {t('backup.create.title')}
          </Text>
        </View>
        <Text size='secondary' color='muted'>
          {t('backup.create.message')}
        </Text>
      </View>
      {COUNTED_SECTIONS.map((name) => (
        <Row key={name} label={t(`backup.sections.${name}`)}>
          <Text color='muted'>
            {t('words.number', { value: wordList[name].length })}
          </Text>
        </Row>
      ))}
      <View className='p-4'>
        <Button
          icon='share-outline'
          label={t('backup.create.action')}
          isLoading={isLoading}
          onPress={onSave}
        />
      </View>
    </Card>
  )
}
