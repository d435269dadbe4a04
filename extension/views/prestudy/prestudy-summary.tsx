import type { VNode } from 'preact'

import type { PrestudyModel } from '@/core/reader/build-prestudy'
import {
  getKnownRatio,
  listLevelSegments,
} from '@/core/reader/prestudy-summary'
import { formatHskLevel } from '@/core/settings/hsk-levels'

import { useViewState } from '../view-context'

type Props = { model: PrestudyModel; isTruncated: boolean }

export function PrestudySummary({ model, isTruncated }: Props): VNode {
  const { t } = useViewState()
  const level = formatHskLevel(model.targetLevel)
  return (
    <div className='prestudy-summary'>
      <p className='text-secondary'>
        <strong>
          {t('prestudy.knownShare', { ratio: getKnownRatio(model) })}
        </strong>
        <span className='muted'>
          {' · '}
          {t('prestudy.wordCount', { count: model.words.length, level })}
        </span>
      </p>
      <div className='level-bar'>
        {listLevelSegments(model).map((segment) => (
          <span
            key={segment.level}
            style={{
              flexGrow: segment.tokenCount,
              background: `var(--level-${segment.level})`,
            }}
          />
        ))}
      </div>
      {isTruncated && (
        <p className='text-label muted'>{t('prestudy.truncated')}</p>
      )}
    </div>
  )
}
