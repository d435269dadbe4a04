// The text form of words and examples in the dictionary file. A field that
// repeats a known value is stored empty.
import type { DictEntry, Example } from './types'

export type EntryRecord = Omit<DictEntry, 'hskNew' | 'hskOld' | 'examples'>
export type SentenceRecord = Pick<Example, 'zh' | 'pinyin' | 'en'>
export type ExampleReference = { sentenceIndex: number; startOffset: number }
export type WordRecord = {
  entries: EntryRecord[]
  examples: ExampleReference[]
}

/** The values that the fixed-width tables hold for a word. */
type WordDefaults = { id: number; pinyin: string }

const LINE_SEPARATOR = '\n'
const FIELD_SEPARATOR = '\t'
const ITEM_SEPARATOR = '\u001f'
const PART_SEPARATOR = '|'

function joinFields(fields: string[]): string {
  return fields.join(FIELD_SEPARATOR).replace(/\t+$/, '')
}

function joinItems(items: (string | number)[][]): string {
  return items.map((parts) => parts.join(PART_SEPARATOR)).join(ITEM_SEPARATOR)
}

function splitItems(field: string | undefined): string[][] {
  if (!field) return []
  return field.split(ITEM_SEPARATOR).map((item) => item.split(PART_SEPARATOR))
}

export function encodeWordRecord(
  { entries, examples }: WordRecord,
  defaults: WordDefaults,
): string {
  const headLine = joinFields([
    entries[0].simplified,
    joinItems(examples.map((item) => [item.sentenceIndex, item.startOffset])),
  ])
  const entryLines = entries.map((entry) =>
    joinFields([
      entry.defs.join(ITEM_SEPARATOR),
      entry.traditional === entry.simplified ? '' : entry.traditional,
      entry.pinyin === defaults.pinyin ? '' : entry.pinyin,
      entry.id === defaults.id ? '' : String(entry.id),
      entry.taiwanPinyin ?? '',
      joinItems(
        entry.measureWords.map((item) => [
          item.simplified,
          item.traditional,
          item.pinyin,
        ]),
      ),
    ]),
  )
  return [headLine, ...entryLines].join(LINE_SEPARATOR)
}

export function decodeWordRecord(
  text: string,
  defaults: WordDefaults,
): WordRecord {
  const [headLine, ...entryLines] = text.split(LINE_SEPARATOR)
  const [simplified, examples] = headLine.split(FIELD_SEPARATOR)
  return {
    entries: entryLines.map((line) => {
      const [defs, traditional, pinyin, id, taiwanPinyin, measureWords] =
        line.split(FIELD_SEPARATOR)
      return {
        id: id ? Number(id) : defaults.id,
        simplified,
        traditional: traditional || simplified,
        pinyin: pinyin || defaults.pinyin,
        taiwanPinyin: taiwanPinyin || null,
        defs: defs.split(ITEM_SEPARATOR),
        measureWords: splitItems(measureWords).map((parts) => ({
          simplified: parts[0],
          traditional: parts[1],
          pinyin: parts[2],
        })),
      }
    }),
    examples: splitItems(examples).map((parts) => ({
      sentenceIndex: Number(parts[0]),
      startOffset: Number(parts[1]),
    })),
  }
}

export function encodeSentenceRecord({
  zh,
  pinyin,
  en,
}: SentenceRecord): string {
  return joinFields([zh, pinyin, en])
}

export function decodeSentenceRecord(text: string): SentenceRecord {
  const [zh, pinyin, en] = text.split(FIELD_SEPARATOR)
  return { zh, pinyin, en }
}
