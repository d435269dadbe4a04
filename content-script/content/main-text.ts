import { getArticleParser } from '../article/article-parser'
import { getSourceText } from '../dom/source-text'
import type { TextMap } from '../dom/text-map'
import { copyPage } from './page-copy'
import { joinPageText } from './page-text'
import type { ReadableElement } from './readable-tree'

const INDEX_ATTRIBUTE = 'data-node-index'

/**
 * The headline and main content of `root`, or null when it has none.
 * Readability may parse its copy again from HTML, so the copy refers to each
 * live text node by an index in an attribute.
 */
export function findMainText(root: ReadableElement): TextMap | null {
  const liveNodes: Text[] = []
  const pageCopy = copyPage(root, (node, copy) => {
    const text = getSourceText(node)
    if (!text.trim()) return text
    const marker = copy.createElement('span')
    marker.setAttribute(INDEX_ATTRIBUTE, String(liveNodes.length))
    marker.append(text)
    liveNodes.push(node)
    return marker
  })
  const mainNodes = getArticleParser()
    ?.findMainElements(pageCopy)
    ?.flatMap((element) => [
      ...element.querySelectorAll(`[${INDEX_ATTRIBUTE}]`),
    ])
    .map((marker) => liveNodes[Number(marker.getAttribute(INDEX_ATTRIBUTE))])
  return mainNodes ? joinPageText(root, new Set(mainNodes)) : null
}
