import { createPinyinMatcher } from '../text/pinyin-query'
import type { WordSnapshot } from './schemas'

/**
 * Returns, in their order, the words whose Pinyin starts with `query`, or that
 * contain it in either script. A blank `query` matches every word.
 */
export function filterWords<Word extends WordSnapshot>(
  words: Word[],
  query: string,
): Word[] {
  const matchesPinyin = createPinyinMatcher(query)
  if (matchesPinyin) return words.filter(({ pinyin }) => matchesPinyin(pinyin))

  const text = query
    .normalize('NFKC')
    .replace(/[\s\u200b]/g, '')
    .toUpperCase()
  if (text === '') return words
  const containsText = (form: string): boolean =>
    form.toUpperCase().includes(text)
  return words.filter(
    (word) =>
      containsText(word.simplified) || word.traditionalForms.some(containsText),
  )
}
