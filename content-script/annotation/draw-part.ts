import type { WordAnnotation } from '@/core/protocol/host-messages'

import {
  createDisplayNode,
  type DisplayPart,
  getRangeLength,
  getSpanText,
  shiftRange,
  type TextSpan,
} from '../dom/source-text'
import { CHARACTER_TAG, WORD_TAG } from '../dom/tag-names'
import type { PartContext } from './annotation-queue'
import { clipWord } from './clip-word'

function createCharacters(
  source: TextSpan,
  displayText: string,
  colors: string[],
): Element[] {
  const mapsByCharacter = displayText.length === getRangeLength(source)
  let endOffset = source.startOffset
  return [...displayText].map((character, index) => {
    const startOffset = endOffset
    endOffset += character.length
    const characterSource = mapsByCharacter
      ? { node: source.node, startOffset, endOffset }
      : source
    const element = source.node.ownerDocument.createElement(CHARACTER_TAG)
    element.setAttribute('data-color', colors[index])
    element.append(createDisplayNode(characterSource, character))
    return element
  })
}

function createWord(source: TextSpan, word: WordAnnotation): Element {
  const { displayText = getSpanText(source), colors = [], underline } = word
  const element = source.node.ownerDocument.createElement(WORD_TAG)
  if (underline) element.setAttribute('data-underline', underline)
  if (colors.length === 1) element.setAttribute('data-color', colors[0])
  if (colors.length > 1) {
    element.append(...createCharacters(source, displayText, colors))
  } else {
    element.append(createDisplayNode(source, displayText))
  }
  return element
}

/** CSS draws the reading from the attribute, so copied text has none. */
function createRuby(base: Element, reading: string): Element {
  const ruby = base.ownerDocument.createElement('ruby')
  const rubyText = base.ownerDocument.createElement('rt')
  rubyText.setAttribute('data-reading', reading)
  ruby.append(base, rubyText)
  return ruby
}

/** Replaces the content of `part`. The ranges of `words` index `context.text`. */
export function drawPart(
  { span, element }: DisplayPart,
  { text, range, style }: PartContext,
  words: WordAnnotation[],
): void {
  const { node } = span
  const content = node.ownerDocument.createDocumentFragment()
  let drawnOffset = span.startOffset

  function appendPlainText(endOffset: number): void {
    if (endOffset <= drawnOffset) return
    content.append(
      createDisplayNode({ node, startOffset: drawnOffset, endOffset }),
    )
  }

  for (const wholeWord of words) {
    const word = clipWord(wholeWord, text, range)
    if (!word) continue
    const nodeRange = shiftRange(word, span.startOffset - range.startOffset)
    const base = createWord({ node, ...nodeRange }, word)
    const reading = style.allowsRuby && word.ruby
    appendPlainText(nodeRange.startOffset)
    content.append(reading ? createRuby(base, reading) : base)
    drawnOffset = nodeRange.endOffset
  }
  appendPlainText(span.endOffset)

  element.setAttribute('data-scheme', style.colorScheme)
  element.toggleAttribute('data-vertical', style.isVertical)
  element.toggleAttribute('data-ruby', content.querySelector('ruby') !== null)
  element.replaceChildren(content)
}
