import { expect } from '@playwright/test'

import { RELEASE_DEFINITION } from '@/__tests__/support/dictionary-release'

import type { AppDriver } from '../support/app-driver'
import { test } from '../support/release-fixture'
import { waitForSheet } from '../support/wait-for-sheet'

async function runUpdate(app: AppDriver, expectedStatus: string) {
  await app.openTab('Settings')
  await app.getButton('Update').click()
  await app.page.getByText(expectedStatus).waitFor()
}

test('uses an update on the open page, with no restart', async ({ app }) => {
  await app.launch()
  await app.openSite()

  await runUpdate(app, 'Dictionary updated.')

  await app.openTab('Browser')
  await app.lookUp('夜市')
  await expect(app.popup).toContainText(RELEASE_DEFINITION)
})

test('opens a saved word from the update after a restart', async ({
  app,
  page,
}) => {
  await app.launch()
  await app.openSite()
  await app.lookUp('夜市')
  await waitForSheet(app.popup)
  await app.getButton('Save').click()
  await app.closePopup()
  await runUpdate(app, 'Dictionary updated.')

  await page.reload()

  await runUpdate(app, 'Your dictionary is up to date.')
  await app.openTab('Words')
  await app.getButton(/^All/).click()
  await app.getButton(/^夜市/).click()
  await expect(app.popup).toContainText(RELEASE_DEFINITION)
})

test('keeps the dictionary when the download is a sign-in page', async ({
  app,
  page,
}) => {
  await page.route('**/dict/download', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Sign in</h1>' }),
  )
  await app.launch()
  await app.openSite()

  await runUpdate(app, 'The download was damaged.')

  await app.openTab('Browser')
  await app.lookUp('夜市')
  await expect(
    app.popup.getByText('night market', { exact: true }),
  ).toBeVisible()
})
