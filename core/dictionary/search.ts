import { containsHan } from '../text/han'
import { trimPunctuation } from '../text/search-query'
import type { Dictionary } from './format'
import { findWordIndexes, normalizeHeadword } from './lookup'
import { searchEnglish } from './search-english'
import { searchPinyin } from './search-pinyin'
import { findCompletionValues } from './trie'
import type { DictEntry, DictWord } from './types'
import { getWordIndexes, readEntries, readWord } from './words'

/** Longer than any headword, reading or useful gloss. */
const MAX_QUERY_LENGTH = 200
/** For a query such as "long", which is both English and Pinyin. */
const PROMOTED_ENGLISH_COUNT = 2

function normalizeQuery(dictionary: Dictionary, query: string): string {
  return trimPunctuation(normalizeHeadword(dictionary, query))
}

function getQueryHeadword(dictionary: Dictionary, query: string): string {
  return normalizeQuery(dictionary, query).replace(/\s/g, '')
}

function searchHanzi(dictionary: Dictionary, headword: string): number[] {
  const completions = findCompletionValues(dictionary.headwords, headword)
    .flatMap((value) => getWordIndexes(dictionary, value))
    .sort((left, right) => left - right)
  return findWordIndexes(dictionary, headword).concat(completions)
}

function searchLatin(
  dictionary: Dictionary,
  query: string,
  maxResultCount: number,
): number[] {
  const pinyin = searchPinyin(dictionary, query, maxResultCount)
  if (query.length === 1 && pinyin.partial.length > 0) {
    return pinyin.exact.concat(pinyin.partial)
  }
  const english = searchEnglish(dictionary, query)
  const { hskNew, hskOld } = dictionary.words
  const isHskWord = (wordIndex: number): boolean =>
    hskNew[wordIndex] > 0 || hskOld[wordIndex] > 0
  const promotedEnglish = english.exact
    .slice(0, PROMOTED_ENGLISH_COUNT)
    .filter(isHskWord)
  const isEnglishQuery = pinyin.exact.length === 0 && promotedEnglish.length > 0
  return [
    pinyin.exact.slice(0, 1).filter(isHskWord),
    promotedEnglish,
    pinyin.exact,
    english.exact,
    isEnglishQuery ? english.partial : pinyin.partial,
    isEnglishQuery ? pinyin.partial : english.partial,
  ].flatMap((wordIndexes) => wordIndexes.slice(0, maxResultCount))
}

function searchWordIndexes(
  dictionary: Dictionary,
  query: string,
  maxResultCount: number,
): number[] {
  if (query.length > MAX_QUERY_LENGTH || maxResultCount < 1) return []
  const wordIndexes = containsHan(query)
    ? searchHanzi(dictionary, getQueryHeadword(dictionary, query))
    : searchLatin(dictionary, normalizeQuery(dictionary, query), maxResultCount)
  return Array.from(new Set(wordIndexes)).slice(0, maxResultCount)
}

/**
 * Searches by hanzi in either script, Pinyin or English. Exact matches come
 * first, and common words before rare ones.
 */
export function searchWords(
  dictionary: Dictionary,
  query: string,
  maxResultCount: number,
): DictWord[] {
  const headword = getQueryHeadword(dictionary, query)
  return searchWordIndexes(dictionary, query, maxResultCount).map((wordIndex) =>
    readWord(dictionary, wordIndex, headword),
  )
}

/**
 * The entries of the words that `searchWords` finds. Each word's first entry
 * precedes the surnames and variants of all of them, except that every entry
 * of a headword typed in full comes first.
 */
export function searchEntries(
  dictionary: Dictionary,
  query: string,
  maxResultCount: number,
): DictEntry[] {
  const headword = getQueryHeadword(dictionary, query)
  const leadingEntries: DictEntry[] = []
  const trailingEntries: DictEntry[] = []
  for (const wordIndex of searchWordIndexes(
    dictionary,
    query,
    maxResultCount,
  )) {
    readEntries(dictionary, wordIndex, headword).forEach((entry, index) => {
      const isExact =
        entry.simplified === headword || entry.traditional === headword
      if (index === 0 || isExact) leadingEntries.push(entry)
      else trailingEntries.push(entry)
    })
  }
  return leadingEntries.concat(trailingEntries).slice(0, maxResultCount)
}
