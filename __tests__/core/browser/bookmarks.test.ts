import {
  createMemoryStorage,
  createSeededStorage,
} from '@/__tests__/support/memory-storage'
import { createBackupText, parseBackupText } from '@/core/backup/backup-file'
import { restoreBackup } from '@/core/backup/restore'
import {
  findBookmark,
  planBookmarkRemoval,
  planBookmarkWrite,
  readBookmarks,
} from '@/core/browser/bookmarks'

const BOOKMARK = {
  id: '1',
  url: 'https://example.com/tea',
  title: '茶',
  createdAt: '2027-01-01T00:00:00.000Z',
}

async function listTitles(storage) {
  return (await readBookmarks(storage)).map(({ title }) => title)
}

async function removeFirstBookmark(storage) {
  const [bookmark] = await readBookmarks(storage)
  await storage.applyChanges(planBookmarkRemoval(bookmark))
}

async function transferBackup(source, target) {
  const result = parseBackupText(await createBackupText(source))
  if (!result.ok) throw new Error(`Invalid backup: ${result.error}`)
  await restoreBackup(target, result.value)
}

it('lists a new bookmark before the defaults', async () => {
  const storage = createMemoryStorage()

  await storage.applyChanges(planBookmarkWrite(BOOKMARK))

  expect(await listTitles(storage)).toEqual([
    '茶',
    'Wikipedia',
    'BBC News',
    'Wikisource',
    'CNA',
  ])
})

it('does not bring a removed default back', async () => {
  const storage = createMemoryStorage()

  await removeFirstBookmark(storage)

  expect(await listTitles(storage)).not.toContain('Wikipedia')
})

it('keeps no record of a removed bookmark that the learner added', async () => {
  const storage = createSeededStorage({ 'bookmark:1': BOOKMARK })

  await removeFirstBookmark(storage)

  expect(await storage.listKeys('')).toEqual([])
})

it('skips a record whose address is not a web address', async () => {
  const storage = createSeededStorage({
    'bookmark:1': { ...BOOKMARK, url: 'javascript:alert(1)' },
  })

  expect(await listTitles(storage)).not.toContain('茶')
})

it('finds the bookmark of a page at any of its fragments', () => {
  expect(findBookmark([BOOKMARK], `${BOOKMARK.url}#history`)).toBe(BOOKMARK)
})

describe('backup', () => {
  it('restores a bookmark on another device', async () => {
    const target = createMemoryStorage()

    await transferBackup(
      createSeededStorage({ 'bookmark:1': BOOKMARK }),
      target,
    )

    expect(await readBookmarks(target)).toContainEqual(BOOKMARK)
  })

  it('keeps a default removed on another device', async () => {
    const [source, target] = [createMemoryStorage(), createMemoryStorage()]
    await removeFirstBookmark(source)

    await transferBackup(source, target)

    expect(await listTitles(target)).not.toContain('Wikipedia')
  })

  it('does not duplicate an address that is already bookmarked', async () => {
    const target = createSeededStorage({
      'bookmark:2': { ...BOOKMARK, id: '2' },
    })

    await transferBackup(
      createSeededStorage({ 'bookmark:1': BOOKMARK }),
      target,
    )

    expect(await target.listKeys('bookmark:')).toEqual(['bookmark:2'])
  })
})
