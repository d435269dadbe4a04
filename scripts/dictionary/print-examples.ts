// Usage: npx tsx scripts/dictionary/print-examples.ts [file.tsv ...]
// Prints each example with its Pinyin, for review, and the faults to stderr.
import { readBuiltDictionary } from './dictionary-file'
import { parseExamples, readExampleLines } from './example-checks'
import { readDataLines } from './source-files'

const filePaths = process.argv.slice(2)
const lines =
  filePaths.length > 0 ? filePaths.flatMap(readDataLines) : readExampleLines()

const sentences = parseExamples(
  readBuiltDictionary(),
  lines,
  (location, cause) => {
    console.error(`${location}: ${cause}`)
    process.exitCode = 1
  },
)
for (const { location, zh, pinyin, en } of sentences) {
  console.log([location, zh, pinyin, en].join('\t'))
}
