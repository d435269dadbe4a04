import { hasTagName } from '../dom/nodes'
import type { ReadableElement } from './readable-tree'

/** The attributes that Readability scores or that reader view shows. */
const COPIED_ATTRIBUTES = [
  'alt',
  'class',
  'colspan',
  'id',
  'itemprop',
  'lang',
  'role',
  'rowspan',
]

type TextCopier = (node: Text, copy: Document) => Node | string

/** A lazy loader keeps the real URL in a data attribute until it is needed. */
function getImageUrl(image: HTMLImageElement): string {
  const { src, original } = image.dataset
  const url = src || original || image.currentSrc || image.src
  // An anchor resolves a URL against its document, and never throws.
  const anchor = image.ownerDocument.createElement('a')
  anchor.href = url
  return url && anchor.href
}

/** Readability knows neither custom elements nor the `body` of a frame. */
function getCopyTagName({ element, flowType }: ReadableElement): string {
  if (!/^(body|slot)$|\W/.test(element.localName)) return element.localName
  return flowType === 'inline' ? 'span' : 'div'
}

/**
 * Copies `root` into an inert document, which runs no script and loads no
 * image. Readability rewrites the document that it is given.
 */
export function copyPage(
  root: ReadableElement,
  copyText: TextCopier,
): Document {
  const copy = document.implementation.createHTMLDocument(document.title)

  function copyChildren(source: ReadableElement, target: Element): void {
    for (const child of source.children) {
      target.append(
        'element' in child ? copyElement(child) : copyText(child, copy),
      )
    }
  }

  function copyElement(source: ReadableElement): Element {
    const { element } = source
    const target = copy.createElement(getCopyTagName(source))
    for (const { name, value } of element.attributes) {
      if (COPIED_ATTRIBUTES.includes(name)) target.setAttribute(name, value)
    }
    if (hasTagName(element, 'a')) target.setAttribute('href', element.href)
    if (hasTagName(element, 'img')) {
      target.setAttribute('src', getImageUrl(element))
    }
    copyChildren(source, target)
    return target
  }

  copyChildren(root, copy.body)
  return copy
}
