import { isShadowRoot } from '../dom/nodes'

type SelectionRoot = Node & { getSelection?: () => Selection | null }

/**
 * The selected range, as seen from a document or shadow root. A document's own
 * selection hides the nodes of a shadow tree.
 */
export function getSelectedRange(root: SelectionRoot): Range | null {
  // Every document has `getSelection`, and in Chromium a shadow root does too.
  const selection = root.getSelection?.()
  if (selection?.rangeCount) return selection.getRangeAt(0)
  return isShadowRoot(root) ? getComposedRange(root) : null
}

/** Safari has this method from 17, where it takes a root instead of options. */
type WebKitSelection = {
  getComposedRanges?: (root: ShadowRoot) => StaticRange[]
}

function getComposedRange(root: ShadowRoot): Range | null {
  const page = root.ownerDocument
  const selection = page.getSelection() as WebKitSelection | null
  const bounds = selection?.getComposedRanges?.(root)[0]
  if (!bounds) return null
  const range = page.createRange()
  range.setStart(bounds.startContainer, bounds.startOffset)
  range.setEnd(bounds.endContainer, bounds.endOffset)
  return range
}
