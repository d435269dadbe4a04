import Constants from 'expo-constants'

declare global {
  /** End-to-end tests set this to the address of their own server. */
  var devApiUrl: string | undefined
}

/** The default `PORT` of the server's dev entry. */
const DEV_API_PORT = 3000

/** The server runs on the machine that serves this bundle. */
export function getDevApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'
  return globalThis.devApiUrl ?? `http://${host}:${DEV_API_PORT}`
}
