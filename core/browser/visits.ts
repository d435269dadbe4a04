import * as z from 'zod'

import { MAX_TITLE_LENGTH, MAX_URL_LENGTH } from '../protocol/limits'
import type { RecordChange, RecordStorage } from '../storage/record-storage'
import {
  createDeletion,
  createWrite,
  parseJson,
  readRecords,
} from '../storage/records'
import { alignToCodePoint } from '../text/sentences'
import { getPageKeys, VISIT_KEY_PREFIX } from './history-keys'
import {
  type DocumentSource,
  getPageId,
  getPageReference,
  pageReferenceSchema,
} from './page-source'
import { MAX_TEXT_LENGTH } from './pasted-text'

const MAX_VISIT_COUNT = 1_000
/** For all pasted texts together, because MMKV maps its whole file into memory. */
const MAX_STORED_CHARACTER_COUNT = 10 * MAX_TEXT_LENGTH

const visitSchema = z.object({
  page: pageReferenceSchema,
  title: z.string(),
  visitedAt: z.iso.datetime(),
})

/** The latest visit to a page. */
export type Visit = z.infer<typeof visitSchema>

function sortNewestFirst(visits: Visit[]): Visit[] {
  return visits.sort(
    (left, right) =>
      Number(left.visitedAt < right.visitedAt) -
      Number(left.visitedAt > right.visitedAt),
  )
}

export async function readVisits(storage: RecordStorage): Promise<Visit[]> {
  return sortNewestFirst(
    await readRecords(storage, VISIT_KEY_PREFIX, visitSchema),
  )
}

/** What `readVisits` would return after `changes`, without reading the store. */
export function applyVisitChanges(
  visits: Visit[],
  changes: RecordChange[],
): Visit[] {
  const visitChanges = changes.filter(({ key }) =>
    key.startsWith(VISIT_KEY_PREFIX),
  )
  if (visitChanges.length === 0) return visits

  const changedIds = new Set(
    visitChanges.map(({ key }) => key.slice(VISIT_KEY_PREFIX.length)),
  )
  return sortNewestFirst(
    visitChanges
      .map(({ value }) => parseJson(visitSchema, value))
      .filter((visit) => visit !== null)
      .concat(visits.filter(({ page }) => !changedIds.has(getPageId(page)))),
  )
}

export function planVisitRemoval({ page }: Visit): RecordChange[] {
  return Object.values(getPageKeys(page)).map(createDeletion)
}

/** The oldest of `visits` that exceed either limit. */
function listExcessVisits(visits: Visit[]): Visit[] {
  let storedCharacterCount = 0
  return visits.filter(({ page }, index) => {
    if (index >= MAX_VISIT_COUNT) return true
    if (page.kind !== 'text') return false
    storedCharacterCount += page.characterCount
    return storedCharacterCount > MAX_STORED_CHARACTER_COUNT
  })
}

/** Moves `source` to the top of the history. `visits` are newest first. */
export function planVisit(
  visits: Visit[],
  source: DocumentSource,
  title: string,
): RecordChange[] {
  const page = getPageReference(source)
  if (page.kind === 'web' && page.url.length > MAX_URL_LENGTH) return []

  const pageId = getPageId(page)
  const previous = visits.find((visit) => getPageId(visit.page) === pageId)
  const shortTitle = title.slice(0, alignToCodePoint(title, MAX_TITLE_LENGTH))
  const visit: Visit = {
    page,
    title: shortTitle || (previous?.title ?? ''),
    visitedAt: new Date().toISOString(),
  }
  const others = visits.filter((other) => other !== previous)
  const keys = getPageKeys(page)
  const isNewText = source.kind === 'text' && !previous

  return [
    ...(isNewText ? [createWrite(keys.content, source.text)] : []),
    createWrite(keys.visit, visit),
    ...listExcessVisits([visit, ...others]).flatMap(planVisitRemoval),
  ]
}

/** Also deletes the pasted texts, the scroll positions and the last page. */
export async function clearHistory(storage: RecordStorage): Promise<void> {
  const keys = await storage.listKeys('')
  await storage.applyChanges(keys.map(createDeletion))
}
