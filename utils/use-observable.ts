import { useSyncExternalStore } from 'react'

import type { Observable } from '@/core/observable'

/** Renders again when the value that `selectValue` returns changes. */
export function useObservable<State, Value>(
  observable: Observable<State>,
  selectValue: (state: State) => Value,
): Value {
  return useSyncExternalStore(observable.subscribe, () =>
    selectValue(observable.getState()),
  )
}

export function useObservableState<State>(
  observable: Observable<State>,
): State {
  return useObservable(observable, (state) => state)
}
