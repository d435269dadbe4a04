// Readability and DOMPurify outweigh the whole content script, so a host injects
// this bundle only before `extractContent` or `extractArticle`.
import { registerArticleParser } from './article/article-parser'
import { findMainContent } from './article/main-content'
import { sanitizeArticle } from './article/sanitize-article'

registerArticleParser({
  findMainElements(pageCopy) {
    const content = findMainContent(pageCopy)
    if (!content) return null
    return content.headline ? [content.headline, content.body] : [content.body]
  },
  parseArticle(pageCopy) {
    const content = findMainContent(pageCopy)
    if (!content) return null
    return { title: content.title, html: sanitizeArticle(content.body) }
  },
})
