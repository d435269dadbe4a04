/** The only elements of an article in reader view. */
export const ARTICLE_TAG_NAMES =
  `a b blockquote br caption code dd div dl dt em figcaption figure h2 h3 h4 h5
  h6 hr i img li ol p pre s section strong sub sup table tbody td tfoot th thead
  tr u ul`.split(/\s+/)

const FOREIGN_TAG_PATTERN = new RegExp(
  `<(?!/?(?:${ARTICLE_TAG_NAMES.join('|')})[ >])`,
  'g',
)

/**
 * Turns every other tag into text. DOMPurify runs inside the page, which can
 * forge its output, and no content security policy stops `<meta>` refresh.
 */
export function escapeForeignTags(html: string): string {
  return html.replace(FOREIGN_TAG_PATTERN, '&lt;')
}
