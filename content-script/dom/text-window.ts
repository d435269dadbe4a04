import type { TextRange } from '@/core/protocol/host-messages'
import {
  alignToCodePoint,
  expandToSentences,
  findClauseEnds,
} from '@/core/text/sentences'

import {
  getNodeSpan,
  getRangeLength,
  getSourceText,
  shiftRange,
  type TextSpan,
} from './source-text'
import { type Direction, walkInlineText } from './text-flow'
import {
  appendSpan,
  createTextMap,
  sliceTextMap,
  type TextMap,
} from './text-map'

/** The most text that is read on each side of a span. */
const MAX_CONTEXT_LENGTH = 200

/** The sentences around a span, which is at `range` of their text. */
export type TextWindow = TextMap & { range: TextRange }

/** Yields the text on one side of `span`, nearest first. */
function* walkContext(
  span: TextSpan,
  direction: Direction,
): Generator<TextSpan> {
  yield direction === 'next'
    ? { ...getNodeSpan(span.node), startOffset: span.endOffset }
    : { ...getNodeSpan(span.node), endOffset: span.startOffset }
  for (const node of walkInlineText(span.node, direction)) {
    yield getNodeSpan(node)
  }
}

function truncateSpan(
  span: TextSpan,
  length: number,
  direction: Direction,
): TextSpan {
  const text = getSourceText(span.node)
  return direction === 'next'
    ? { ...span, endOffset: alignToCodePoint(text, span.startOffset + length) }
    : { ...span, startOffset: alignToCodePoint(text, span.endOffset - length) }
}

function readContext(span: TextSpan, direction: Direction): TextSpan[] {
  const spans: TextSpan[] = []
  let remainingLength = MAX_CONTEXT_LENGTH
  for (const neighbor of walkContext(span, direction)) {
    if (getRangeLength(neighbor) >= remainingLength) {
      spans.push(truncateSpan(neighbor, remainingLength, direction))
      break
    }
    spans.push(neighbor)
    remainingLength -= getRangeLength(neighbor)
  }
  return direction === 'next' ? spans : spans.reverse()
}

/**
 * Reads the sentences around `span`, across inline elements. Segmentation
 * depends on where its text starts, so lookup and annotation both use this
 * window, which starts at punctuation, and get the same tokens.
 */
export function readTextWindow(span: TextSpan): TextWindow {
  const context = createTextMap()
  readContext(span, 'previous').forEach((item) => appendSpan(context, item))
  const range = shiftRange(span, context.text.length - span.startOffset)
  appendSpan(context, span)
  readContext(span, 'next').forEach((item) => appendSpan(context, item))

  const bounds = expandToSentences(context.text, range)
  const startsInsideSentence =
    range.startOffset - bounds.startOffset >= MAX_CONTEXT_LENGTH
  if (startsInsideSentence) {
    const precedingText = context.text.slice(0, range.startOffset)
    bounds.startOffset = findClauseEnds(precedingText)[0] ?? 0
  }
  return {
    ...sliceTextMap(context, bounds),
    range: shiftRange(range, -bounds.startOffset),
  }
}
