import type { VNode } from 'preact'

import type { SplitContent } from '@/core/reader/popup-model'
import type { PopupState } from '@/core/reader/popup-state'

import type { Reader } from '../reader'
import { WordRow } from '../ui/word'
import { useViewState } from '../view-context'
import { MatchRow } from './match-row'
import { Headword } from './popup-header'

type Props = { content: SplitContent; state: PopupState; reader: Reader }

export function SplitView({ content, state, reader }: Props): VNode {
  const { popup } = reader
  const { t } = useViewState()
  const missingEntry = {
    syllables: [],
    gloss: t('popup.noCharacterEntry'),
    hskLevel: null,
  }
  return (
    <>
      <div>
        <Headword text={content.text} speak={reader.speak} />
        <p className='text-secondary muted'>{t('popup.noEntry')}</p>
      </div>
      <MatchRow state={state} reader={reader} />
      <div className='split-rows'>
        {content.characters.map(({ match, summary }) => (
          <WordRow
            key={match.startOffset}
            word={summary ?? { ...missingEntry, headword: match.text }}
            disabled={!summary}
            onPress={() => popup.selectMatch(match)}
          />
        ))}
      </div>
    </>
  )
}
