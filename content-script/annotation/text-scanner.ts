import { containsHan } from '@/core/text/han'

import {
  getRenderedAncestors,
  hasTagName,
  isElement,
  isText,
} from '../dom/nodes'
import { getSourceText } from '../dom/source-text'
import { WRAPPER_TAG } from '../dom/tag-names'
import { type Direction, EMBEDDED_TAGS, SKIPPED_TAGS } from '../dom/text-flow'
import { getTextStyle } from '../dom/text-style'

export type TextContainer = Element | ShadowRoot | Document

const EXCLUDED_SELECTOR = [
  ...SKIPPED_TAGS,
  ...EMBEDDED_TAGS,
  WRAPPER_TAG,
  'option, title',
  '[contenteditable]:not([contenteditable="false"])',
].join()

/** Japanese and Korean use Han characters with other readings and forms. */
const OTHER_HAN_LANGUAGE_PATTERN = /^(ja|ko)\b/i

/** Yields `root` and each element and open shadow root below it. */
export function* walkContainers(root: TextContainer): Generator<TextContainer> {
  for (const container of [root, ...root.querySelectorAll('*')]) {
    yield container
    if (isElement(container) && container.shadowRoot) {
      yield* walkContainers(container.shadowRoot)
    }
  }
}

/** The text node beside `node`. Frameworks put comments between text nodes. */
export function getAdjacentText(node: Node, direction: Direction): Text | null {
  let sibling = node[`${direction}Sibling`]
  while (sibling?.nodeType === Node.COMMENT_NODE) {
    sibling = sibling[`${direction}Sibling`]
  }
  return sibling && isText(sibling) ? sibling : null
}

/** The runs of adjacent text nodes in `container` that have Han characters. */
export function findChineseRuns(container: TextContainer): Text[][] {
  const runs: Text[][] = []
  for (let node = container.firstChild; node; node = node.nextSibling) {
    if (!isText(node)) continue
    if (getAdjacentText(node, 'previous')) runs[runs.length - 1].push(node)
    else runs.push([node])
  }
  return runs.filter((run) =>
    run.some((node) => containsHan(getSourceText(node))),
  )
}

/** Lines joined by `<br>` are one flex or grid item, which wrappers would split. */
function isMultilineItem(node: Text): boolean {
  const siblings = [...(node.parentNode?.children ?? [])]
  return (
    siblings.some((sibling) => hasTagName(sibling, 'br')) &&
    /flex|grid/.test(getTextStyle(node).display)
  )
}

/** The result applies to all the text nodes with the same parent. */
export function canAnnotate(node: Text, uiElement: Element | null): boolean {
  const ancestors = getRenderedAncestors(node)
  const isExcluded = ancestors.some(
    (element) => element === uiElement || element.matches(EXCLUDED_SELECTOR),
  )
  const language = ancestors
    .find((element) => element.hasAttribute('lang'))
    ?.getAttribute('lang')
  return (
    !isExcluded &&
    !OTHER_HAN_LANGUAGE_PATTERN.test(language ?? '') &&
    node.ownerDocument.designMode !== 'on' &&
    !isMultilineItem(node)
  )
}
