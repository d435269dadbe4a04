const POLL_INTERVAL_MS = 500

/** No observer reports `attachShadow`, so this polls the likely hosts. */
export class ShadowRootWatcher {
  private readonly elements = new Set<Element>()
  private readonly intervalId = setInterval(
    () => this.pollElements(),
    POLL_INTERVAL_MS,
  )

  constructor(private readonly onAttached: (root: ShadowRoot) => void) {}

  /** Watches `element` if it is a custom element or an empty placeholder. */
  addElement(element: Element): void {
    const isLikelyHost =
      element.localName.includes('-') ||
      element.matches('div:empty, span:empty')
    if (isLikelyHost && !element.shadowRoot) this.elements.add(element)
  }

  stop(): void {
    clearInterval(this.intervalId)
  }

  private pollElements(): void {
    for (const element of this.elements) {
      const { shadowRoot, isConnected } = element
      if (shadowRoot || !isConnected) this.elements.delete(element)
      if (shadowRoot) this.onAttached(shadowRoot)
    }
  }
}
