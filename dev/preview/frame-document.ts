import { escapeHtml } from '@/core/text/escape-html'

/** Dispatched on the iframe before any of its document's content is parsed. */
export const DOCUMENT_START_EVENT = 'documentstart'

function createPrefix(url: string): string {
  return `<!doctype html><base href="${escapeHtml(url)}"><script>frameElement.dispatchEvent(new Event('${DOCUMENT_START_EVENT}'))</script>`
}

/**
 * A native WebView exempts injected scripts from a page's policy. The preview
 * injects with `eval`, so it allows that and still no script of the page's own.
 */
export function createHtmlDocument(html: string, baseUrl: string): Blob {
  const relaxedHtml = html.replace(
    "default-src 'none'",
    "default-src 'unsafe-eval'",
  )
  return new Blob([createPrefix(baseUrl), relaxedHtml], {
    type: 'text/html;charset=utf-8',
  })
}

/** Works for sites that allow cross-origin reads. The browser decodes the bytes. */
export async function fetchDocument(
  url: string,
  signal: AbortSignal,
): Promise<Blob> {
  const response = await fetch(url, { signal })
  return new Blob([createPrefix(url), await response.blob()], {
    type: response.headers.get('content-type') ?? 'text/html',
  })
}
