import { formatHost } from '@/core/browser/address'
import type { Settings } from '@/core/settings/settings-schema'

import { createBackgroundClient } from '../protocol/background-client'
import type { PanelCommand, TabMessage } from '../protocol/tab-messages'
import { createToastStore, type ToastStore } from '../views/toast-store'
import { createViewStore, type ViewStore } from '../views/view-store'

/** The panel's state and actions for one tab. A failed write becomes a toast. */
export type PanelSession = {
  viewStore: ViewStore
  toasts: ToastStore
  host: string
  /** False on the browser's own pages, and where the learner denied access. */
  hasContentScript: boolean
  updateSettings: (patch: Partial<Settings>) => Promise<void>
  setSiteEnabled: (options: { isEnabled: boolean }) => Promise<void>
  /** Closes the panel, which covers the page on a phone. */
  sendCommand: (command: PanelCommand) => Promise<void>
  reloadTab: () => Promise<void>
}

export async function openPanelSession(): Promise<PanelSession> {
  const [tab] = await chrome.tabs.query({ active: true, currentWindow: true })
  const tabId = tab.id ?? chrome.tabs.TAB_ID_NONE
  const background = createBackgroundClient(tabId)
  const viewStore = createViewStore(background.getStrings)
  const toasts = createToastStore()

  /** Resolves to whether the tab's top frame replied. */
  function sendToTab(message: TabMessage): Promise<boolean> {
    return chrome.tabs.sendMessage(tabId, message).then(Boolean, () => false)
  }

  async function sendCommand(type: PanelCommand): Promise<void> {
    await sendToTab({ type })
    window.close()
  }

  async function loadTabState(): Promise<void> {
    await viewStore.setTabState(await background.getTabState())
  }

  function reportSaveFailure(): undefined {
    toasts.showNotice({ type: 'saveFailed' })
  }

  // The cached state paints first; the app's records can take a second.
  const [hasContentScript] = await Promise.all([
    sendToTab({ type: 'ping' }),
    loadTabState(),
  ])
  void background.refreshPreferences().then(loadTabState)

  return {
    viewStore,
    toasts,
    host: formatHost(tab.url ?? ''),
    hasContentScript,
    sendCommand,
    reloadTab: () => chrome.tabs.reload(tabId).then(() => window.close()),
    setSiteEnabled: (options) =>
      background.setSiteEnabled(options).then(loadTabState, reportSaveFailure),
    async updateSettings(patch) {
      const result = await background
        .updateSettings(patch)
        .catch(reportSaveFailure)
      if (result?.ok === false) await sendCommand('openPremium')
      else await loadTabState()
    },
  }
}
