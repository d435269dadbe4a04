import { memoizeAsync } from '../memoize-async'
import type { Rect } from '../protocol/tab-messages'
import { background } from './background'

/** Every event that the views handle, and those that page shortcuts use. */
const INPUT_EVENTS = [
  'click',
  'input',
  'keydown',
  'keypress',
  'keyup',
  'pointerdown',
  'pointermove',
  'pointerup',
  'submit',
]

export type UiHost = {
  element: Element
  /** The element inside the closed shadow root that the views render into. */
  container: Element
  loadStyles: () => Promise<void>
  /** Adds the host to the page, above everything else. */
  showHost: () => void
  /** Converts client coordinates to those of fixed positioning. */
  toLayoutRect: (rect: Rect) => Rect
}

function blockUntrustedEvent(event: Event): void {
  if (event.isTrusted) return
  event.preventDefault()
  event.stopImmediatePropagation()
}

export function createUiHost(): UiHost {
  // Not a custom element: a page could define its name first, and then reach
  // the closed root through `attachInternals`.
  const element = document.createElement('div')
  const shadowRoot = element.attachShadow({ mode: 'closed' })
  const container = shadowRoot.appendChild(document.createElement('div'))
  container.className = 'top-layer'
  // The top layer is beyond the page's z-indexes, transforms and filters.
  container.popover = 'manual'

  for (const type of INPUT_EVENTS) {
    shadowRoot.addEventListener(type, blockUntrustedEvent, { capture: true })
    shadowRoot.addEventListener(type, (event) => event.stopPropagation())
  }

  function showHost(): void {
    // Everything outside a page's modal dialog is inert.
    const parent =
      document.querySelector('dialog:modal') ?? document.documentElement
    if (element.parentNode !== parent) parent.append(element)
    // A closed dialog would hide the open views with it.
    parent.addEventListener('close', showHost, { once: true })
    if (!container.matches(':popover-open')) container.showPopover()
  }

  return {
    element,
    container,
    showHost,

    loadStyles: memoizeAsync(async () => {
      const sheet = new CSSStyleSheet()
      sheet.replaceSync(await background.getStylesheet())
      shadowRoot.adoptedStyleSheets = [sheet]
    }),

    // On a zoomed page, Safari's client coordinates follow the visual viewport.
    toLayoutRect(rect) {
      showHost()
      const origin = container.getBoundingClientRect()
      return { ...rect, x: rect.x - origin.x, y: rect.y - origin.y }
    },
  }
}
