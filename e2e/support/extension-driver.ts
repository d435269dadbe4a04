/// <reference types="chrome" />
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { savedWordSchema } from '@/core/saved-words/schemas'
import { createDeletion, readRecords } from '@/core/storage/records'
import { launchExtension, type LaunchOptions } from '@/dev/launch-extension'
import { openHostDirectory } from '@/dev/native-host/host-directory'
import { FILE_NAMES } from '@/extension/file-names'

import { exposeShadowRoot } from './extension-shadow-root'
import { createTabDriver, type TabDriver } from './extension-tab'
import { createSitePage, serveSampleSite, SITE_URL } from './sample-site'

type Records = Record<string, unknown>

type TabOptions = {
  records?: Records
  /** Replaces the sample article. */
  body?: string
  headers?: Record<string, string>
}

/** Launches the built extension, with access to both sides of its storage. */
export async function startExtensionDriver(options: LaunchOptions) {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'diandu-records-'))
  const host = openHostDirectory(dataDirectory)
  const context = await launchExtension({ ...options, dataDirectory })
  await serveSampleSite(context)

  const workerUrl = context.serviceWorkers()[0].url()
  const getFileUrl = (fileName: string) => new URL(fileName, workerUrl).href
  // Any page of the extension's origin has its APIs, and this one has no script.
  const [apiPage] = context.pages()
  await apiPage.goto(getFileUrl(FILE_NAMES.config))

  const callBackground = (method: string, ...args: unknown[]) =>
    apiPage.evaluate((request) => chrome.runtime.sendMessage(request), {
      method,
      args,
    })

  /** Word operations run in order, so this read ends after earlier writes. */
  const waitForWrites = () => callBackground('getWordStatus', 0)

  async function writeRecords(records: Records) {
    await host.writeRecords(records)
    await callBackground('refreshPreferences')
  }

  /** The panel acts on the active tab, so it loads behind `tab`. */
  async function openPanel(tab: Pick<TabDriver, 'page'>) {
    const panel = await context.newPage()
    await tab.page.bringToFront()
    await panel.goto(getFileUrl(FILE_NAMES.panelPage))
    await panel.getByRole('main').waitFor()
    return panel
  }

  return {
    context,
    host,
    apiPage,
    callBackground,
    waitForWrites,
    openPanel,
    /** Writes records as the app would, and has the extension read them. */
    writeRecords,

    async openTab({ records, body, headers }: TabOptions = {}) {
      if (records) await writeRecords(records)
      const page = await context.newPage()
      if (body !== undefined) {
        const contentType = 'text/html; charset=utf-8'
        await page.route(SITE_URL, (route) =>
          route.fulfill({
            body: createSitePage(body, 'Sample'),
            contentType,
            headers,
          }),
        )
      }
      await page.goto(SITE_URL)
      return createTabDriver(page)
    },

    async openPrivateTab() {
      const [page] = await Promise.all([
        context.waitForEvent('page'),
        apiPage.evaluate(() =>
          chrome.windows.create({ incognito: true, url: 'about:blank' }),
        ),
      ])
      await page.goto(SITE_URL)
      return createTabDriver(page)
    },

    /** Presses a button of the panel that opens a view on the page. */
    async runPanelCommand(tab: TabDriver, name: string) {
      const panel = await openPanel(tab)
      await panel.getByRole('button', { name }).dispatchEvent('click')
      await exposeShadowRoot(tab.page)
    },

    readSavedWords: () =>
      readRecords(host.stores.records, 'savedWord:', savedWordSchema),

    async unloadBackground() {
      const session = await context.newCDPSession(apiPage)
      await session.send('ServiceWorker.enable')
      await session.send('ServiceWorker.stopAllWorkers')
      await session.detach()
    },

    /** Closes every tab, and returns to the state of a fresh install. */
    async resetState() {
      const pages = context.pages().filter((page) => page !== apiPage)
      await Promise.all(pages.map((page) => page.close()))
      await host.setBehavior({})
      await waitForWrites()
      for (const store of Object.values(host.stores)) {
        await store.applyChanges((await store.listKeys('')).map(createDeletion))
      }
      await callBackground('refreshPreferences')
      await apiPage.evaluate(() =>
        Promise.all([
          chrome.storage.local.clear(),
          chrome.storage.session.clear(),
        ]),
      )
    },

    async close() {
      await context.close()
      rmSync(dataDirectory, { recursive: true, maxRetries: 3 })
    },
  }
}

export type ExtensionDriver = Awaited<ReturnType<typeof startExtensionDriver>>
