import type { Bookmark } from './bookmarks'
import type { Visit } from './visits'

/** Keeps the items whose text contains every word of `query`. */
function filterByWords<Item>(
  items: Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const words = query.toLowerCase().match(/\S+/g)
  if (!words) return items
  // A Chinese keyboard types full-width letters, and titles have full-width marks.
  const wordForms = words.map((word) => [word, word.normalize('NFKC')])
  return items.filter((item) => {
    const text = getText(item).toLowerCase()
    return wordForms.every((forms) => forms.some((form) => text.includes(form)))
  })
}

/** Without this, "h" and "w" would match every address. */
function removeScheme(text: string): string {
  return text.trimStart().replace(/^(?:https?:\/\/)?(?:www\.)?/i, '')
}

export function filterBookmarks(
  bookmarks: Bookmark[],
  query: string,
): Bookmark[] {
  return filterByWords(
    bookmarks,
    removeScheme(query),
    ({ title, url }) => `${title} ${removeScheme(url)}`,
  )
}

export function filterVisits(visits: Visit[], query: string): Visit[] {
  return filterByWords(visits, removeScheme(query), ({ title, page }) =>
    page.kind === 'web' ? `${title} ${removeScheme(page.url)}` : title,
  )
}
