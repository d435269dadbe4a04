import type { DictWord } from '../dictionary/types'
import { getHskLevel } from '../settings/hsk-levels'
import type { Settings } from '../settings/settings-schema'
import { parseSyllables, type Syllable } from '../text/pinyin-format'
import { parseZhuyinSyllables } from '../text/zhuyin'

const GLOSS_DEFINITION_COUNT = 3

/** A word as one row of a list shows it. */
export type WordSummary = {
  entryId: number
  /** In the current script. */
  headword: string
  syllables: Syllable[]
  gloss: string
  hskLevel: number | null
}

export type DisplaySettings = Pick<
  Settings,
  'script' | 'zhuyinOn' | 'hskScheme'
>

export function getHeadword(
  word: { simplified: string; traditional: string },
  { script }: DisplaySettings,
): string {
  return script === 'simp' ? word.simplified : word.traditional
}

/** `pinyin` is numbered. The result is Pinyin or Zhuyin, as set. */
export function getSyllables(
  pinyin: string,
  { zhuyinOn }: DisplaySettings,
): Syllable[] {
  return zhuyinOn ? parseZhuyinSyllables(pinyin) : parseSyllables(pinyin)
}

export function summarizeWord(
  word: DictWord,
  settings: DisplaySettings,
): WordSummary {
  return {
    entryId: word.id,
    headword: getHeadword(word, settings),
    syllables: getSyllables(word.pinyin, settings),
    gloss: word.defs.slice(0, GLOSS_DEFINITION_COUNT).join('; '),
    hskLevel: getHskLevel(word, settings.hskScheme),
  }
}
