import { readdirSync, readFileSync } from 'node:fs'

import { dictionary } from '@/__tests__/support/dictionary'
import { segmentText } from '@/core'

describe('stories', () => {
  it.each(readdirSync('data/stories'))(
    '%s has at least 90%% of its tokens within its level',
    (fileName) => {
      const { level, paragraphs } = JSON.parse(
        readFileSync(`data/stories/${fileName}`, 'utf8'),
      )
      const tokens = segmentText(dictionary, paragraphs.join('\n'))
      const knownTokens = tokens.filter(
        ({ hskNew }) => hskNew !== null && hskNew <= level,
      )

      expect(knownTokens.length / tokens.length).toBeGreaterThanOrEqual(0.9)
    },
  )
})
