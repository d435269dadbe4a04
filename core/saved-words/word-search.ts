import { createPinyinMatcher } from '../text/pinyin-query'
import type { WordSnapshot } from './schemas'

/**
 * Returns, in their order, the words that contain `query` in either script or
 * whose Pinyin starts with it. A blank `query` matches every word.
 */
export function filterWords<Word extends WordSnapshot>(
  words: Word[],
  query: string,
): Word[] {
  const text = query
    .normalize('NFKC')
    .replace(/[\s\u200b]/g, '')
    .toUpperCase()
  if (text === '') return words
  const matchesPinyin = createPinyinMatcher(query)
  const containsText = (form: string): boolean =>
    form.toUpperCase().includes(text)
  return words.filter(
    (word) =>
      matchesPinyin?.(word.pinyin) ||
      containsText(word.simplified) ||
      word.traditionalForms.some(containsText),
  )
}
