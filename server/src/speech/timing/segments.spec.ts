import { describe, expect, it } from 'vitest'

import { splitSegments } from './segments.js'
import { joinTokens, tokenizeText } from './text-tokens.js'

describe('splitSegments above maxSyllableCount', () => {
  it.each([
    ['prefers a clause boundary', '好，我们回家。', 4, ['好，', '我们回家。']],
    ['keeps a word together', '我们喜欢银行', 5, ['我们喜欢', '银行']],
    ['splits a word that is too long', '银行', 1, ['银', '行']],
    ['keeps an oversized token whole', '是123456吗', 3, ['是', '123456', '吗']],
  ])('%s', (_title, text, maxSyllableCount, expectedTexts) => {
    const segments = splitSegments(tokenizeText(text), {
      unit: 'sentence',
      maxSyllableCount,
    })

    expect(segments.map(joinTokens)).toEqual(expectedTexts)
  })
})
