import { dictionary } from '@/__tests__/support/dictionary'
import { createTestReader } from '@/__tests__/support/reader'
import { getWords } from '@/core'
import { createPrestudySession } from '@/core/reader/prestudy-session'
import { getKnownRatio } from '@/core/reader/prestudy-summary'

const TEXT = '傍晚我很忙。夜市很大，我喜欢夜市。'
const NIGHT_MARKET_ID = getWords(dictionary, '夜市')[0].id

async function openPrestudy(text: string | null, records = {}) {
  const { controller, storage } = await createTestReader({}, records)
  const setHighlight = jest.fn()
  const prestudy = createPrestudySession({
    controller,
    page: {
      extractContent: async () =>
        text && { text, sourceUrl: null, setHighlight },
    },
    onNotice: jest.fn(),
  })
  await prestudy.open()
  const { model } = prestudy.getState()
  return { prestudy, model, controller, storage, setHighlight }
}

it('lists the words above the level, most frequent first', async () => {
  const { model } = await openPrestudy(TEXT)

  expect(model.words).toMatchObject([
    { headword: '夜市', occurrenceCount: 2 },
    { headword: '傍晚', occurrenceCount: 1 },
  ])
})

it('counts both scripts of a word as one', async () => {
  const { model } = await openPrestudy('热闹，熱鬧')

  expect(model.words).toMatchObject([{ occurrenceCount: 2 }])
})

it('leaves out a word marked as known', async () => {
  const { model } = await openPrestudy(TEXT, {
    [`knownWord:${NIGHT_MARKET_ID}`]: {},
  })

  expect(model.words).toMatchObject([{ headword: '傍晚' }])
})

it('gives the share of tokens that the learner knows', async () => {
  const { model } = await openPrestudy('我很喜欢夜市')

  expect(getKnownRatio(model)).toBe(0.75)
})

it('highlights the first occurrence in a long text', async () => {
  const { prestudy, model, setHighlight } = await openPrestudy(
    `${'我很忙。'.repeat(2_000)}夜市`,
  )

  prestudy.revealWord(model.words[0])

  expect(setHighlight).toHaveBeenCalledWith('lookup', {
    startOffset: 8_000,
    endOffset: 8_002,
  })
})

it('saves a word with its first sentence', async () => {
  const { prestudy, model, controller } = await openPrestudy(TEXT)

  await prestudy.toggleSaved(model.words[0])

  const { savedWord } = await controller.getWordStatus(NIGHT_MARKET_ID)
  expect(savedWord.contextSentence).toBe('夜市很大，我喜欢夜市。')
})

it('saves every listed word', async () => {
  const { prestudy, storage } = await openPrestudy(TEXT)

  await prestudy.saveAll()

  expect(await storage.records.listKeys('savedWord:')).toHaveLength(2)
})

it.each([
  ['Only English here.', 'noChineseText'],
  [null, 'failed'],
])('reports the content %j as %s', async (text, status) => {
  const { prestudy } = await openPrestudy(text)

  expect(prestudy.getState()).toEqual({ status })
})
