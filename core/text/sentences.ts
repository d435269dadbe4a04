import type { TextRange } from '../protocol/host-messages'

const CLOSING_MARKS = '”’」』）》】〉〕)\\]'

// A period ends a sentence only before a space, a closing mark or the end of
// the text, so never inside 3.14 or example.com.
const TERMINATOR = `[。｡！？!?]|\\.(?=[\\s"${CLOSING_MARKS}]|$)`
const SENTENCE_MARK_PATTERN = new RegExp(
  `(?:${TERMINATOR})+[${CLOSING_MARKS}]*|[\\r\\n]+|"`,
  'g',
)
// ASCII marks before a digit belong to a number, as in 1,000 and 8:30.
const CLAUSE_END_PATTERN = new RegExp(
  `(?:[，、；：…—]|[,;:](?!\\d))+[${CLOSING_MARKS}]*`,
  'g',
)

/** The offset after each sentence's terminator and closing marks. */
export function findSentenceEnds(text: string): number[] {
  const endOffsets: number[] = []
  // A straight quote opens or closes depending on its count in the line.
  let isInsideQuote = false
  for (const { 0: mark, index } of text.matchAll(SENTENCE_MARK_PATTERN)) {
    const isQuote = mark === '"'
    const isLineBreak = mark.trim() === ''
    const extendsSentence =
      endOffsets.at(-1) === index && (!isQuote || isInsideQuote)
    if (extendsSentence) endOffsets.pop()
    if (extendsSentence || !isQuote) endOffsets.push(index + mark.length)
    if (isQuote) isInsideQuote = !isInsideQuote
    if (isLineBreak) isInsideQuote = false
  }
  return endOffsets
}

/** The offset after each comma, semicolon, colon, dash or ellipsis. */
export function findClauseEnds(text: string): number[] {
  return Array.from(
    text.matchAll(CLAUSE_END_PATTERN),
    (match) => match.index + match[0].length,
  )
}

/** Consecutive ranges that cover `text`. A line break also ends a sentence. */
export function splitSentences(text: string): TextRange[] {
  const endOffsets = findSentenceEnds(text)
  if ((endOffsets.at(-1) ?? 0) < text.length) endOffsets.push(text.length)
  return endOffsets.map((endOffset, index) => ({
    startOffset: endOffsets[index - 1] ?? 0,
    endOffset,
  }))
}

/** Extends `range` to the boundaries of the sentences that it touches. */
export function expandToSentences(text: string, range: TextRange): TextRange {
  const endOffsets = findSentenceEnds(text)
  return {
    startOffset: endOffsets.findLast((end) => end <= range.startOffset) ?? 0,
    endOffset: endOffsets.find((end) => end >= range.endOffset) ?? text.length,
  }
}

/** Moves `offset` back by one if it is inside a surrogate pair. */
export function alignToCodePoint(text: string, offset: number): number {
  return (text.codePointAt(offset - 1) ?? 0) > 0xffff ? offset - 1 : offset
}

/**
 * Consecutive ranges of at most `maxLength` that cover `text`. Each is cut at
 * its last sentence end, or else at its last clause end, or else by length.
 */
export function* iterateSegments(
  text: string,
  maxLength: number,
): Generator<TextRange> {
  let startOffset = 0
  while (startOffset < text.length) {
    // The extra character shows whether a mark at the limit is a boundary.
    const candidate = text.slice(startOffset, startOffset + maxLength + 1)
    const endOffset = startOffset + findCutOffset(candidate, maxLength)
    yield { startOffset, endOffset }
    startOffset = endOffset
  }
}

export function splitAtPunctuation(
  text: string,
  maxLength: number,
): TextRange[] {
  return Array.from(iterateSegments(text, maxLength))
}

function findCutOffset(text: string, maxLength: number): number {
  if (text.length <= maxLength) return text.length
  const isWithinLimit = (offset: number): boolean => offset <= maxLength
  return (
    findSentenceEnds(text).findLast(isWithinLimit) ??
    findClauseEnds(text).findLast(isWithinLimit) ??
    alignToCodePoint(text, maxLength)
  )
}
