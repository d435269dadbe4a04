import type { TextRange } from '@/core/protocol/host-messages'

import {
  getSpanText,
  intersectRanges,
  shiftRange,
  type TextSpan,
} from './source-text'
import { preservesLineBreaks } from './text-style'

/** Text joined from several nodes, with the position of each span in it. */
export type TextMap = {
  text: string
  entries: { span: TextSpan; textOffset: number }[]
}

export function createTextMap(): TextMap {
  return { text: '', entries: [] }
}

/** Reads a line break that renders as a space as one, keeping all offsets. */
function readRenderedText(span: TextSpan): string {
  const text = getSpanText(span)
  return text.includes('\n') && !preservesLineBreaks(span.node)
    ? text.replaceAll('\n', ' ')
    : text
}

/** Merges consecutive spans of a node, so that a word in it is one span. */
export function appendSpan(textMap: TextMap, span: TextSpan): void {
  const lastEntry = textMap.entries.at(-1)
  const continuesLastEntry =
    lastEntry?.span.node === span.node &&
    lastEntry.span.endOffset === span.startOffset
  if (continuesLastEntry) {
    lastEntry.span = { ...lastEntry.span, endOffset: span.endOffset }
  } else {
    textMap.entries.push({ span, textOffset: textMap.text.length })
  }
  textMap.text += readRenderedText(span)
}

/** The source spans that hold `range` of the joined text. */
export function findSpans(textMap: TextMap, range: TextRange): TextSpan[] {
  return textMap.entries.flatMap(({ span, textOffset }) => {
    const nodeRange = shiftRange(range, span.startOffset - textOffset)
    const overlap = intersectRanges(span, nodeRange)
    return overlap ? { node: span.node, ...overlap } : []
  })
}

/** The offset in the joined text at which `target` starts, if it is inside. */
export function findTextOffset(
  textMap: TextMap,
  target: TextSpan,
): number | null {
  const entry = textMap.entries.find(
    ({ span }) =>
      span.node === target.node &&
      span.startOffset <= target.startOffset &&
      target.startOffset < span.endOffset,
  )
  if (!entry) return null
  return entry.textOffset + target.startOffset - entry.span.startOffset
}

export function sliceTextMap(textMap: TextMap, range: TextRange): TextMap {
  const slice = createTextMap()
  findSpans(textMap, range).forEach((span) => appendSpan(slice, span))
  return slice
}
