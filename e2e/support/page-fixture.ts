import { expect, test as baseTest } from '@playwright/test'

import { createChromiumDriver, type PageDriver } from './page-driver'
import { PageHarness } from './page-harness'
import { createWebKitDriver } from './webkit-driver'

/** Also fails a test if the page throws or the host rejects a message. */
export const test = baseTest.extend<
  { harness: PageHarness },
  { driver: PageDriver }
>({
  driver: [
    async ({ playwright, launchOptions }, provide, { project }) => {
      if (project.name === 'webkit') {
        const driver = await createWebKitDriver()
        await provide(driver)
        await driver.close()
      } else {
        const browser = await playwright.chromium.launch(launchOptions)
        await provide(await createChromiumDriver(browser))
        await browser.close()
      }
    },
    { scope: 'worker' },
  ],
  harness: async ({ driver }, provide) => {
    const harness = await PageHarness.create(driver)
    await provide(harness)
    const errors = await driver.runScript('return window.probe?.getErrors()')
    harness.server.close()
    expect(errors ?? []).toEqual([])
    expect(harness.host.rejectedMessages).toEqual([])
  },
})

export { expect }
export { pollValue } from './page-harness'
