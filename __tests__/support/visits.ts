import { getPageKeys } from '@/core/browser/history-keys'
import type { PageReference } from '@/core/browser/page-source'
import type { Visit } from '@/core/browser/visits'

const DAY_MS = 86_400_000

/** `page` can be the address of a web page. */
export function createVisit(
  page: PageReference | string,
  title = '',
  ageInDays = 0,
): Visit {
  return {
    page: typeof page === 'string' ? { kind: 'web', url: page } : page,
    title,
    visitedAt: new Date(Date.now() - ageInDays * DAY_MS).toISOString(),
  }
}

export function createVisitRecords(visits: Visit[]) {
  return Object.fromEntries(
    visits.map((visit) => [getPageKeys(visit.page).visit, visit]),
  )
}
