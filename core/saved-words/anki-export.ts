import type { Settings } from '../settings/settings-schema'
import { escapeHtml } from '../text/escape-html'

export type ExportField = Settings['exportFields'][number]
export type ExportLayout = Settings['exportLayout']
export type ExportCard = { headword: string } & Record<ExportField, string>
export type ExportOptions = { fields: ExportField[]; layout: ExportLayout }

/** In the order of the file's columns. */
export const EXPORT_FIELDS: ExportField[] = [
  'pinyin',
  'definition',
  'translation',
  'examples',
  'contextSentence',
]

const MERGED_VALUE_SEPARATOR = ' | '
const TAB_OR_NEWLINE = /\r\n|[\t\n\v\f\r\u0085\u2028\u2029]/g
/** A spreadsheet evaluates a cell that starts with one of these. */
const FORMULA_PREFIX = /^[=+\-@]/
/** Anki drops a row that starts with one of these. */
const ANKI_DIRECTIVE_PREFIX = /^(#|tags:)/

function flattenText(text: string): string {
  return text.replace(TAB_OR_NEWLINE, ' ')
}

function mergeCards(cards: ExportCard[]): ExportCard {
  if (cards.length === 1) return cards[0]
  const merged = { ...cards[0] }
  for (const field of EXPORT_FIELDS) {
    const values = new Set(cards.map((card) => card[field]).filter(Boolean))
    merged[field] = [...values].join(MERGED_VALUE_SEPARATOR)
  }
  return merged
}

/** Anki keys notes by their front, so 行 háng would overwrite 行 xíng. */
export function mergeCardsByHeadword(cards: ExportCard[]): ExportCard[] {
  const cardsByHeadword = new Map<string, ExportCard[]>()
  for (const card of cards) {
    const headword = flattenText(card.headword)
    const group = cardsByHeadword.get(headword)
    if (group) group.push(card)
    else cardsByHeadword.set(headword, [card])
  }
  return [...cardsByHeadword.values()].map(mergeCards)
}

function getCells(
  card: ExportCard,
  { fields, layout }: ExportOptions,
): string[] {
  const backValues = fields.map((field) => card[field])
  if (layout === 'columns') return [card.headword, ...backValues]
  // Anki reads a file as HTML if its first rows contain a tag. The div makes
  // that true of every file, so the escaping is always correct.
  const back = backValues.filter(Boolean).map(escapeHtml).join('<br>')
  return [escapeHtml(card.headword), `<div>${back}</div>`]
}

function encodeCell(cell: string, columnIndex: number): string {
  const text = flattenText(cell).replace(FORMULA_PREFIX, ' $&')
  const needsQuotes =
    text.includes('"') ||
    (columnIndex === 0 && ANKI_DIRECTIVE_PREFIX.test(text))
  return needsQuotes ? `"${text.replace(/"/g, '""')}"` : text
}

/** Returns tab-separated text with one line per distinct headword and no header. */
export function formatAnkiExport(
  cards: ExportCard[],
  options: ExportOptions,
): string {
  return mergeCardsByHeadword(cards)
    .map((card) => getCells(card, options).map(encodeCell).join('\t'))
    .join('\n')
}

/** Keeps only the letters and digits of `folderName`, so that it is never a path. */
export function createExportFileName(folderName: string): string {
  const nameParts = folderName.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? []
  return `${['Diandu', ...nameParts].join('-')}.tsv`
}
