export {
  type ConvertedToken,
  convertScript,
  convertTokens,
} from './dictionary/convert-script'
export { findMatches } from './dictionary/find-matches'
export { type Dictionary, DICTIONARY_FORMAT_VERSION } from './dictionary/format'
export { findWordById, getEntries, getWords } from './dictionary/lookup'
export { openDictionary } from './dictionary/open-dictionary'
export { searchEntries, searchWords } from './dictionary/search'
export { segmentText } from './dictionary/segment-text'
export type {
  DictEntry,
  DictWord,
  Example,
  MeasureWord,
  Token,
} from './dictionary/types'
export {
  type ExportCard,
  type ExportField,
  formatAnkiExport,
} from './saved-words/anki-export'
export type { ChineseScript } from './settings/settings-schema'
export { splitSpeechChunks } from './speech/speech-chunks'
