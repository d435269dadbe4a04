import { buildUtterance, timeWords } from '@/core/speech/utterance'

const createRange = (startOffset: number, endOffset: number) => ({
  startOffset,
  endOffset,
})
const createToken = (text: string, start: number, end: number) => ({
  text,
  start,
  end,
})

describe('buildUtterance', () => {
  it('says a converted word, and keeps its original range', () => {
    const utterance = buildUtterance('内存大', [
      { ...createRange(0, 2), displayText: '記憶體' },
      createRange(2, 3),
    ])

    expect(utterance).toEqual({
      text: '記憶體大',
      words: [
        { range: createRange(0, 2), offset: 0 },
        { range: createRange(2, 3), offset: 3 },
      ],
    })
  })

  it('treats numbers and Latin words as words', () => {
    const { words } = buildUtterance('GDP涨3.5%', [createRange(3, 4)])

    expect(words.map(({ range }) => range)).toEqual([
      createRange(0, 3),
      createRange(3, 4),
      createRange(4, 8),
    ])
  })

  it('says the Latin letter of a Chinese word once', () => {
    expect(buildUtterance('T恤', [createRange(0, 2)]).text).toBe('T恤')
  })
})

describe('timeWords', () => {
  const utterance = buildUtterance('我学习了', [
    createRange(0, 1),
    createRange(1, 3),
    createRange(3, 4),
  ])
  const listStartTimes = (tokens) =>
    timeWords(utterance, tokens, 800).map(({ startMs }) => startMs)

  it('starts a word with the token of its first character', () => {
    const tokens = [
      createToken('我', 50, 100),
      createToken('学', 130, 400),
      createToken('习', 400, 500),
      createToken('了', 700, 800),
    ]

    expect(listStartTimes(tokens)).toEqual([50, 130, 700])
  })

  it('divides a token that spans two words', () => {
    const tokens = [createToken('我学', 0, 100), createToken('习了', 100, 700)]

    expect(listStartTimes(tokens)).toEqual([0, 50, 400])
  })

  it.each([
    ['missing', []],
    ['for another text', [createToken('你好', 0, 100)]],
    [
      'out of order',
      [createToken('我学', 500, 800), createToken('习了', 0, 500)],
    ],
    ['negative', [createToken('我学习了', -400, 400)]],
    ['all zero', [createToken('我学', 0, 0), createToken('习了', 0, 0)]],
    ['longer than the audio', [createToken('我学习了', 0, 1_600)]],
  ])('estimates by character count when timings are %s', (_, tokens) => {
    expect(listStartTimes(tokens)).toEqual([0, 200, 600])
  })

  it('counts a surrogate pair as one character', () => {
    const words = timeWords(
      buildUtterance('𩽾贵', [createRange(0, 2), createRange(2, 3)]),
      [],
      600,
    )

    expect(words[1].startMs).toBe(300)
  })
})
