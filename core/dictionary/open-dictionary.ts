import {
  alignByteLength,
  type Dictionary,
  DICTIONARY_FORMAT_VERSION,
  DICTIONARY_MAGIC,
  type DictionaryTables,
  HEADER_BYTE_LENGTH,
  HEADER_FIELD_COUNT,
  HEADER_FIELDS,
  type Section,
  SECTION_ALIGNMENT,
  SECTIONS,
} from './format'
import { decodeText } from './tables'

/** Covers nearly all running text, and holds under 2 MB when full. */
const PINYIN_CACHE_SIZE = 32_000

function assertEqual(name: string, actual: number, expected: number): void {
  if (actual !== expected) {
    throw new Error(
      `Invalid dictionary ${name}: expected ${expected}, received ${actual}`,
    )
  }
}

function readHeader(bytes: Uint8Array): Uint32Array {
  if (bytes.length < HEADER_BYTE_LENGTH) {
    throw new Error(
      `Invalid dictionary header: expected ${HEADER_BYTE_LENGTH} bytes, received ${bytes.length}`,
    )
  }
  const header = new Uint32Array(
    bytes.buffer,
    bytes.byteOffset,
    HEADER_FIELD_COUNT,
  )
  assertEqual('magic', header[HEADER_FIELDS.magic], DICTIONARY_MAGIC)
  const formatVersion = header[HEADER_FIELDS.formatVersion]
  if (formatVersion !== DICTIONARY_FORMAT_VERSION) {
    throw new Error(
      `Unsupported dictionary formatVersion: expected ${DICTIONARY_FORMAT_VERSION}, received ${formatVersion}`,
    )
  }
  assertEqual('sizeBytes', bytes.length, header[HEADER_FIELDS.sizeBytes])
  return header
}

/** Checks that the sections of a list table or a trie agree in length. */
function validateTable(name: string, table: Record<string, Section>): void {
  const { starts, items, rootChildren, labels, childStarts, values } = table
  if (starts) {
    assertEqual(`${name}.items length`, items.length, starts[starts.length - 1])
  }
  if (labels) {
    const nodeCount = labels.length
    assertEqual(`${name}.rootChildren length`, rootChildren.length, 0x10000)
    assertEqual(`${name}.values length`, values.length, nodeCount)
    assertEqual(`${name}.childStarts end`, childStarts[nodeCount], nodeCount)
  }
}

function readTables(bytes: Uint8Array, header: Uint32Array): DictionaryTables {
  const byteLengths = header.subarray(HEADER_FIELDS.firstSectionLength)
  const totalByteLength = byteLengths.reduce(
    (total, byteLength) => total + alignByteLength(byteLength),
    HEADER_BYTE_LENGTH,
  )
  assertEqual('total section length', totalByteLength, bytes.length)

  const tables: Record<string, Record<string, Section>> = {}
  let byteOffset = bytes.byteOffset + HEADER_BYTE_LENGTH
  SECTIONS.forEach(({ tableName, sectionName, SectionType }, index) => {
    const length = byteLengths[index] / SectionType.BYTES_PER_ELEMENT
    assertEqual(
      `${tableName}.${sectionName} length`,
      length,
      Math.floor(length),
    )
    tables[tableName] ??= {}
    tables[tableName][sectionName] = new SectionType(
      bytes.buffer,
      byteOffset,
      length,
    )
    byteOffset += alignByteLength(byteLengths[index])
  })
  for (const [name, table] of Object.entries(tables)) validateTable(name, table)
  return tables as DictionaryTables
}

/** Checks that the tables which share an index have the same row count. */
function validateRowCounts(tables: DictionaryTables): void {
  const { words, entries, rules, conditions, englishPostings } = tables
  const rowCountsByIndex = {
    word: [
      ...Object.values(words).map((section) => section.length),
      tables.wordSyllables.starts.length - 1,
      tables.wordRecords.starts.length - 1,
      tables.pinyinIndex.wordIndexes.length,
    ],
    entry: Object.values(entries).map((section) => section.length),
    homograph: [tables.homographs.starts.length - 1, rules.starts.length - 1],
    rule: [rules.items.length, conditions.starts.length - 1],
    condition: [
      conditions.items.length,
      conditions.isNegated.length,
      conditions.classMasks.length,
      tables.conditionWords.starts.length - 1,
    ],
    term: [
      tables.englishTerms.starts.length - 1,
      englishPostings.starts.length - 1,
      englishPostings.exactCounts.length,
    ],
  }
  for (const [name, rowCounts] of Object.entries(rowCountsByIndex)) {
    for (const rowCount of rowCounts) {
      assertEqual(`${name} count`, rowCount, rowCounts[0])
    }
  }
}

/**
 * Creates views over `bytes`, which must not change afterwards. Throws on a
 * file that is truncated, inconsistent or of another format version.
 */
export function openDictionary(bytes: Uint8Array): Dictionary {
  const alignedBytes =
    bytes.byteOffset % SECTION_ALIGNMENT === 0 ? bytes : new Uint8Array(bytes)
  const header = readHeader(alignedBytes)
  const tables = readTables(alignedBytes, header)
  validateRowCounts(tables)
  return {
    ...tables,
    version: header[HEADER_FIELDS.version],
    wordCount: tables.words.classes.length,
    syllables: decodeText(tables.syllableNames.text).split(' '),
    pinyinCache: new Array(PINYIN_CACHE_SIZE).fill(null),
  }
}
