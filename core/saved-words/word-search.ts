import { removeInvisibleCharacters } from '../text/invisible-characters'
import { createPinyinMatcher } from '../text/pinyin-query'
import { trimPunctuation } from '../text/search-query'
import type { WordSnapshot } from './schemas'

/**
 * Returns, in their order, the words whose Pinyin starts with `query`, or that
 * contain it in either script. A blank `query` matches every word.
 */
export function filterWords<Word extends WordSnapshot>(
  words: Word[],
  query: string,
): Word[] {
  const plainQuery = trimPunctuation(
    removeInvisibleCharacters(query).normalize('NFKC'),
  )
  const matchesPinyin = createPinyinMatcher(plainQuery)
  if (matchesPinyin) return words.filter(({ pinyin }) => matchesPinyin(pinyin))

  const text = plainQuery.replace(/\s/g, '').toUpperCase()
  if (text === '') return words
  const containsText = (form: string): boolean =>
    form.toUpperCase().includes(text)
  return words.filter(
    (word) =>
      containsText(word.simplified) || word.traditionalForms.some(containsText),
  )
}
