import { NEUTRAL_TONE, TONE_MARKS } from './pinyin-format'
import { parseZhuyinSyllables } from './zhuyin'

const TONE_MARK = new RegExp(`[${TONE_MARKS}]`)

/**
 * A decomposed syllable, then any erhua suffix. An apostrophe precedes a
 * syllable that starts with a vowel, so n, g or r before a vowel is an initial.
 */
const SYLLABLE = new RegExp(
  `'?([b-df-hj-np-tw-z]*[aeiou\\u0308${TONE_MARKS}]+(?:(?:ng|n|g)(?![aeiou]))?)(r(?![aeiou]))?`,
  'g',
)

function toNumberedPinyin(marked: string, suffix = ''): string {
  const mark = TONE_MARK.exec(marked)?.[0]
  const tone = mark ? TONE_MARKS.indexOf(mark) + 1 : NEUTRAL_TONE
  const letters = marked.replace(TONE_MARK, '').replace('\u0308', ':')
  if (suffix === '') return letters + tone
  return letters === 'e' ? `er${tone}` : `${letters}${tone} r5`
}

/** Rewrites a sentence's tone-marked Pinyin, and keeps its punctuation. */
export function convertPinyinToZhuyin(pinyin: string): string {
  return pinyin
    .toLowerCase()
    .normalize('NFD')
    .replace(SYLLABLE, (_, marked: string, suffix?: string) =>
      parseZhuyinSyllables(toNumberedPinyin(marked, suffix))
        .map(({ text }) => text)
        .join(''),
    )
}
