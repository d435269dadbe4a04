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

/** No script, frame or form of the page's own works. Injected scripts are exempt. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src http: https: data:; form-action 'none'; base-uri 'none'"

const STYLESHEET = `
  html {
    background: var(--paper);
    color: var(--foreground);
    font: var(--font-size) / var(--line-height) var(--font-family);
    -webkit-text-size-adjust: 100%;
    -webkit-tap-highlight-color: transparent;
  }
  body { margin: 0 auto; max-width: 32em; padding: 20px 20px 48px; overflow-wrap: anywhere; }
  h1 { font-size: 1.25em; line-height: 1.5; margin: 0.3em 0 0.6em; }
  h2, h3, h4, h5, h6 { font-size: 1.08em; line-height: 1.5; margin: 1.4em 0 0.5em; }
  p { margin: 0 0 0.8em; }
  p:empty, li:empty { display: none; }
  a { color: inherit; text-decoration: underline 1px var(--accent); text-underline-offset: 0.25em; }
  img { display: block; max-width: 100%; margin: 0.8em auto; border-radius: 8px; }
  figure { margin: 1em 0; }
  figcaption, caption { color: var(--muted); font-size: 0.72rem; }
  blockquote { margin: 1em 0; padding-left: 0.8em; border-left: 3px solid var(--track); }
  ul, ol { padding-left: 1.4em; }
  hr { margin: 1.4em 0; border: 0; border-top: 1px solid var(--track); }
  pre, table { display: block; overflow-x: auto; margin: 1em 0; font-size: 0.8rem; }
  table { border-collapse: collapse; }
  th, td { min-width: 3em; padding: 0.3em 0.6em; border: 1px solid var(--track); }
  .paragraph { display: block; margin-bottom: 0.8em; white-space: pre-wrap; }
`

/** Without it, an article read offline shows a broken icon for each image. */
export const REMOVE_BROKEN_IMAGES_SCRIPT = `for (const image of document.querySelectorAll('img')) {
  if (image.complete && image.naturalWidth === 0) image.remove();
  else image.addEventListener('error', () => image.remove());
};`

function getRootStyle(appearance: ReadingAppearance): string {
  const { colors } = PALETTES[appearance.colorScheme]
  return [
    `color-scheme:${appearance.colorScheme}`,
    `--paper:${colors.paper}`,
    `--foreground:${colors.foreground}`,
    `--muted:${colors.muted}`,
    `--accent:${colors.accent}`,
    `--track:${colors.track}`,
    `--font-size:${appearance.readerFontSize}px`,
    `--line-height:${LINE_HEIGHTS[appearance.readerLineSpacing]}`,
    `--font-family:${appearance.readerTypeface === 'serif' ? 'serif' : 'sans-serif'}`,
  ].join(';')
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
<meta name="referrer" content="no-referrer">
<title>${escapeHtml(title)}</title>
<style>${STYLESHEET}</style>
</head>
<body><main>${bodyHtml}</main></body>
</html>`
}

/**
 * The JavaScript that restyles an open reading page without reloading it. It
 * keeps the first visible line in position, as WebKit has no scroll anchoring.
 */
export function createAppearanceScript(appearance: ReadingAppearance): string {
  return `{
    const anchor = scrollY > 0 && document.caretRangeFromPoint(innerWidth / 2, 1);
    const getAnchorTop = () => (anchor ? anchor.getBoundingClientRect().top : 0);
    const previousTop = getAnchorTop();
    document.documentElement.style.cssText = ${JSON.stringify(getRootStyle(appearance))};
    scrollBy(0, getAnchorTop() - previousTop);
  };true`
}
