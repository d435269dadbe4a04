import {
  getCurrentEntry,
  INITIAL_TAB_HISTORY,
  listMountedEntries,
  moveInHistory,
  pushEntry,
  updateEntry,
} from '@/core/browser/tab-history'

function createHistory(...urls: string[]) {
  return urls.reduce(
    (history, url) => pushEntry(history, { kind: 'web', url }),
    INITIAL_TAB_HISTORY,
  )
}

it('keeps only the current page and the web page before it mounted', () => {
  const history = createHistory(
    'https://a.cn/',
    'https://b.cn/',
    'https://c.cn/',
  )

  expect(listMountedEntries(history).map(({ url }) => url)).toEqual([
    'https://b.cn/',
    'https://c.cn/',
  ])
})

it('returns to a mounted page without loading it again', () => {
  const history = createHistory('https://a.cn/', 'https://b.cn/')

  expect(getCurrentEntry(moveInHistory(history, -1))).toBe(history.entries[1])
})

it('returns to an unmounted page at its latest address', () => {
  const opened = createHistory('https://a.cn/')
  const navigated = updateEntry(opened, getCurrentEntry(opened).id, () => ({
    url: 'https://a.cn/2',
  }))

  const returned = moveInHistory(moveInHistory(navigated, -1), 1)

  expect(getCurrentEntry(returned).source).toMatchObject({
    url: 'https://a.cn/2',
  })
})

it('drops the forward entries when a page opens', () => {
  const history = moveInHistory(createHistory('https://a.cn/'), -1)

  const { entries } = pushEntry(history, { kind: 'web', url: 'https://b.cn/' })

  expect(entries.map(({ url }) => url)).not.toContain('https://a.cn/')
})
