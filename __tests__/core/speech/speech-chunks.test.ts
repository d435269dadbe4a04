import { array, assert, constantFrom, oneof, property } from 'fast-check'

import { splitSpeechChunks } from '@/core/speech/speech-chunks'
import {
  createPageSource,
  createSpeechSource,
  findSentenceIndex,
} from '@/core/speech/speech-source'

function splitText(text: string) {
  return splitSpeechChunks(text).map(({ startOffset, endOffset }) =>
    text.slice(startOffset, endOffset),
  )
}

const repeatHanzi = (count: number) => '好'.repeat(count)

describe('splitSpeechChunks', () => {
  it.each([
    ['cuts at sentence ends', ['你好。', '他是谁？', '快走！']],
    ['keeps closing quotes with their sentence', ['他说：“好。”', '我走了。']],
    ['keeps a decimal point inside its sentence', ['圆周率是3.14。', '对。']],
    [
      'cuts a first sentence over 30 characters at a clause',
      [`${repeatHanzi(20)}，`, `${repeatHanzi(20)}。`],
    ],
    [
      'keeps a later sentence of 60 characters whole',
      ['好。', `${repeatHanzi(29)}，${repeatHanzi(29)}。`],
    ],
    [
      'cuts a sentence with no clause by length',
      [repeatHanzi(30), repeatHanzi(60), repeatHanzi(5)],
    ],
    ['cuts before a number that spans the limit', [repeatHanzi(28), '3.14好']],
    ['cuts before a full-width number', [repeatHanzi(28), '３．１４好']],
    [
      'cuts before a Latin word that spans the limit',
      [repeatHanzi(27), 'iPhone'],
    ],
    [
      'cuts before a surrogate pair that spans the limit',
      [repeatHanzi(29), '𩽾𩾌'],
    ],
    ['leaves final punctuation a word to follow', [repeatHanzi(29), '好。”']],
    ['keeps an opening quote with the next word', [repeatHanzi(29), '“好好”']],
  ])('%s', (_, expectedChunks) => {
    expect(splitText(expectedChunks.join(''))).toEqual(expectedChunks)
  })

  it.each(['', ' \n\u3000', '……', '***\n— — —', '🎉'])(
    'finds nothing to say in %j',
    (text) => {
      expect(splitSpeechChunks(text)).toEqual([])
    },
  )

  it('leaves out blank lines, indentation and separators', () => {
    expect(splitText('标题\r\n\n* * *\n\u3000\u3000正文。')).toEqual([
      '标题',
      '正文。',
    ])
  })

  it('keeps every sentence of a long line whole', () => {
    const chunks = splitText('他说：“今天是3.14。”'.repeat(1_000))

    expect(new Set(chunks)).toEqual(new Set(['他说：“今天是3.14。”']))
  })

  it('keeps every number whole in a long text with no punctuation', () => {
    const chunks = splitText('好好好3.14'.repeat(2_000))

    expect(chunks.join('|').match(/3\.14/g)).toHaveLength(2_000)
  })
})

describe('splitSpeechChunks on generated text', () => {
  const words = constantFrom('学习', '𩽾', '是3.14', ' iPhone', repeatHanzi(25))
  const marks = constantFrom(...'。！？，、；…“”" \n🎉', '—'.repeat(70))
  const texts = array(oneof(words, words, marks), {
    maxLength: 700,
    size: 'max',
  }).map((parts) => parts.join(''))
  const checkTexts = (checkText: (text: string) => void) =>
    assert(property(texts, checkText), { seed: 7, numRuns: 100 })
  const keepSpeakable = (text: string) => text.replace(/[^\p{L}\p{N}]/gu, '')

  it('covers all the speakable text once, in order', () => {
    checkTexts((text) => {
      expect(splitText(text).map(keepSpeakable).join('')).toBe(
        keepSpeakable(text),
      )
    })
  })

  it('returns ranges that never overlap', () => {
    checkTexts((text) => {
      const offsets = splitSpeechChunks(text).flatMap((range) => [
        range.startOffset,
        range.endOffset,
      ])
      expect(offsets).toEqual([...offsets].sort((left, right) => left - right))
    })
  })

  it('stays within 30 characters at first and 60 later', () => {
    checkTexts((text) => {
      const longChunks = splitText(text).filter(
        (chunk, index) => chunk.length > (index === 0 ? 30 : 60),
      )
      expect(longChunks).toEqual([])
    })
  })

  it('gives every chunk something to say', () => {
    checkTexts((text) => {
      expect(splitText(text).map(keepSpeakable)).not.toContain('')
    })
  })

  it('never cuts a decimal number', () => {
    checkTexts((text) => {
      expect(splitText(text).join('|').match(/3\.14/g)).toEqual(
        text.match(/3\.14/g),
      )
    })
  })
})

describe('speech source', () => {
  it.each([
    [0, 0],
    [2, 0],
    [3, 1],
    [6, 1],
    [99, 1],
  ])('maps offset %d to sentence %d', (offset, expectedIndex) => {
    const source = createSpeechSource('你好。\n\n再见。')

    expect(findSentenceIndex(source, offset)).toBe(expectedIndex)
  })

  it('finds the same sentences in slices as at once', async () => {
    const text = '你好。他说"再见。"\n'.repeat(2_000)

    expect(await createPageSource(text)).toEqual(createSpeechSource(text))
  })
})
