import type { ComponentChildren, VNode } from 'preact'

import type { WordSummary } from '@/core/reader/word-summary'
import { formatHskLevel } from '@/core/settings/hsk-levels'
import type { Syllable } from '@/core/text/pinyin-format'

import { useViewState } from '../view-context'
import { Button } from './button'

type HanziProps = { className?: string; children: ComponentChildren }

/** `lang` selects the glyph forms and the screen reader's voice. */
export function Hanzi({ className = '', children }: HanziProps): VNode {
  const { script } = useViewState().settings
  return (
    <span
      lang={script === 'simp' ? 'zh-Hans' : 'zh-Hant'}
      className={`hanzi ${className}`}>
      {children}
    </span>
  )
}

export function TonePinyin(props: {
  syllables: Syllable[]
  className?: string
}): VNode {
  return (
    <span className={props.className}>
      {props.syllables.map(({ text, tone }, index) => (
        <span key={index} style={{ color: `var(--tone-${tone})` }}>
          {index === 0 ? text : ` ${text}`}
        </span>
      ))}
    </span>
  )
}

/** Renders nothing for a word with no level. */
export function HskBadge({ level }: { level: number | null }): VNode | null {
  const { t } = useViewState()
  if (level === null) return null
  return (
    <span
      className='hsk-badge text-caption'
      style={{ color: `var(--level-${level})` }}>
      {t('common.hskLevel', { level: formatHskLevel(level) })}
    </span>
  )
}

type WordRowProps = {
  word: Omit<WordSummary, 'entryId'>
  disabled?: boolean
  onPress: () => void
}

export function WordRow({ word, ...buttonProps }: WordRowProps): VNode {
  return (
    <Button className='word-row' {...buttonProps}>
      <span className='grow'>
        <span className='baseline-row'>
          <Hanzi className='text-hanzi'>{word.headword}</Hanzi>
          <TonePinyin syllables={word.syllables} />
        </span>
        <span className='truncate text-secondary muted'>{word.gloss}</span>
      </span>
      <HskBadge level={word.hskLevel} />
    </Button>
  )
}
