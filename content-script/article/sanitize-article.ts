import createPurifier from 'dompurify'

import { ARTICLE_TAG_NAMES } from '@/core/browser/article-html'

const URL_ATTRIBUTES = ['href', 'src']
const TEXT_ATTRIBUTES = ['alt', 'colspan', 'lang', 'rowspan']

/** Reduces `body` to text structure, links and images, and returns its HTML. */
export function sanitizeArticle(body: Element): string {
  createPurifier(window).sanitize(body, {
    ALLOWED_TAGS: ARTICLE_TAG_NAMES,
    ALLOWED_ATTR: [...URL_ATTRIBUTES, ...TEXT_ATTRIBUTES],
    ADD_URI_SAFE_ATTR: TEXT_ATTRIBUTES,
    ALLOWED_URI_REGEXP: /^https?:\/\//,
    ALLOW_DATA_ATTR: false,
    // Parses no HTML string, which a page's Trusted Types policy can forbid.
    IN_PLACE: true,
  })
  return body.innerHTML
}
