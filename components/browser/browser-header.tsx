import { type ReactElement, useState } from 'react'

import type { PageMenuModel } from '@/core/browser/view-models'

import { type AppearanceProps, AppearanceSheet } from './appearance-sheet'
import { NavigationBar, type NavigationBarProps } from './navigation-bar'
import { PageMenu } from './page-menu'

type Props = Pick<
  NavigationBarProps,
  'entry' | 'navigation' | 'onEditAddress'
> & {
  menu: PageMenuModel
  appearance: AppearanceProps
}

/** The navigation bar and the sheets that it opens. */
export function BrowserHeader({
  menu,
  appearance,
  ...barProps
}: Props): ReactElement {
  const [sheet, setSheet] = useState<'menu' | 'appearance' | null>(null)
  const closeSheet = (): void => setSheet(null)
  return (
    <>
      <NavigationBar
        {...barProps}
        onOpenMenu={() => setSheet('menu')}
        onOpenAppearance={() => setSheet('appearance')}
      />
      {sheet === 'menu' && <PageMenu {...menu} onClose={closeSheet} />}
      {sheet === 'appearance' && (
        <AppearanceSheet {...appearance} onClose={closeSheet} />
      )}
    </>
  )
}
