import { router } from 'expo-router'

/** A screen that a deep link opened may have none behind it. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}
