import { splitAtPunctuation } from '@/core/text/sentences'

import {
  createDisplayNode,
  type DisplayPart,
  getSourceText,
  getSpanText,
  registerReplacement,
  shiftRange,
  unregisterReplacement,
} from '../dom/source-text'
import { PART_TAG } from '../dom/tag-names'
import { getTextStyle, preservesLineBreaks } from '../dom/text-style'
import { createDivider, createWrapper } from './own-elements'
import { getAdjacentText, type TextContainer } from './text-scanner'

export const MAX_DISPLAY_PART_LENGTH = 400

/** Whole lines up to the part length, or else one longer line. */
const LINES_PATTERN = new RegExp(
  `[^]{1,${MAX_DISPLAY_PART_LENGTH - 1}}(?:\\n|$)|[^\\n]*\\n?`,
  'g',
)

function createParts(node: Text): DisplayPart[] {
  return [...node.data.matchAll(LINES_PATTERN)].flatMap(({ 0: lines, index }) =>
    splitAtPunctuation(lines, MAX_DISPLAY_PART_LENGTH).map((range) => ({
      span: { node, ...shiftRange(range, index) },
      element: node.ownerDocument.createElement(PART_TAG),
    })),
  )
}

/**
 * A run of adjacent text nodes. Frameworks keep references to those nodes, so
 * they are never removed, split or moved: `mount` empties them and shows their
 * text in one wrapper after them, which is also one item in a flex container.
 */
export class TextGroup {
  readonly parts: DisplayPart[]
  private wrapper: Element | null = null
  private divider: Element | null = null
  /** An empty text node in the wrapper, which only `normalize()` removes. */
  private sentinel: Text | null = null

  constructor(
    readonly container: TextContainer,
    readonly nodes: Text[],
  ) {
    this.parts = nodes.flatMap(createParts)
  }

  isMounted(): boolean {
    return this.wrapper !== null
  }

  displaysNode(node: Node): boolean {
    return this.wrapper?.contains(node) ?? false
  }

  mount(): void {
    if (this.wrapper) return
    const lastNode = this.nodes[this.nodes.length - 1]
    const page = lastNode.ownerDocument
    this.wrapper = createWrapper(page, this.nodes.map(getSourceText).join(''))
    this.sentinel = this.wrapper.appendChild(page.createTextNode(''))
    const isDivided = this.isPreformattedBlock()
    this.wrapper.toggleAttribute('data-divided', isDivided)
    for (const { span, element } of this.parts) {
      element.append(createDisplayNode(span))
      this.wrapper.append(element)
      if (isDivided && getSpanText(span).endsWith('\n')) {
        this.wrapper.append(createDivider(page))
      }
    }
    this.nodes.forEach((node) => this.emptyNode(node))
    lastNode.after(this.wrapper)
  }

  insertDivider(): void {
    this.divider = createDivider(this.nodes[0].ownerDocument)
    this.nodes[0].before(this.divider)
  }

  /** Whether the nodes are still one whole run, directly before the wrapper. */
  isIntact(): boolean {
    const { nodes, wrapper, divider } = this
    const isSameRun =
      !getAdjacentText(nodes[0], 'previous') &&
      nodes.every(
        (node, index) =>
          node.parentNode === this.container &&
          getAdjacentText(node, 'next') === (nodes[index + 1] ?? null),
      )
    if (!isSameRun || !wrapper) return isSameRun
    return (
      wrapper.previousSibling === nodes.at(-1) &&
      !getAdjacentText(wrapper, 'next') &&
      (!divider || divider.nextSibling === nodes[0])
    )
  }

  /** Gives the nodes their text back, wherever the page has moved them. */
  restore(): void {
    if (!this.wrapper) return
    const wasNormalized = !this.sentinel?.parentNode
    for (const node of this.nodes) {
      node.data = getSourceText(node)
      unregisterReplacement(node)
      Reflect.deleteProperty(node, 'appendData')
      // `normalize()` removed the node only because it had been emptied.
      if (wasNormalized && !node.parentNode) this.wrapper.before(node)
    }
    this.wrapper.remove()
    this.divider?.remove()
  }

  /** Whether the group is a long plain text that fills its block alone. */
  private isPreformattedBlock(): boolean {
    const [node] = this.nodes
    return (
      this.parts.length > this.nodes.length &&
      this.container.childElementCount === 0 &&
      getTextStyle(node).display === 'block' &&
      preservesLineBreaks(node)
    )
  }

  private emptyNode(node: Text): void {
    const text = node.data
    const parts = this.parts.filter(({ span }) => span.node === node)
    registerReplacement(node, { text, parts })
    node.data = ''
    // A mutation record cannot tell an append to an empty node from a write.
    node.appendData = (suffix) => {
      node.data = (node.data || text) + suffix
    }
  }
}
