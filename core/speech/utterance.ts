import type { SpeechToken } from '../api/api-client'
import type { TextRange } from '../protocol/host-messages'
import type { WordRange } from '../reader/word-ranges'
import { findAlphanumericWords } from './text-cuts'

/** Players and engines round a duration differently. */
const DURATION_TOLERANCE_MS = 250

/** What the engine is asked to say for one chunk. */
export type Utterance = {
  text: string
  /** `range` indexes the chunk's original text, and `offset` indexes `text`. */
  words: { range: TextRange; offset: number }[]
}

export type TimedWord = { range: TextRange; startMs: number }

function addAlphanumericWords(text: string, words: WordRange[]): WordRange[] {
  const otherWords = findAlphanumericWords(text).filter((range) =>
    words.every(
      (word) =>
        word.endOffset <= range.startOffset ||
        word.startOffset >= range.endOffset,
    ),
  )
  return [...words, ...otherWords].sort(
    (first, second) => first.startOffset - second.startOffset,
  )
}

/** Says each word as the page displays it, so the voice matches the ruby. */
export function buildUtterance(
  chunkText: string,
  chineseWords: WordRange[],
): Utterance {
  const words: Utterance['words'] = []
  let text = ''
  let copiedLength = 0
  for (const word of addAlphanumericWords(chunkText, chineseWords)) {
    const { startOffset, endOffset, displayText } = word
    text += chunkText.slice(copiedLength, startOffset)
    words.push({ range: { startOffset, endOffset }, offset: text.length })
    text += displayText ?? chunkText.slice(startOffset, endOffset)
    copiedLength = endOffset
  }
  return { text: text + chunkText.slice(copiedLength), words }
}

function areTokensConsistent(
  tokens: SpeechToken[],
  text: string,
  durationMs: number,
): boolean {
  const times = tokens.flatMap(({ start, end }) => [start, end])
  const endMs = times.at(-1) ?? 0
  return (
    tokens.map((token) => token.text).join('') === text &&
    times.every((time, index) => time >= (times[index - 1] ?? 0)) &&
    endMs > 0 &&
    endMs <= durationMs + DURATION_TOLERANCE_MS
  )
}

/** The start time of each code unit. A token's characters share its time. */
function listStartTimes({ text, start, end }: SpeechToken): number[] {
  const characters = Array.from(text)
  return characters.flatMap((character, index) =>
    new Array<number>(character.length).fill(
      start + ((end - start) * index) / characters.length,
    ),
  )
}

/** Without usable `tokens`, the duration is divided by character count. */
export function timeWords(
  { text, words }: Utterance,
  tokens: SpeechToken[],
  durationMs: number,
): TimedWord[] {
  const usableTokens = areTokensConsistent(tokens, text, durationMs)
    ? tokens
    : [{ text, start: 0, end: durationMs }]
  const startTimes = usableTokens.flatMap(listStartTimes)
  return words.map(({ range, offset }) => ({
    range,
    startMs: startTimes[offset] ?? durationMs,
  }))
}
