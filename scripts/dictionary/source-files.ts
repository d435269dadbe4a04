import { readFileSync } from 'node:fs'
import path from 'node:path'

/** `location` is `<file>:<line number>`. */
export type DataLine = { location: string; fields: string[] }

/** Records a fault in our data, so that one build reports all of them. */
export type ReportFault = (location: string, cause: string) => void

/** The tab-separated fields of each line, without blank and `#` lines. */
export function parseDataLines(filePath: string, text: string): DataLine[] {
  return text.split('\n').flatMap((line, index) => {
    const content = line.trim()
    if (content === '' || content.startsWith('#')) return []
    return {
      location: `${filePath}:${index + 1}`,
      fields: content.split('\t').map((field) => field.trim()),
    }
  })
}

export function readDataLines(filePath: string): DataLine[] {
  return parseDataLines(filePath, readFileSync(filePath, 'utf8'))
}

/** `长 chang2`, or `学习` with an empty `pinyin`. */
export function parseWordField(wordField: string): {
  headword: string
  pinyin: string
} {
  const [headword, ...syllables] = wordField.split(/\s+/)
  return { headword, pinyin: syllables.join(' ').toLowerCase() }
}

/** The data packages are read as text, so that none of their code runs. */
export function readPackageFile(filePath: string): string {
  return readFileSync(path.join('node_modules', filePath), 'utf8')
}
