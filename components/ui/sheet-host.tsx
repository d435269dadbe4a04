import { PortalProvider } from '@gorhom/portal'
import { type ReactElement, type ReactNode, useEffect } from 'react'
import { View } from 'react-native'

import { createObservable } from '@/core/observable'
import { useObservable } from '@/utils/use-observable'

const modalSheetCount = createObservable(0)

/** While `isModal` is true, TalkBack cannot reach the screens behind the sheet. */
export function useSheetModality({ isModal }: { isModal: boolean }): void {
  useEffect(() => {
    if (!isModal) return
    modalSheetCount.setState(modalSheetCount.getState() + 1)
    return () => modalSheetCount.setState(modalSheetCount.getState() - 1)
  }, [isModal])
}

/** Draws every `Sheet` above `children`. */
export function SheetHost(props: { children: ReactNode }): ReactElement {
  const isCovered = useObservable(modalSheetCount, (count) => count > 0)
  return (
    <PortalProvider>
      <View
        // Flattening this view on each change would reattach every screen.
        collapsable={false}
        // Android has no `accessibilityViewIsModal`.
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        className='flex-1'>
        {props.children}
      </View>
    </PortalProvider>
  )
}
