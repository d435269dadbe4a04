import { AdoptedStyle } from '../dom/adopted-style'
import { isRootScroller } from './scroll-containers'

const EXTENDED_ATTRIBUTE = 'data-diandu-extended'

// Positioned, because content often overflows a `body` with `height: 100%`.
function createRootCss(height: number): string {
  return `:root::after { content: '' !important; position: absolute !important;
    top: 0 !important; width: 1px !important; height: ${height}px !important }`
}

function createContainerCss(height: number): string {
  return `[${EXTENDED_ATTRIBUTE}]::after { content: '' !important;
    display: block !important; flex: none !important; clear: both !important;
    height: ${height}px !important }`
}

/** Blank space after a container's content, so its last line can scroll up. */
export class ScrollExtension {
  private readonly style = new AdoptedStyle()
  private container: Element | null = null
  private addedHeight = 0

  extend(container: Element, height: number): void {
    if (container !== this.container) this.remove()
    this.container = container
    this.addedHeight += height
    if (isRootScroller(container)) {
      this.style.setCss(createRootCss(container.scrollHeight + height))
    } else {
      this.style.setCss(createContainerCss(this.addedHeight))
      container.setAttribute(EXTENDED_ATTRIBUTE, '')
    }
    this.style.installFor(container)
  }

  remove(): void {
    this.style.uninstall()
    this.container?.removeAttribute(EXTENDED_ATTRIBUTE)
    this.container = null
    this.addedHeight = 0
  }
}
