import type { TFunction } from 'i18next'
import { createContext } from 'preact'
import { useContext } from 'preact/hooks'

import type { TabState } from '../protocol/background-api'

export type ViewState = TabState & { t: TFunction }

export const ViewContext = createContext<ViewState | null>(null)

export function useViewState(): ViewState {
  const viewState = useContext(ViewContext)
  if (!viewState)
    throw new Error('useViewState requires a ViewContext provider')
  return viewState
}
