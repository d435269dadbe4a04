import { memoizeAsync } from '../memoize-async'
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

  return {
    element,
    container,

    loadStyles: memoizeAsync(async () => {
      const sheet = new CSSStyleSheet()
      sheet.replaceSync(await background.getStylesheet())
      shadowRoot.adoptedStyleSheets = [sheet]
    }),

    showHost() {
      // Everything outside a page's modal dialog is inert.
      const parent =
        document.querySelector('dialog:modal') ?? document.documentElement
      if (element.parentNode !== parent) parent.append(element)
      if (!container.matches(':popover-open')) container.showPopover()
    },
  }
}
