import { isShadowRoot } from './nodes'

type StyleRoot = Document | ShadowRoot

/**
 * CSS installed through `adoptedStyleSheets`, which adds no element to the
 * page and is allowed under any Content Security Policy.
 */
export class AdoptedStyle {
  private readonly sheets = new Map<StyleRoot, CSSStyleSheet>()

  constructor(private css = '') {}

  /** Applies the CSS to the document or shadow root that contains `node`. */
  installFor(node: Element | Text): void {
    const rootNode = node.getRootNode()
    const root = isShadowRoot(rootNode) ? rootNode : node.ownerDocument
    const view = node.ownerDocument.defaultView
    if (!view) return
    let sheet = this.sheets.get(root)
    if (!sheet) {
      // A document adopts only the sheets that its own window constructed.
      sheet = new view.CSSStyleSheet()
      sheet.replaceSync(this.css)
      this.sheets.set(root, sheet)
    }
    // The page may have assigned a new list since the last call.
    if (!root.adoptedStyleSheets.includes(sheet)) {
      root.adoptedStyleSheets = [...root.adoptedStyleSheets, sheet]
    }
  }

  setCss(css: string): void {
    if (css === this.css) return
    this.css = css
    this.sheets.forEach((sheet) => sheet.replaceSync(css))
  }

  uninstall(): void {
    for (const [root, sheet] of this.sheets) {
      root.adoptedStyleSheets = root.adoptedStyleSheets.filter(
        (adoptedSheet) => adoptedSheet !== sheet,
      )
    }
    this.sheets.clear()
  }
}
