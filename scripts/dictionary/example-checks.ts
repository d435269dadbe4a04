import { readdirSync } from 'node:fs'

import { type Dictionary, getWords, type Token } from '@/core'
import type { SentenceRecord } from '@/core/dictionary/word-records'

import { groupBy } from './collections'
import {
  type ExampleToken,
  formatSentencePinyin,
  segmentExample,
} from './example-pinyin'
import {
  type DataLine,
  parseWordField,
  readDataLines,
  type ReportFault,
} from './source-files'

export type ExampleSentence = SentenceRecord & {
  location: string
  headword: string
  tokens: ExampleToken[]
  /** The token of the word that the sentence was written for. */
  wordToken: Token | undefined
}

const EXAMPLE_DIRECTORY = 'data/examples'
const MAX_FRAME_COUNT = 3

export function readExampleLines(): DataLine[] {
  return readdirSync(EXAMPLE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.tsv'))
    .sort()
    .flatMap((fileName) => readDataLines(`${EXAMPLE_DIRECTORY}/${fileName}`))
}

function findWordToken(
  dictionary: Dictionary,
  { fields: [wordField, zh] }: DataLine,
  tokens: Token[],
  reportCause: (cause: string) => void,
): Token | undefined {
  const { headword, pinyin } = parseWordField(wordField)
  const texts = tokens.map((token) =>
    zh.slice(token.startOffset, token.endOffset),
  )
  const candidates = tokens.filter((_, index) => texts[index] === headword)
  const wordToken = candidates.find(
    (token) => pinyin === '' || token.pinyin === pinyin,
  )
  if (wordToken) return wordToken

  if (getWords(dictionary, headword).length === 0) {
    reportCause(`no entry is "${headword}"`)
  } else if (candidates.length === 0) {
    reportCause(`"${headword}" is not a token of ${texts.join('/')}`)
  } else {
    reportCause(
      `"${headword}" is read ${candidates[0].pinyin}, expected ${pinyin}, in ${zh}`,
    )
  }
  return undefined
}

function parseExample(
  dictionary: Dictionary,
  line: DataLine,
  reportFault: ReportFault,
): ExampleSentence {
  const { location, fields } = line
  const [wordField, zh = '', en = '', overrideField = ''] = fields
  const reportCause = (cause: string): void => reportFault(location, cause)

  if (!/[。！？][”’]?$/.test(zh)) {
    reportCause('the sentence has no end punctuation')
  }
  if (en === '') reportCause('the translation is missing')
  else if (!/[.!?]["”'’)]*$/.test(en)) {
    reportCause('the translation has no end punctuation')
  }

  const tokens = segmentExample(dictionary, zh, overrideField, reportCause)
  return {
    location,
    headword: parseWordField(wordField).headword,
    zh,
    pinyin: formatSentencePinyin(dictionary, zh, tokens),
    en,
    tokens,
    wordToken: findWordToken(dictionary, line, tokens, reportCause),
  }
}

/** Parses lines of data/examples, and reports every fault in them. */
export function parseExamples(
  dictionary: Dictionary,
  lines: DataLine[],
  reportFault: ReportFault,
): ExampleSentence[] {
  const sentences = lines.map((line) =>
    parseExample(dictionary, line, reportFault),
  )
  for (const [first, ...duplicates] of groupBy(
    sentences,
    ({ zh }) => zh,
  ).values()) {
    for (const { location } of duplicates) {
      reportFault(location, `the sentence repeats ${first.location}`)
    }
  }
  const frames = groupBy(sentences, ({ zh, headword }) =>
    zh.replaceAll(headword, '_'),
  )
  for (const [frame, group] of frames) {
    for (const { location } of group.slice(MAX_FRAME_COUNT)) {
      reportFault(location, `the frame ${frame} occurs ${group.length} times`)
    }
  }
  return sentences
}
