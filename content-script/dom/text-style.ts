import { getRenderedParent } from './nodes'

/** The computed style that `node` inherits. */
export function getTextStyle(node: Text): CSSStyleDeclaration {
  return getComputedStyle(
    getRenderedParent(node) ?? node.ownerDocument.documentElement,
  )
}

export function preservesLineBreaks(node: Text): boolean {
  return /^(pre|break-spaces)/.test(getTextStyle(node).whiteSpace)
}

export function isVerticalText(node: Text): boolean {
  return getTextStyle(node).writingMode.startsWith('vertical')
}
