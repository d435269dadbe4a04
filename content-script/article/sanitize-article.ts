import createPurifier from 'dompurify'

const ALLOWED_TAGS = `a b blockquote br caption code dd div dl dt em figcaption
  figure h2 h3 h4 h5 h6 hr i img li ol p pre s section strong sub sup table
  tbody td tfoot th thead tr u ul`.split(/\s+/)
const URL_ATTRIBUTES = ['href', 'src']
const TEXT_ATTRIBUTES = ['alt', 'colspan', 'lang', 'rowspan']

/** Reduces `body` to text structure, links and images, and returns its HTML. */
export function sanitizeArticle(body: Element): string {
  createPurifier(window).sanitize(body, {
    ALLOWED_TAGS,
    ALLOWED_ATTR: [...URL_ATTRIBUTES, ...TEXT_ATTRIBUTES],
    ADD_URI_SAFE_ATTR: TEXT_ATTRIBUTES,
    ALLOWED_URI_REGEXP: /^https?:\/\//,
    ALLOW_DATA_ATTR: false,
    // Parses no HTML string, which a page's Trusted Types policy can forbid.
    IN_PLACE: true,
  })
  return body.innerHTML
}
