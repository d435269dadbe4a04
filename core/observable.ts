/** State that a view renders. The shape fits `useSyncExternalStore`. */
export type Observable<State> = {
  getState: () => State
  subscribe: (listener: () => void) => () => void
}

type MutableObservable<State> = Observable<State> & {
  setState: (state: State) => void
}

export function createObservable<State>(
  initialState: State,
): MutableObservable<State> {
  let state = initialState
  const listeners = new Set<() => void>()

  return {
    getState: () => state,
    setState(nextState) {
      state = nextState
      listeners.forEach((listener) => listener())
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
