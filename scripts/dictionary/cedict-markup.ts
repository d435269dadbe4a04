// Turns the markup inside CC-CEDICT's definitions into fields and plain text.
import type { DictEntry, MeasureWord } from '@/core/dictionary/types'
import { formatPinyinWord } from '@/core/text/pinyin-format'

const MEASURE_WORD_NOTE = /^CL:(.*)$| ?\(CL:([^)]*)\)/g
const TAIWAN_READING = /^Taiwan pr\. ?\[([^\]]*)\]$/
const WORD_REFERENCE = /(?:([^\s,|[]+)\|)?([^\s,|[]+)(?:\[([^\]]*)\])?/
const REDIRECT = new RegExp(
  `^(?:(?:[\\w().-]+ ){0,2}variant of|erhua form of|see) ${WORD_REFERENCE.source}$`,
)

/** `pinyin` is empty when the reference gives none. */
export type WordReference = MeasureWord

/** Separates syllables, which definitions often write as `yi1mo2-yi1yang4`. */
export function normalizePinyin(pinyin: string): string {
  return pinyin
    .replace(/u : /g, 'u:')
    .replace(/([a-z:][1-5])[-']?(?=[a-z])/gi, '$1 ')
}

function toWordReference(match: RegExpMatchArray): WordReference {
  const [, traditional, simplified, pinyin = ''] = match
  return {
    simplified,
    traditional: traditional ?? simplified,
    pinyin: normalizePinyin(pinyin),
  }
}

/** The target of a definition that is only "variant of X" or "see X". */
export function parseRedirect(definition: string): WordReference | null {
  const match = REDIRECT.exec(definition)
  return match && toWordReference(match)
}

/** `這裡|这里[zhe4 li3]` gives `这里 zhèlǐ`. */
function formatDefinition(definition: string): string {
  return definition
    .replace(/[^\s,;("“|[\]]+\|(?=\S)/g, '')
    .replace(/\[([^\]]*[a-z:][1-5][^\]]*)\]/gi, (_, pinyin: string) => {
      return ` ${formatPinyinWord(normalizePinyin(pinyin))}`
    })
    .replace(/([( ]) +/g, '$1')
    .trim()
}

export function parseDefinitions(
  definitions: string[],
): Pick<DictEntry, 'defs' | 'measureWords' | 'taiwanPinyin'> {
  const measureWords = new Map<string, MeasureWord>()
  const defs: string[] = []
  let taiwanPinyin: string | null = null

  for (const definition of definitions) {
    const taiwanReading = TAIWAN_READING.exec(definition)
    if (taiwanReading) {
      taiwanPinyin = normalizePinyin(taiwanReading[1])
      continue
    }
    for (const note of definition.matchAll(MEASURE_WORD_NOTE)) {
      const references = (note[1] ?? note[2]).matchAll(
        new RegExp(WORD_REFERENCE, 'g'),
      )
      for (const reference of Array.from(references, toWordReference)) {
        measureWords.set(reference.simplified, reference)
      }
    }
    const text = formatDefinition(definition.replace(MEASURE_WORD_NOTE, ''))
    if (text !== '') defs.push(text)
  }
  return { defs, measureWords: [...measureWords.values()], taiwanPinyin }
}
