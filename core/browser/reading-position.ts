import * as z from 'zod'

import type { RecordStorage } from '../storage/record-storage'
import { createDeletion, createWrite, readRecord } from '../storage/records'
import { getPageKeys, LAST_PAGE_KEY } from './history-keys'
import {
  articleSourceSchema,
  type DocumentSource,
  getPageReference,
  type PageReference,
  pageReferenceSchema,
} from './page-source'

/** An article is stored whole, so that it reopens offline. */
const lastPageSchema = z.union([articleSourceSchema, pageReferenceSchema])

/** Resolves to null when a pasted text is no longer stored. */
export async function readPageSource(
  storage: RecordStorage,
  page: PageReference,
): Promise<DocumentSource | null> {
  if (page.kind === 'story') return page
  if (page.kind === 'web') return { ...page, restoresScroll: true }
  const text = await readRecord(storage, getPageKeys(page).content, z.string())
  return text === null ? null : { ...page, text }
}

export async function readLastPage(
  storage: RecordStorage,
): Promise<DocumentSource | null> {
  const page = await readRecord(storage, LAST_PAGE_KEY, lastPageSchema)
  return !page || page.kind === 'article' ? page : readPageSource(storage, page)
}

/** `source` is null for the start page. */
export function writeLastPage(
  storage: RecordStorage,
  source: DocumentSource | null,
): Promise<void> {
  if (!source) return storage.applyChanges([createDeletion(LAST_PAGE_KEY)])
  const page = source.kind === 'article' ? source : getPageReference(source)
  return storage.applyChanges([createWrite(LAST_PAGE_KEY, page)])
}

function getScrollKey(source: DocumentSource): string {
  const keys = getPageKeys(getPageReference(source))
  return source.kind === 'article' ? keys.readerScroll : keys.scroll
}

export function readScrollRatio(
  storage: RecordStorage,
  source: DocumentSource,
): Promise<number | null> {
  return readRecord(storage, getScrollKey(source), z.number().min(0).max(1))
}

/** A page that is not in the history leaves no position behind. */
export async function writeScrollRatio(
  storage: RecordStorage,
  source: DocumentSource,
  ratio: number,
): Promise<void> {
  const visitKey = getPageKeys(getPageReference(source)).visit
  const [visit] = await storage.readValues([visitKey])
  if (visit === null) return
  await storage.applyChanges([createWrite(getScrollKey(source), ratio)])
}
