import {
  MAX_ARTICLE_LENGTH,
  MAX_LANGUAGE_TAG_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/core/protocol/limits'
import type { PageMessage } from '@/core/protocol/page-messages'

import { getArticleParser } from '../article/article-parser'
import type { PageScope } from '../dom/documents'
import { getSourceText } from '../dom/source-text'
import { splitIntoParts, truncateText } from './message-parts'
import { copyPage } from './page-copy'
import { readPage } from './readable-tree'

/** The messages that answer `extractArticle`. */
export function extractArticle(
  scope: PageScope,
  requestId: number,
): PageMessage[] {
  const pageCopy = copyPage(readPage(scope), getSourceText)
  const article = getArticleParser()?.parseArticle(pageCopy)
  if (!article || article.html.length > MAX_ARTICLE_LENGTH) {
    return [{ type: 'noArticle', requestId }]
  }
  const { lang } = document.documentElement
  return splitIntoParts(article.html).map(({ text, isLastPart }) => ({
    type: 'article',
    requestId,
    title: truncateText(article.title, MAX_TITLE_LENGTH),
    language: truncateText(lang, MAX_LANGUAGE_TAG_LENGTH) || null,
    html: text,
    isLastPart,
  }))
}
