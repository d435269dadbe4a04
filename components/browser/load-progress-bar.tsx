import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { LoadProgress } from '@/core/browser/load-state'
import type { Observable } from '@/core/observable'
import { useObservable } from '@/utils/use-observable'

import { ProgressBar } from '../ui/progress'

/** The bar never looks empty while a request awaits its first byte. */
const MIN_VISIBLE_PROGRESS = 0.08

type Props = { entryId: number; loadProgress: Observable<LoadProgress> }

export function LoadProgressBar({
  entryId,
  loadProgress,
}: Props): ReactElement {
  const { t } = useTranslation()
  const ratio = useObservable(loadProgress, (ratios) => ratios[entryId] ?? 0)
  return (
    <ProgressBar
      label={t('browser.progress')}
      ratio={Math.max(ratio, MIN_VISIBLE_PROGRESS)}
      className='absolute inset-x-0 -bottom-px h-0.5 rounded-none'
    />
  )
}
