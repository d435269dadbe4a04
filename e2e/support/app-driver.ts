import { expect, type Locator, type Page } from '@playwright/test'

import type { StoreName } from '@/core/storage/record-storage'

import { SITE_URL } from './sample-site'
import { tapText } from './tap-text'

type Records = Record<string, unknown>

/** MMKV's web build keeps a store in localStorage under this prefix. */
function getKeyPrefix(store: StoreName) {
  return `${store}\\`
}

/** Operates the browser preview of the app as a learner would. */
export function createAppDriver(page: Page, previewUrl: string) {
  const webPage = page.locator('iframe').last().contentFrame().locator('body')
  const popup = page.getByRole('dialog', { name: 'Dictionary entry' })
  const getButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true })

  async function writeRecords(records: Records, store: StoreName = 'records') {
    await page.evaluate(
      ([prefix, entries]) => {
        for (const [key, record] of entries) {
          localStorage.setItem(prefix + key, JSON.stringify(record))
        }
        // The app reads its records again when it becomes active.
        document.dispatchEvent(new Event('visibilitychange'))
      },
      [getKeyPrefix(store), Object.entries(records)] as const,
    )
  }

  async function submitAddress(address: string) {
    await getButton(/^(Web address or word|Edit address)/).click()
    const field = page.getByRole('textbox', { name: 'Web address or word' })
    await field.fill(address)
    await field.press('Enter')
  }

  return {
    page,
    /** The `body` of the page in the Browser tab. */
    webPage,
    popup,
    getButton,
    writeRecords,
    submitAddress,

    /** Opens the app at `path`, past the first launch, with `records` stored. */
    async launch({ records = {} as Records, path = '/' } = {}) {
      await page.goto(`${previewUrl}/metadata.json`)
      await writeRecords({ 'setting:onboardingCompleted': true, ...records })
      await page.goto(previewUrl + path)
      await page
        .getByRole('heading')
        .or(page.getByRole('tab'))
        .first()
        .waitFor()
    },

    readRecords: (keyPrefix: string, store: StoreName = 'records') =>
      page.evaluate(
        (prefix) =>
          Object.entries(localStorage)
            .filter(([key]) => key.startsWith(prefix))
            .map(([, json]) => JSON.parse(json)),
        getKeyPrefix(store) + keyPrefix,
      ),

    openTab: (name: string) => page.getByRole('tab', { name }).click(),

    async openSite(url = SITE_URL) {
      await submitAddress(url)
      await expect(webPage).not.toBeEmpty()
      await getButton('Reload').waitFor()
    },

    tapText: (text: string) => tapText(webPage, text),

    /** Drags across an element that lies on one line. */
    async selectText(element: Locator) {
      const { x, y, width, height } = (await element.boundingBox())!
      await page.mouse.move(x + 1, y + height / 2)
      await page.mouse.down()
      await page.mouse.move(x + width - 1, y + height / 2, { steps: 4 })
      await page.mouse.up()
    },

    async lookUp(word: string) {
      await tapText(webPage, word)
      await expect(popup).toContainText(word)
    },

    async closePopup() {
      await popup.getByRole('button', { name: 'Close' }).click()
      await expect(popup).toBeHidden()
    },
  }
}

export type AppDriver = ReturnType<typeof createAppDriver>
