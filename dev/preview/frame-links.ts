type LinkHandlers = {
  onNavigate: (url: string) => void
  onOpenWindow: (url: string) => void
}

/** Cancels a frame's own navigations and reports them instead. */
export function interceptLinks(
  frameWindow: Window,
  { onNavigate, onOpenWindow }: LinkHandlers,
): void {
  frameWindow.addEventListener('click', (event) => {
    const link = (event.target as Element).closest<HTMLAnchorElement>('a[href]')
    if (!link || event.defaultPrevented) return
    event.preventDefault()
    if (link.target === '_blank') onOpenWindow(link.href)
    else onNavigate(link.href)
  })

  frameWindow.navigation.addEventListener('navigate', (event) => {
    const { url } = event.destination
    if (url.startsWith('blob:')) return
    event.preventDefault()
    onNavigate(url)
  })
}
