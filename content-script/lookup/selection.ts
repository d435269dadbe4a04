import { MAX_SELECTED_HAN_COUNT } from '@/core/protocol/limits'
import { containsHan } from '@/core/text/han'

import { isElement, isText } from '../dom/nodes'
import { type TextSpan, toSourceSpan } from '../dom/source-text'
import { WRAPPER_TAG } from '../dom/tag-names'
import { getFlowType } from '../dom/text-flow'
import { getCharacterRange } from '../dom/text-geometry'

/** A longer selection is for copying, and is not worth walking. */
const MAX_SELECTION_LENGTH = 200

function findHanInText(node: Text, range: Range): TextSpan[] {
  const characters: TextSpan[] = []
  const endOffset = node === range.endContainer ? range.endOffset : node.length
  let offset = node === range.startContainer ? range.startOffset : 0
  while (offset < endOffset) {
    const character = getCharacterRange(node.data, offset)
    if (containsHan(node.data.slice(offset, character.endOffset))) {
      characters.push(toSourceSpan({ node, ...character }))
    }
    offset = character.endOffset
  }
  return characters
}

function findHanInNode(node: Node, range: Range): TextSpan[] {
  if (!range.intersectsNode(node)) return []
  if (isText(node)) {
    const isEditable = node.parentElement?.isContentEditable
    return isEditable ? [] : findHanInText(node, range)
  }
  const isDisplayed =
    !isElement(node) ||
    node.localName === WRAPPER_TAG ||
    getFlowType(node) !== 'skipped'
  if (!isDisplayed) return []
  return [...node.childNodes].flatMap((child) => findHanInNode(child, range))
}

/** The source of each Han character in `range`; none if there are too many. */
export function findSelectedCharacters(range: Range): TextSpan[] {
  if (range.toString().length > MAX_SELECTION_LENGTH) return []
  const characters = findHanInNode(range.commonAncestorContainer, range)
  return characters.length <= MAX_SELECTED_HAN_COUNT ? characters : []
}
