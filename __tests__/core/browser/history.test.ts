import {
  createMemoryStorage,
  createSeededStorage,
} from '@/__tests__/support/memory-storage'
import { createVisit, createVisitRecords } from '@/__tests__/support/visits'
import {
  readLastPage,
  readScrollRatio,
  writeLastPage,
  writeScrollRatio,
} from '@/core/browser/reading-position'
import {
  applyVisitChanges,
  clearHistory,
  planVisit,
  planVisitRemoval,
  readVisits,
} from '@/core/browser/visits'

const PAGE = { kind: 'web', url: 'https://example.com/tea' } as const
const STORY = { kind: 'story', storyId: 'night-market' } as const
const TEXT = {
  kind: 'text',
  textId: '1',
  characterCount: 2,
  text: '你好',
} as const
const ARTICLE = {
  kind: 'article',
  url: PAGE.url,
  title: '茶',
  language: null,
  html: '<p>喝茶</p>',
} as const

let storage

beforeEach(() => {
  jest.useFakeTimers()
  storage = createMemoryStorage()
})

async function visitPage(source, title = '') {
  jest.advanceTimersByTime(1_000)
  await storage.applyChanges(
    planVisit(await readVisits(storage), source, title),
  )
}

async function listTitles() {
  return (await readVisits(storage)).map(({ title }) => title)
}

describe('visits', () => {
  it.each([
    ['again', PAGE],
    ['at a fragment', { ...PAGE, url: `${PAGE.url}#notes` }],
    ['in reader view', ARTICLE],
  ])('moves a page that is opened %s to the top', async (_, source) => {
    await visitPage(PAGE, '茶')
    await visitPage(STORY, '夜市')

    await visitPage(source, '茶')

    expect(await listTitles()).toEqual(['茶', '夜市'])
  })

  it('keeps the known title when a load reports none', async () => {
    await visitPage(PAGE, '茶')

    await visitPage(PAGE, '')

    expect(await listTitles()).toEqual(['茶'])
  })

  it('drops the oldest page past 1,000', async () => {
    const visits = Array.from({ length: 1_000 }, (_, index) =>
      createVisit(`https://example.com/${index}`, String(index), index),
    )
    storage = createSeededStorage(createVisitRecords(visits))

    await visitPage(PAGE, '茶')

    expect(await listTitles()).toEqual([
      '茶',
      ...visits.slice(0, 999).map(({ title }) => title),
    ])
  })

  it('drops the oldest text, and no web page, past 5,000,000 stored characters', async () => {
    await visitPage(PAGE, '茶')

    for (const textId of 'abcdefghijk') {
      await visitPage({ ...TEXT, textId, characterCount: 500_000 }, textId)
    }

    expect(await listTitles()).toEqual([...'kjihgfedcb茶'])
  })

  it('records no page whose address exceeds the length limit', () => {
    expect(
      planVisit([], { ...PAGE, url: PAGE.url + 'a'.repeat(5_000) }, ''),
    ).toEqual([])
  })

  it('updates a loaded list to what the store holds', async () => {
    await visitPage(PAGE)
    await visitPage(STORY)
    jest.advanceTimersByTime(1_000)
    const visits = await readVisits(storage)
    const changes = [
      ...planVisit(visits, PAGE, '茶'),
      ...planVisitRemoval(visits[0]),
    ]

    await storage.applyChanges(changes)

    expect(applyVisitChanges(visits, changes)).toEqual(
      await readVisits(storage),
    )
  })

  it('removes a text together with its content and position', async () => {
    await visitPage(TEXT)
    await writeScrollRatio(storage, TEXT, 0.5)
    const [visit] = await readVisits(storage)

    await storage.applyChanges(planVisitRemoval(visit))

    expect(await storage.listKeys('')).toEqual([])
  })

  it('leaves no record after the history is cleared', async () => {
    await visitPage(TEXT)
    await writeLastPage(storage, ARTICLE)

    await clearHistory(storage)

    expect(await storage.listKeys('')).toEqual([])
  })
})

describe('last page', () => {
  it.each([PAGE, STORY, TEXT, ARTICLE])(
    'restores a page of kind $kind',
    async (source) => {
      await visitPage(source)

      await writeLastPage(storage, source)

      expect(await readLastPage(storage)).toMatchObject(source)
    },
  )

  it('restores nothing for a text that is no longer stored', async () => {
    await writeLastPage(storage, TEXT)

    expect(await readLastPage(storage)).toBeNull()
  })
})

describe('scroll position', () => {
  it('keeps the positions of a page and of its reader view apart', async () => {
    await visitPage(PAGE)

    await writeScrollRatio(storage, PAGE, 0.2)
    await writeScrollRatio(storage, ARTICLE, 0.7)

    expect(await readScrollRatio(storage, PAGE)).toBe(0.2)
    expect(await readScrollRatio(storage, ARTICLE)).toBe(0.7)
  })

  it('stores none for a page that is not in the history', async () => {
    await writeScrollRatio(storage, PAGE, 0.2)

    expect(await storage.listKeys('')).toEqual([])
  })
})
