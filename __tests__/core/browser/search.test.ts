import { dictionary } from '@/__tests__/support/dictionary'
import { createVisit } from '@/__tests__/support/visits'
import { searchDictionary } from '@/core/browser/dictionary-search'
import { filterVisits } from '@/core/browser/page-search'
import { buildSuggestions } from '@/core/browser/suggestions'

const PAGE_URL = 'https://www.example.com/tea'
const VISIT = createVisit(PAGE_URL, '绿茶（Green）')

describe('searchDictionary', () => {
  it.each(['学习', ' 學習 ', 'xuexi'])('lists only matches for %j', (query) => {
    const { matches, ...others } = searchDictionary(dictionary, query)

    expect(matches[0].simplified).toBe('学习')
    expect(others).toEqual({
      segments: [],
      characters: [],
      canReadAsText: false,
    })
  })

  it('splits Chinese text with no entry into its characters', () => {
    expect(searchDictionary(dictionary, '茶猫')).toMatchObject({
      segments: [],
      characters: [
        { text: '茶', word: { pinyin: 'cha2' } },
        { text: '猫', word: { pinyin: 'mao1' } },
      ],
    })
  })

  it('lists each word of a sentence once', () => {
    const { segments } = searchDictionary(dictionary, '我喜欢猫，猫喜欢我。')

    expect(segments.map(({ simplified }) => simplified)).toEqual([
      '我',
      '喜欢',
      '猫',
    ])
  })

  it('offers to read a long text, and does not split it into characters', () => {
    expect(
      searchDictionary(dictionary, '我喜欢猫。'.repeat(10_000)),
    ).toMatchObject({
      canReadAsText: true,
      characters: [],
    })
  })

  it.each(['', ' ', 'qqqqzz', '？！'])('finds nothing for %j', (query) => {
    expect(searchDictionary(dictionary, query)).toEqual({
      matches: [],
      segments: [],
      characters: [],
      canReadAsText: false,
    })
  })
})

describe('filterVisits', () => {
  it.each(['', '绿茶', 'GREEN', 'ｔｅａ', '茶（', ' example　绿 ', PAGE_URL])(
    'finds a page by %j',
    (query) => {
      expect(filterVisits([VISIT], query)).toEqual([VISIT])
    },
  )

  it.each(['红茶', 'example 红', 'http', 'ww', '.*'])(
    'finds no page by %j',
    (query) => {
      expect(filterVisits([VISIT], query)).toEqual([])
    },
  )
})

describe('buildSuggestions', () => {
  const bookmark = {
    id: '1',
    url: PAGE_URL,
    title: '绿茶',
    createdAt: VISIT.visitedAt,
  }
  const sources = { dictionary, bookmarks: [bookmark], visits: [VISIT] }

  it('suggests a bookmarked page once', () => {
    expect(buildSuggestions('绿茶', sources)).toMatchObject({
      bookmarks: [bookmark],
      visits: [],
    })
  })

  it('suggests no word for an address', () => {
    expect(buildSuggestions('tea.cup', sources)).toMatchObject({
      url: 'https://tea.cup/',
      words: { matches: [] },
    })
  })
})
