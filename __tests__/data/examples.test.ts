import { dictionary } from '@/__tests__/support/dictionary'
import { getWords } from '@/core'
import {
  NEW_HSK_FILES,
  readOldHskListings,
} from '@/scripts/dictionary/hsk-levels'
import {
  parseWordField,
  readDataLines,
} from '@/scripts/dictionary/source-files'

/** For each line that has an entry, the reading with the most examples. */
function readWords(filePaths) {
  return filePaths.flatMap(readDataLines).flatMap(({ fields }) => {
    const { headword, pinyin } = parseWordField(fields[0])
    return getWords(dictionary, headword)
      .filter((word) => pinyin === '' || word.pinyin.toLowerCase() === pinyin)
      .sort((left, right) => right.examples.length - left.examples.length)
      .slice(0, 1)
  })
}

describe('examples', () => {
  it('cover every New HSK word', () => {
    const words = readWords(NEW_HSK_FILES).filter(
      (word) => word.examples.length === 0,
    )

    expect(words.map((word) => `${word.simplified} ${word.pinyin}`)).toEqual([])
  })

  it('cover every Old HSK word', () => {
    const listings = readOldHskListings().filter(({ headword }) => {
      const words = getWords(dictionary, headword)
      return (
        words.length > 0 && words.every((word) => word.examples.length === 0)
      )
    })

    expect(listings).toEqual([])
  })

  it('number three for at least 90% of the words at levels 1 to 3', () => {
    const words = readWords(NEW_HSK_FILES.slice(0, 3))
    const completeWords = words.filter((word) => word.examples.length === 3)

    expect(completeWords.length / words.length).toBeGreaterThanOrEqual(0.9)
  })

  it('mark the range of their word', () => {
    const words = readWords(NEW_HSK_FILES).filter(({ simplified, examples }) =>
      examples.some(
        ({ zh, startOffset, endOffset }) =>
          zh.slice(startOffset, endOffset) !== simplified,
      ),
    )

    expect(words).toEqual([])
  })
})
