import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { filterVisits } from '@/core/browser/page-search'
import { getPageId } from '@/core/browser/page-source'
import type { Visit } from '@/core/browser/visits'
import { formatDay, formatLocalDate, formatTime } from '@/utils/date.helpers'

import type { ListSection } from '../ui/grouped-list'
import { VisitRow } from './page-rows'
import { SearchablePageList } from './searchable-page-list'

type Props = {
  visits: Visit[]
  onOpen: (visit: Visit) => void
  onRemove: (visit: Visit) => void
  onOpenStartPage: () => void
}

export function VisitList({
  visits,
  onOpen,
  onRemove,
  onOpenStartPage,
}: Props): ReactElement {
  const { i18n } = useTranslation()

  function listDaySections(query: string): ListSection[] {
    const sections: ListSection[] = []
    for (const visit of filterVisits(visits, query)) {
      const key = formatLocalDate(new Date(visit.visitedAt))
      if (sections.at(-1)?.key !== key) {
        sections.push({
          key,
          title: formatDay(visit.visitedAt, i18n),
          rows: [],
        })
      }
      sections
        .at(-1)
        ?.rows.push(
          <VisitRow
            key={getPageId(visit.page)}
            visit={visit}
            formatTimestamp={formatTime}
            onOpen={() => onOpen(visit)}
            onRemove={() => onRemove(visit)}
          />,
        )
    }
    return sections
  }

  return (
    <SearchablePageList
      kind='history'
      isEmpty={visits.length === 0}
      listSections={listDaySections}
      onOpenStartPage={onOpenStartPage}
    />
  )
}
