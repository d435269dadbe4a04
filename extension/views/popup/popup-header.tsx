import type { VNode } from 'preact'

import type { WordContent } from '@/core/reader/popup-model'

import type { SpeechSessions } from '../reader'
import { Hanzi, HskBadge, TonePinyin } from '../ui/word'
import { useViewState } from '../view-context'
import { SpeechActions } from './speech-actions'

type HeadwordProps = {
  text: string
  otherForms?: string[]
  speech: SpeechSessions
}

export function Headword({ text, otherForms, speech }: HeadwordProps): VNode {
  return (
    <div className='headword-row'>
      <div className='grow baseline-row'>
        <h2 aria-live='polite' className='text-headword'>
          <Hanzi>{text}</Hanzi>
        </h2>
        <Hanzi className='text-pinyin muted'>{otherForms?.join(' · ')}</Hanzi>
      </div>
      <SpeechActions text={text} speech={speech} />
    </div>
  )
}

type Props = { content: WordContent; speech: SpeechSessions }

export function PopupHeader({ content, speech }: Props): VNode {
  const { t } = useViewState()
  const { headword, otherForms, syllables, hskLevel, notes } = content
  return (
    <div>
      <Headword text={headword} otherForms={otherForms} speech={speech} />
      <div className='reading-row'>
        <TonePinyin className='text-pinyin semibold' syllables={syllables} />
        <HskBadge level={hskLevel} />
      </div>
      {notes.map(({ kind, value }) => (
        <p key={kind} className='word-note text-secondary muted'>
          {t(`popup.notes.${kind}`, { value })}
        </p>
      ))}
    </div>
  )
}
