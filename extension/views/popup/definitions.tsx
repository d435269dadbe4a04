import type { VNode } from 'preact'

import type { WordContent } from '@/core/reader/popup-model'
import {
  isEnglishVisible,
  type TranslationState,
} from '@/core/reader/popup-state'

import { useViewState } from '../view-context'

const TRANSLATION_NOTES = {
  loading: 'popup.translating',
  unavailable: 'popup.translationUnavailable',
} as const

type Props = { content: WordContent; translation: TranslationState }

export function Definitions({ content, translation }: Props): VNode {
  const { t } = useViewState()
  const { defs } = content.word
  const lang = content.translationTarget?.lang

  return (
    <div className='definitions'>
      {isEnglishVisible(content, translation) && (
        <ol lang='en'>
          {defs.map((definition, index) => (
            <li key={index} className='definition'>
              {defs.length > 1 && (
                <span className='text-label muted'>{index + 1}</span>
              )}
              {definition}
            </li>
          ))}
        </ol>
      )}
      {lang && (
        <div className='definition'>
          <span className='text-caption semibold muted'>
            {lang.toUpperCase()}
          </span>
          {translation.status === 'ready' ? (
            <p lang={lang} dir='auto' className='grow'>
              {translation.text}
            </p>
          ) : (
            <p className='muted'>{t(TRANSLATION_NOTES[translation.status])}</p>
          )}
        </div>
      )}
    </div>
  )
}
