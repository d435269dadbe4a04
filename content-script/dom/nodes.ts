// Node types are compared by number, because `instanceof` fails for the nodes
// of another frame.

export function isElement(node: Node): node is Element {
  return node.nodeType === Node.ELEMENT_NODE
}

export function isText(node: Node): node is Text {
  return node.nodeType === Node.TEXT_NODE
}

export function isShadowRoot(node: Node): node is ShadowRoot {
  return node.nodeType === Node.DOCUMENT_FRAGMENT_NODE && 'host' in node
}

export function hasTagName<Name extends keyof HTMLElementTagNameMap>(
  node: Node,
  tagName: Name,
): node is HTMLElementTagNameMap[Name] {
  return isElement(node) && node.localName === tagName
}

/** The parent in the flat tree, which passes through slots and shadow roots. */
export function getRenderedParent(node: Element | Text): Element | null {
  const parent = node.assignedSlot ?? node.parentNode
  if (!parent) return null
  if (isShadowRoot(parent)) return parent.host
  return isElement(parent) ? parent : null
}

/** The ancestors in the flat tree, nearest first. */
export function getRenderedAncestors(node: Element | Text): Element[] {
  const ancestors: Element[] = []
  let parent = getRenderedParent(node)
  while (parent) {
    ancestors.push(parent)
    parent = getRenderedParent(parent)
  }
  return ancestors
}

/** The children in the flat tree. */
export function getRenderedChildren(element: Element): Iterable<Node> {
  const assignedNodes = hasTagName(element, 'slot')
    ? element.assignedNodes()
    : []
  if (assignedNodes.length > 0) return assignedNodes
  return (element.shadowRoot ?? element).childNodes
}
