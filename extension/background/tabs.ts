import { formatHost } from '@/core/browser/address'

import type { TabMessage } from '../protocol/tab-messages'

/** The tab that a request acts on. */
export type Tab = { id: number; host: string; isPrivate: boolean }

/** Only the extension's own pages may name a tab other than the sender's. */
export async function findRequestTab(
  sender: chrome.runtime.MessageSender,
  tabId: number | undefined,
): Promise<Tab> {
  // Safari varies the case of the UUID in the extension's address.
  const extensionUrl = chrome.runtime.getURL('').toLowerCase()
  const isExtensionPage = sender.url?.toLowerCase().startsWith(extensionUrl)
  const tab =
    isExtensionPage && tabId !== undefined
      ? await chrome.tabs.get(tabId)
      : sender.tab
  if (tab?.id === undefined) throw new Error('The request has no tab')
  return {
    id: tab.id,
    host: formatHost(tab.url ?? ''),
    isPrivate: tab.incognito,
  }
}

export function sendTabMessage(tabId: number, message: TabMessage): void {
  // This rejects for a tab with no content script.
  chrome.tabs.sendMessage(tabId, message).catch(() => undefined)
}

/** A hidden tab asks for its state when it becomes visible. */
export async function notifyActiveTabs(): Promise<void> {
  for (const { id } of await chrome.tabs.query({ active: true })) {
    if (id !== undefined) sendTabMessage(id, { type: 'tabStateChanged' })
  }
}
