import { sortByKeys } from './collections'
import { findWord, type Headwords } from './headwords'
import { readDataLines, type ReportFault } from './source-files'

/** Moves the definitions in data/sense-order.tsv, and their entries, first. */
export function applySenseOrder(
  headwords: Headwords,
  reportFault: ReportFault,
): void {
  for (const { location, fields } of readDataLines('data/sense-order.tsv')) {
    const [wordField, ...prefixes] = fields
    const word = findWord(headwords, wordField)
    if (!word) {
      reportFault(location, `no entry is "${wordField}"`)
      continue
    }
    const defs = word.entries.flatMap((entry) => entry.defs)
    const leadingDefs = prefixes.flatMap((prefix) => {
      const definition =
        defs.find((text) => text === prefix) ??
        defs.find((text) => text.startsWith(prefix))
      if (!definition) {
        reportFault(location, `no definition starts with "${prefix}"`)
      }
      return definition ?? []
    })
    const getPosition = (definition: string): number =>
      leadingDefs.includes(definition)
        ? leadingDefs.indexOf(definition)
        : Infinity

    for (const entry of word.entries) {
      entry.defs = sortByKeys(entry.defs, (text) => [getPosition(text)])
    }
    word.entries = sortByKeys(word.entries, (entry) => [
      entry.redirect !== null,
      getPosition(entry.defs[0]),
    ])
  }
}
