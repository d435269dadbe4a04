import { expect, test as base } from './app-fixture'
import { type ExtensionDriver, startExtensionDriver } from './extension-driver'

/** A worker's tests share one browser, which is reset after each of them. */
export const test = base.extend<
  { extension: ExtensionDriver },
  { workerExtension: ExtensionDriver }
>({
  workerExtension: [
    async ({ apiUrl }, runTests, { project }) => {
      const { viewport, deviceScaleFactor } = project.use
      const driver = await startExtensionDriver({
        apiUrl,
        viewport,
        deviceScaleFactor,
      })
      await runTests(driver)
      await driver.close()
    },
    { scope: 'worker', timeout: 60_000 },
  ],

  async extension({ workerExtension }, runTest) {
    await runTest(workerExtension)
    await workerExtension.resetState()
  },
})

export { expect }
