import { isElement, isText } from '@/content-script/dom/nodes'
import { containsHan } from '@/core/text/han'

const UNRENDERED_TAGS = ['script', 'style', 'noscript']

/** Calls `onFound` once, when the document first has Chinese text. */
export function watchForChineseText(onFound: () => void): void {
  const observer = new MutationObserver((records) => {
    const changedNodes = records.flatMap(({ type, target, addedNodes }) =>
      type === 'characterData' ? [target] : [...addedNodes],
    )
    if (changedNodes.some(searchTree)) finishSearch()
  })

  function finishSearch(): void {
    observer.disconnect()
    onFound()
  }

  function searchNode(node: Node): boolean {
    if (isElement(node) && node.shadowRoot) return searchRoot(node.shadowRoot)
    const tagName = node.parentElement?.localName ?? ''
    return (
      isText(node) &&
      !UNRENDERED_TAGS.includes(tagName) &&
      containsHan(node.data)
    )
  }

  function searchTree(root: Node): boolean {
    const walker = document.createTreeWalker(root)
    do {
      if (searchNode(walker.currentNode)) return true
    } while (walker.nextNode())
    return false
  }

  function searchRoot(root: Document | ShadowRoot): boolean {
    observer.observe(root, {
      subtree: true,
      childList: true,
      characterData: true,
    })
    return searchTree(root)
  }

  if (searchRoot(document)) finishSearch()
}
