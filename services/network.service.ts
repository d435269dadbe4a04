import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'

export type Network = {
  /** Reports the current state soon after the call, and then every change. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void
}

// `isInternetReachable` is not used: Android derives it from a request to
// Google, which fails in mainland China on a working connection.
export const deviceNetwork: Network = {
  subscribe(listener) {
    const reportState = (state: { isConnected?: boolean }): void =>
      listener(state.isConnected !== false)
    void getNetworkStateAsync().then(reportState)
    const subscription = addNetworkStateListener(reportState)
    return () => subscription.remove()
  },
}
