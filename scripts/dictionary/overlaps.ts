// Compiles data/segmentation-overlaps.tsv into keys of the headword trie. An
// overlap is a text with a slash after each token that it fixes: 十/分钟.
import { convertToHongKong, convertToOpenCc, convertToTaiwan } from './opencc'
import type { DataLine, ReportFault } from './source-files'
import type { TrieKey } from './table-builders'

type TrieKeys = Map<string, TrieKey>

const OVERLAP = /^([^/]+\/){1,2}[^/]+$/

/** Every token of a line, before every text that follows it. */
function listOverlaps({ fields: [tokens, texts = ''] }: DataLine): string[] {
  return tokens
    .split(/\s+/)
    .flatMap((token) => texts.split(/\s+/).map((text) => `${token}/${text}`))
}

function parseOverlap(overlap: string): { key: string; tokens: string[] } {
  const parts = overlap.split('/')
  return { key: parts.join(''), tokens: parts.slice(0, -1) }
}

function isToken(keys: TrieKeys, text: string): boolean {
  const item = keys.get(text)
  return item !== undefined && !item.isExcluded && !item.tokenLengths
}

function findFaultCause(keys: TrieKeys, overlap: string): string | null {
  if (!OVERLAP.test(overlap)) {
    return `"${overlap}" is not token/text or token/token/text`
  }
  const { key, tokens } = parseOverlap(overlap)
  const invalidToken = tokens.find((token) => !isToken(keys, token))
  if (invalidToken) return `"${invalidToken}" is never a token`
  if (isToken(keys, key)) return `"${overlap}" would exclude the word ${key}`
  if (keys.get(key)?.tokenLengths) return `${key} is already listed`
  return null
}

function addOverlap(keys: TrieKeys, overlap: string): void {
  const { key, tokens } = parseOverlap(overlap)
  keys.set(key, {
    key,
    value: keys.get(key)?.value ?? null,
    tokenLengths: tokens.map((token) => token.length),
  })
}

/** `headwordKeys`, and a key for each overlap of `lines` in either script. */
export function addOverlaps(
  headwordKeys: TrieKey[],
  lines: DataLine[],
  reportFault: ReportFault,
): TrieKey[] {
  const keys: TrieKeys = new Map(headwordKeys.map((item) => [item.key, item]))
  for (const line of lines) {
    for (const overlap of listOverlaps(line)) {
      const cause = findFaultCause(keys, overlap)
      if (cause === null) addOverlap(keys, overlap)
      else reportFault(line.location, cause)
    }
  }
  const overlaps = lines.flatMap(listOverlaps)
  for (const convert of [convertToTaiwan, convertToHongKong, convertToOpenCc]) {
    for (const spelling of overlaps.map((overlap) => convert(overlap))) {
      if (findFaultCause(keys, spelling) === null) addOverlap(keys, spelling)
    }
  }
  return [...keys.values()]
}
