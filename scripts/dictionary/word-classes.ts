import { WORD_CLASSES } from '@/core/dictionary/readings'

import { getLowestLevel, isProperNoun, type Word } from './words'

/** jieba's tags for each class. */
const TAG_PATTERNS: [number, RegExp][] = [
  [WORD_CLASSES.noun, /^(n|ng|nz|vn|an|s)$/],
  [WORD_CLASSES.verb, /^v/],
  [WORD_CLASSES.adjective, /^(a.?|z|b)$/],
  [WORD_CLASSES.adverb, /^(d.?|ad)$/],
  [WORD_CLASSES.pronoun, /^r/],
  [WORD_CLASSES.preposition, /^p$/],
  [WORD_CLASSES.time, /^t$/],
]

const NUMERAL = /^第?[〇零一二两三四五六七八九十百千万亿几半]+$/
const MAX_EVERYDAY_LEVEL = 6

/** The bit mask of the classes that reading rules can test a word for. */
export function getWordClasses(word: Word): number {
  const [entry] = word.entries
  const isSingle = Array.from(word.simplified).length === 1
  const isName = isProperNoun(entry)
  const memberships: [number, boolean][] = [
    ...TAG_PATTERNS.map(([bit, pattern]): [number, boolean] => [
      bit,
      pattern.test(word.partOfSpeech),
    ]),
    // jieba gives a word one tag, and many verbs have another.
    [WORD_CLASSES.verb, /^(\([^)]*\) )*to /.test(entry.defs[0])],
    [WORD_CLASSES.numeral, NUMERAL.test(word.simplified)],
    [WORD_CLASSES.name, isName],
    [WORD_CLASSES.place, isName && word.partOfSpeech === 'ns'],
    [
      WORD_CLASSES.surname,
      word.entries.some(({ defs }) =>
        defs.some((text) => /^(two-character )?surname /.test(text)),
      ),
    ],
    [WORD_CLASSES.single, isSingle],
    [
      WORD_CLASSES.fragment,
      isSingle && getLowestLevel(word) > MAX_EVERYDAY_LEVEL,
    ],
  ]
  return memberships.reduce(
    (mask, [bit, isMember]) => (isMember ? mask | bit : mask),
    0,
  )
}
