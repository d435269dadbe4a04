import type { VNode } from 'preact'

import type { WordContent } from '@/core/reader/popup-model'
import type { SpeakSession } from '@/core/speech/speak-session'

import { Hanzi, HskBadge, TonePinyin } from '../ui/word'
import { useViewState } from '../view-context'
import { SpeakButton } from './speak-button'

type HeadwordProps = {
  text: string
  otherForms?: string[]
  speak: SpeakSession
}

export function Headword({ text, otherForms, speak }: HeadwordProps): VNode {
  return (
    <div className='headword-row'>
      <div className='grow baseline-row'>
        <h2 aria-live='polite' className='text-headword'>
          <Hanzi>{text}</Hanzi>
        </h2>
        <Hanzi className='text-pinyin muted'>{otherForms?.join(' · ')}</Hanzi>
      </div>
      <SpeakButton variant='tinted' text={text} speak={speak} />
    </div>
  )
}

type Props = { content: WordContent; speak: SpeakSession }

export function PopupHeader({ content, speak }: Props): VNode {
  const { t } = useViewState()
  const { headword, otherForms, syllables, hskLevel, notes } = content
  return (
    <div>
      <Headword text={headword} otherForms={otherForms} speak={speak} />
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
