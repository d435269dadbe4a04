import { useEffect, useState } from 'react'
import { type LayoutChangeEvent, type LayoutRectangle } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import type { PageSession } from '@/core/reader/page-session'
import { getReadingSheetHeight } from '@/utils/sheet.helpers'

/**
 * Tells the page how much of it an open sheet covers, so that it keeps the
 * highlighted word in view. Returns the page area's `onLayout` handler.
 */
export function useSheetOverlap(
  page: PageSession,
  { isSheetOpen }: { isSheetOpen: boolean },
): (event: LayoutChangeEvent) => void {
  const { height: screenHeight } = useSafeAreaFrame()
  const [pageArea, setPageArea] = useState<LayoutRectangle | null>(null)

  const sheetTop = screenHeight - getReadingSheetHeight(screenHeight)
  const coveredRatio =
    isSheetOpen && pageArea?.height
      ? 1 - (sheetTop - pageArea.y) / pageArea.height
      : 0
  useEffect(() => page.setCoveredRatio(coveredRatio), [page, coveredRatio])

  return ({ nativeEvent }) => setPageArea(nativeEvent.layout)
}
