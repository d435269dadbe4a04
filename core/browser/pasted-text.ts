import { alignToCodePoint, splitAtPunctuation } from '../text/sentences'

/** In characters, as `countCharacters` counts them. */
export const MAX_TEXT_LENGTH = 500_000

const MAX_TITLE_LENGTH = 40
/** A browser lays a paragraph out as a whole after each change to it. */
const MAX_PARAGRAPH_LENGTH = 2_000
/** Past this count, consecutive lines share a paragraph. */
const MAX_LINE_COUNT = 20_000

const LINE_END_PATTERN = /[\n\v\f\r\u0085\u2028\u2029]/
const DOUBLE_UNIT_PATTERN = /\r\n|[\ud800-\udbff][\udc00-\udfff]/g

/** A surrogate pair counts as one character, and so does a CRLF line end. */
export function countCharacters(text: string): number {
  return text.length - (text.match(DOUBLE_UNIT_PATTERN)?.length ?? 0)
}

/** The beginning of the first line that is not blank. */
export function getTextTitle(text: string): string {
  const [line] = text.trimStart().split(LINE_END_PATTERN, 1)
  return line.slice(0, alignToCodePoint(line, MAX_TITLE_LENGTH)).trimEnd()
}

export function splitIntoGroups(
  texts: string[],
  groupSize: number,
): string[][] {
  const groups: string[][] = []
  for (let index = 0; index < texts.length; index += groupSize) {
    groups.push(texts.slice(index, index + groupSize))
  }
  return groups
}

function splitLongParagraph(paragraph: string): string[] {
  return splitAtPunctuation(paragraph, MAX_PARAGRAPH_LENGTH).map(
    ({ startOffset, endOffset }) => paragraph.slice(startOffset, endOffset),
  )
}

export function splitParagraphs(text: string): string[] {
  const lines = text.split(LINE_END_PATTERN).filter((line) => line.trim())
  const groupSize = Math.ceil(lines.length / MAX_LINE_COUNT)
  return splitIntoGroups(lines, groupSize).flatMap((group) =>
    splitLongParagraph(group.join('\n')),
  )
}
