import { DIVIDER_TAG, WRAPPER_TAG } from '../dom/tag-names'

/** Holds the original text, so that a copy of a wrapper can be undone. */
const SOURCE_ATTRIBUTE = 'data-source'

const ownElements = new WeakSet<Element>()

export function createWrapper(page: Document, sourceText: string): Element {
  const wrapper = page.createElement(WRAPPER_TAG)
  wrapper.setAttribute(SOURCE_ATTRIBUTE, sourceText)
  ownElements.add(wrapper)
  return wrapper
}

export function createDivider(page: Document): Element {
  const divider = page.createElement(DIVIDER_TAG)
  ownElements.add(divider)
  return divider
}

/** Undoes `element` if the page copied it from ours, as `innerHTML +=` does. */
export function restoreIfCopied(element: Element): void {
  if (ownElements.has(element)) return
  if (element.localName === DIVIDER_TAG) element.remove()
  if (element.localName === WRAPPER_TAG) {
    element.replaceWith(
      element.getAttribute(SOURCE_ATTRIBUTE) ?? element.textContent,
    )
  }
}
