import type { VNode } from 'preact'

import type { ExampleView, WordContent } from '@/core/reader/popup-model'
import type { PopupState } from '@/core/reader/popup-state'
import type { SpeakSession } from '@/core/speech/speak-session'

import type { Reader } from '../reader'
import { Hanzi, WordRow } from '../ui/word'
import { useViewState } from '../view-context'
import { Definitions } from './definitions'
import { MatchRow } from './match-row'
import { PopupHeader } from './popup-header'
import { SpeakButton } from './speak-button'

function Example(props: { example: ExampleView; speak: SpeakSession }): VNode {
  const { prefix, word, suffix, pinyin, translation } = props.example
  return (
    <li className='example'>
      <div className='grow'>
        <Hanzi className='text-header'>
          {prefix}
          <span className='accent'>{word}</span>
          {suffix}
        </Hanzi>
        <p className='text-label muted'>{pinyin}</p>
        <p lang='en' className='text-secondary'>
          {translation}
        </p>
      </div>
      <SpeakButton
        variant='muted'
        text={prefix + word + suffix}
        speak={props.speak}
      />
    </li>
  )
}

type Props = { content: WordContent; state: PopupState; reader: Reader }

export function WordEntry({ content, state, reader }: Props): VNode {
  const { t } = useViewState()
  const { popup, speak } = reader
  const { otherReadings, examples } = content

  return (
    <>
      <PopupHeader content={content} speak={speak} />
      <Definitions content={content} translation={state.translation} />
      <MatchRow state={state} reader={reader} />
      {otherReadings.length > 0 && (
        <div className='popup-section'>
          <h3 className='text-label muted'>{t('popup.otherReadings')}</h3>
          {otherReadings.map((word) => (
            <WordRow
              key={word.entryId}
              word={word}
              onPress={() => popup.selectReading(word.entryId)}
            />
          ))}
        </div>
      )}
      {examples.length > 0 && (
        <ul className='popup-section'>
          {examples.map((example) => (
            <Example key={example.pinyin} example={example} speak={speak} />
          ))}
        </ul>
      )}
    </>
  )
}
