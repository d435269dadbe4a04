import { readPackageFile } from './source-files'

/** `partOfSpeech` is an ICTCLAS tag, such as `v` or `ns`. */
export type WordStatistics = { frequency: number; partOfSpeech: string }

/** jieba's corpus counts, by Simplified word. */
export function readWordStatistics(): Map<string, WordStatistics> {
  const lines = readPackageFile('@node-rs/jieba/dict.txt').trim().split('\n')
  return new Map(
    lines.map((line) => {
      const [word, frequency, partOfSpeech] = line.trim().split(' ')
      return [word, { frequency: Number(frequency), partOfSpeech }]
    }),
  )
}
