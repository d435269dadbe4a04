import { convertScript } from '../dictionary/convert-script'
import type { Dictionary } from '../dictionary/format'
import { findWordById } from '../dictionary/lookup'
import { getHeadword } from '../reader/word-summary'
import type { Settings } from '../settings/settings-schema'
import { formatPinyin } from '../text/pinyin-format'
import { processInSlices } from '../time-slicing'
import {
  type ExportCard,
  formatAnkiExport,
  mergeCardsByHeadword,
} from './anki-export'
import type { SavedWord } from './schemas'

export type ExportContext = { dictionary: Dictionary; settings: Settings }

/** Null if the word has no translation, or one in another language. */
export function getStoredTranslation(
  word: SavedWord,
  lang: string,
): string | null {
  return word.translationLang === lang ? word.translation : null
}

function formatExamples(
  word: SavedWord,
  { dictionary, settings }: ExportContext,
): string {
  const examples = findWordById(dictionary, word.entryId)?.examples ?? []
  const text = examples.map(({ zh }) => zh).join(' ')
  return settings.script === 'simp'
    ? text
    : convertScript(dictionary, text, 'trad')
}

function buildExportCard(word: SavedWord, context: ExportContext): ExportCard {
  const { settings } = context
  return {
    headword: getHeadword(word, settings),
    pinyin: formatPinyin(word.pinyin),
    definition: word.defs.join('; '),
    translation: getStoredTranslation(word, settings.nativeLang) ?? '',
    // Examples are the only field that costs a dictionary read.
    examples: settings.exportFields.includes('examples')
      ? formatExamples(word, context)
      : '',
    contextSentence: word.contextSentence ?? '',
  }
}

/** The card in the first line of the export, or null if `words` is empty. */
export function buildPreviewCard(
  words: SavedWord[],
  context: ExportContext,
): ExportCard | null {
  if (words.length === 0) return null
  const headword = getHeadword(words[0], context.settings)
  const cards = words
    .filter((word) => getHeadword(word, context.settings) === headword)
    .map((word) => buildExportCard(word, context))
  return mergeCardsByHeadword(cards)[0]
}

/** Uses the fields and the layout in `context.settings`. */
export async function createExportText(
  words: SavedWord[],
  context: ExportContext,
): Promise<string> {
  const cards: ExportCard[] = []
  await processInSlices(words, (word) => {
    cards.push(buildExportCard(word, context))
  })
  const { exportFields: fields, exportLayout: layout } = context.settings
  return formatAnkiExport(cards, { fields, layout })
}
