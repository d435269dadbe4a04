import { expect, test as base } from '@playwright/test'

import { type AppDriver, createAppDriver } from './app-driver'
import { serveSampleSite } from './sample-site'
import {
  type RunningServer,
  startApiServer,
  startPreviewServer,
} from './servers'

function defineServerFixture(startServer: () => Promise<RunningServer>) {
  return [
    async ({}, runTests: (url: string) => Promise<void>) => {
      const server = await startServer()
      await runTests(server.url)
      server.close()
    },
    { scope: 'worker' },
  ] as const
}

/** Each worker has its own server, so a test can flip that server's switches. */
export const test = base.extend<
  { app: AppDriver },
  { apiUrl: string; previewUrl: string }
>({
  apiUrl: [...defineServerFixture(startApiServer)],
  previewUrl: [...defineServerFixture(startPreviewServer)],

  async app({ context, page, apiUrl, previewUrl }, runTest) {
    const pageErrors: Error[] = []
    page.on('pageerror', (error) => pageErrors.push(error))
    await serveSampleSite(context)
    await page.addInitScript((url) => (globalThis.devApiUrl = url), apiUrl)

    await runTest(createAppDriver(page, previewUrl))

    expect(pageErrors).toEqual([])
  },
})

export { expect }
