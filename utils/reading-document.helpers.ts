import { getStory } from '@/constants/stories'
import type { Dictionary } from '@/core'
import { escapeForeignTags } from '@/core/browser/article-html'
import { isReadingSource, type ReadingSource } from '@/core/browser/page-source'
import {
  getTextTitle,
  splitIntoGroups,
  splitParagraphs,
} from '@/core/browser/pasted-text'
import type { TabEntry } from '@/core/browser/tab-history'
import {
  detectChineseLanguage,
  getArticleLanguage,
} from '@/core/browser/text-language'
import { escapeHtml } from '@/core/text/escape-html'

import type { ReadingDocument } from './reading-page.helpers'

const PARAGRAPH_GROUP_SIZE = 100

function renderHeading(title: string): string {
  return `<h1>${escapeHtml(title)}</h1>`
}

/**
 * A layout visits every sibling of a changed block, so paragraphs are grouped.
 * A group is a `<p>` because Readability would choose between `<div>`s.
 */
function renderParagraphs(paragraphs: string[]): string {
  const blocks = paragraphs.map(
    (text) => `<span class="paragraph">${escapeHtml(text)}</span>`,
  )
  return splitIntoGroups(blocks, PARAGRAPH_GROUP_SIZE)
    .map((group) => `<p>${group.join('')}</p>`)
    .join('')
}

function getReadingTitle(source: ReadingSource): string {
  if (source.kind === 'story') return getStory(source.storyId).title
  return source.kind === 'text' ? getTextTitle(source.text) : source.title
}

export function getEntryTitle({ source, title }: TabEntry): string {
  return isReadingSource(source) ? getReadingTitle(source) : title
}

export function buildReadingDocument(
  dictionary: Dictionary,
  source: ReadingSource,
): ReadingDocument {
  const title = getReadingTitle(source)
  switch (source.kind) {
    case 'story': {
      const { language, paragraphs } = getStory(source.storyId)
      return {
        title,
        language,
        bodyHtml: renderHeading(title) + renderParagraphs(paragraphs),
      }
    }
    case 'text':
      return {
        title,
        language: detectChineseLanguage(dictionary, source.text),
        bodyHtml: renderParagraphs(splitParagraphs(source.text)),
      }
    case 'article':
      return {
        title,
        language: getArticleLanguage(dictionary, source),
        bodyHtml: renderHeading(title) + escapeForeignTags(source.html),
      }
  }
}
