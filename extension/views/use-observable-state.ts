import { useLayoutEffect, useState } from 'preact/hooks'

import type { Observable } from '@/core/observable'

export function useObservableState<State>({
  getState,
  subscribe,
}: Observable<State>): State {
  const [state, setState] = useState(getState)
  useLayoutEffect(() => {
    setState(getState)
    return subscribe(() => setState(getState))
  }, [getState, subscribe])
  return state
}
