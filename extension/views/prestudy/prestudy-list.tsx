import type { TargetedEvent, VNode } from 'preact'
import { useState } from 'preact/hooks'

import type { PrestudyWord } from '@/core/reader/build-prestudy'
import type { PrestudySession } from '@/core/reader/prestudy-session'

import { Button } from '../ui/button'
import { Icon } from '../ui/icon'
import { bookmark, bookmarkOutline } from '../ui/icons'
import { WordRow } from '../ui/word'
import { useViewState } from '../view-context'

/** A novel has thousands of words, so rows are added as the list scrolls. */
const ROW_BATCH_SIZE = 50

type Props = { words: PrestudyWord[]; prestudy: PrestudySession }

export function PrestudyList({ words, prestudy }: Props): VNode {
  const { t } = useViewState()
  const [rowCount, setRowCount] = useState(ROW_BATCH_SIZE)

  function handleScroll({ currentTarget }: TargetedEvent<HTMLElement>): void {
    const { scrollTop, clientHeight, scrollHeight } = currentTarget
    const isNearEnd = scrollTop + 2 * clientHeight >= scrollHeight
    if (isNearEnd)
      setRowCount(Math.min(words.length, rowCount + ROW_BATCH_SIZE))
  }

  return (
    <ul className='prestudy-list scroll' onScroll={handleScroll}>
      {words.slice(0, rowCount).map((word) => (
        <li key={word.entryId}>
          <WordRow word={word} onPress={() => prestudy.revealWord(word)} />
          <span className='occurrence-count text-label muted'>
            {t('prestudy.occurrenceCount', { value: word.occurrenceCount })}
          </span>
          <Button
            role='checkbox'
            aria-label={t('prestudy.saveWord', { headword: word.headword })}
            aria-checked={word.isSaved}
            className='icon-button accent'
            onPress={() => prestudy.toggleSaved(word)}>
            <Icon icon={word.isSaved ? bookmark : bookmarkOutline} />
          </Button>
        </li>
      ))}
    </ul>
  )
}
