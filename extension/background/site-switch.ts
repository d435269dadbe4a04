// A private tab follows the stored choice, but its own choice is kept only in
// `storage.session`, which is never written to disk.
import type { Tab } from './tabs'

function getSiteKey({ host }: Tab): string {
  return `siteEnabled:${host}`
}

export async function readSiteEnabled(tab: Tab): Promise<boolean> {
  const key = getSiteKey(tab)
  const choices = {
    ...(await chrome.storage.local.get(key)),
    ...(tab.isPrivate && (await chrome.storage.session.get(key))),
  }
  return choices[key] !== false
}

export function writeSiteEnabled(
  tab: Tab,
  { isEnabled }: { isEnabled: boolean },
): Promise<void> {
  const key = getSiteKey(tab)
  if (tab.isPrivate) return chrome.storage.session.set({ [key]: isEnabled })
  return isEnabled
    ? chrome.storage.local.remove(key)
    : chrome.storage.local.set({ [key]: false })
}
