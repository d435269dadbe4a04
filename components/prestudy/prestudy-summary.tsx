import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { PrestudyModel } from '@/core/reader/build-prestudy'
import {
  getKnownRatio,
  listLevelSegments,
} from '@/core/reader/prestudy-summary'
import { formatHskLevel } from '@/core/settings/hsk-levels'

import { Text } from '../ui/text'
import { usePalette } from '../ui/theme'

type Props = { model: PrestudyModel; isTruncated: boolean }

export function PrestudySummary({ model, isTruncated }: Props): ReactElement {
  const { t } = useTranslation()
  const { levels } = usePalette()

  return (
    <View className='gap-2.5 px-5 pb-2 pt-1'>
      <Text size='secondary' color='muted'>
        <Text size='secondary' font='semibold'>
          {t('prestudy.knownShare', { ratio: getKnownRatio(model) })}
        </Text>
        {' · '}
        {t('prestudy.wordCount', {
          count: model.words.length,
          level: formatHskLevel(model.targetLevel),
        })}
      </Text>
      <View
        aria-hidden
        className='h-2 flex-row gap-0.5 overflow-hidden rounded-full'>
        {listLevelSegments(model).map(({ level, tokenCount }) => (
          <View
            key={level}
            style={{ flexGrow: tokenCount, backgroundColor: levels[level] }}
          />
        ))}
      </View>
      {isTruncated && (
        <Text size='label' color='muted'>
          {t('prestudy.truncated')}
        </Text>
      )}
    </View>
  )
}
