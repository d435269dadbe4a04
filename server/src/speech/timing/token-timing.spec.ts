import { describe, expect, it } from 'vitest'

import { createToneSequence } from '../../../test/support/tone.js'
import { tokenizeText } from './text-tokens.js'
import { alignTokens } from './token-timing.js'

describe('alignTokens', () => {
  it.each([
    [
      'divides speech by syllable count',
      '2024年',
      [100, 1000, 100],
      [100, 900, 900, 1100],
    ],
    [
      'matches pauses to clauses',
      '好，走',
      [0, 200, 300, 500],
      [0, 200, 500, 1000],
    ],
    [
      'ignores a stop consonant',
      '好，走',
      [0, 100, 50, 100, 300, 200],
      [0, 250, 550, 750],
    ],
    [
      'ignores a pause without punctuation',
      '你好',
      [100, 200, 300, 500],
      [100, 600, 600, 1100],
    ],
    ['uses the whole of silent audio', '你好', [600], [0, 300, 300, 600]],
  ])('%s', (_title, text, durationsMs, expectedTimesMs) => {
    const tokens = alignTokens(
      tokenizeText(text),
      createToneSequence(...durationsMs),
    )

    expect(tokens.flatMap(({ start, end }) => [start, end])).toEqual(
      expectedTimesMs,
    )
  })

  it('clamps engine times that overlap or exceed the audio', () => {
    const engineSpans = [
      { startMs: -20, endMs: 300 },
      { startMs: 250, endMs: 900 },
    ]

    expect(
      alignTokens(
        tokenizeText('你好'),
        createToneSequence(0, 500),
        engineSpans,
      ),
    ).toEqual([
      { text: '你', start: 0, end: 300 },
      { text: '好', start: 300, end: 500 },
    ])
  })
})
