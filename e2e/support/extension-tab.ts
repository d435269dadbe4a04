import { expect, type Frame, type Page } from '@playwright/test'

import { exposeShadowRoot } from './extension-shadow-root'
import { tapText } from './tap-text'

/** The text under the `lookup` or `speech` highlight; empty if there is none. */
export function readHighlight(frame: Frame | Page, kind: 'lookup' | 'speech') {
  return frame.evaluate(
    (name) => [...(CSS.highlights.get(name) ?? [])].join(''),
    `diandu-${kind}`,
  )
}

/** Operates a page and the extension's views on it as a learner would. */
export function createTabDriver(page: Page) {
  const body = page.locator('body')
  const popup = page.getByRole('dialog', { name: 'Dictionary entry' })

  return {
    page,
    body,
    popup,
    toast: page.getByRole('status').locator('[data-text]'),
    getButton: (name: string | RegExp) =>
      page.getByRole('button', { name, exact: true }),
    tapText: (text: string) => tapText(body, text),

    async lookUpWord(word: string) {
      await tapText(body, word)
      await exposeShadowRoot(page)
      await expect(popup).toContainText(word)
    },

    /** Playwright keeps every page visible, so the event is sent by script. */
    emulateReturnFromApp: () =>
      page.evaluate(() =>
        document.dispatchEvent(new Event('visibilitychange')),
      ),

    /** Cancels the page's navigations, and returns a getter for the last URL. */
    async interceptNavigation() {
      const record = await page.evaluateHandle(() => {
        const record = { url: '' }
        navigation.addEventListener('navigate', (event) => {
          record.url = event.destination.url
          event.preventDefault()
        })
        return record
      })
      return () => record.evaluate(({ url }) => url)
    },
  }
}

export type TabDriver = ReturnType<typeof createTabDriver>
