import { type ColorScheme, PALETTES } from '@/constants/design-tokens'
import type { Settings } from '@/core/settings/settings-schema'
import { escapeHtml } from '@/core/text/escape-html'

export type ReadingDocument = {
  title: string
  language: string
  bodyHtml: string
}

export type ReadingAppearance = Pick<
  Settings,
  'readerFontSize' | 'readerLineSpacing' | 'readerTypeface'
> & { colorScheme: ColorScheme }

const LINE_HEIGHTS = { compact: 1.55, normal: 1.85, relaxed: 2.3 }

/** No script of the page's own can run. Injected scripts are exempt. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src http: https: data:; form-action 'none'"

const STYLESHEET = `
  html {
    background: var(--paper);
    color: var(--foreground);
    font: var(--font-size) / var(--line-height) var(--font-family);
    -webkit-text-size-adjust: 100%;
    -webkit-tap-highlight-color: transparent;
  }
  body { margin: 0 auto; max-width: 32em; padding: 20px 20px 48px; }
  h1 { font-size: 1.25em; line-height: 1.5; margin: 0.3em 0 0.6em; }
  p { margin: 0 0 0.8em; overflow-wrap: anywhere; }
`

function getRootStyle(appearance: ReadingAppearance): string {
  const { colors } = PALETTES[appearance.colorScheme]
  return [
    `color-scheme:${appearance.colorScheme}`,
    `--paper:${colors.paper}`,
    `--foreground:${colors.foreground}`,
    `--font-size:${appearance.readerFontSize}px`,
    `--line-height:${LINE_HEIGHTS[appearance.readerLineSpacing]}`,
    `--font-family:${appearance.readerTypeface === 'serif' ? 'serif' : 'sans-serif'}`,
  ].join(';')
}

export function renderParagraphs(paragraphs: string[]): string {
  return paragraphs.map((text) => `<p>${escapeHtml(text)}</p>`).join('')
}

export function renderReadingPage(
  { title, language, bodyHtml }: ReadingDocument,
  appearance: ReadingAppearance,
): string {
  return `<!doctype html>
<html lang="${escapeHtml(language)}" style="${getRootStyle(appearance)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(title)}</title>
<style>${STYLESHEET}</style>
</head>
<body><main><h1>${escapeHtml(title)}</h1>${bodyHtml}</main></body>
</html>`
}

/** The JavaScript that restyles an open reading page without reloading it. */
export function createAppearanceScript(appearance: ReadingAppearance): string {
  const style = JSON.stringify(getRootStyle(appearance))
  return `document.documentElement.style.cssText = ${style};true`
}
