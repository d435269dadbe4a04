import type { WebViewHandle } from '@/services/platform-services'

const handlesByEntryId = new Map<number, WebViewHandle>()

export function registerWebView(
  entryId: number,
  handle: WebViewHandle | null,
): void {
  if (handle) handlesByEntryId.set(entryId, handle)
  else handlesByEntryId.delete(entryId)
}

/** Returns undefined for an entry with no WebView, such as the start page. */
export function getWebView(entryId: number): WebViewHandle | undefined {
  return handlesByEntryId.get(entryId)
}
