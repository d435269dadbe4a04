import { PREMIUM_RECORDS } from '@/__tests__/support/memory-storage'

import { expect, test } from '../support/app-fixture'
import { waitForSheet } from '../support/wait-for-sheet'

test('acceptance check 8: switching from New level 7 to Old shows target 6', async ({
  app,
  page,
}) => {
  await app.launch({ records: PREMIUM_RECORDS, path: '/settings' })
  const levels = page.getByRole('radiogroup', { name: 'Target level' })
  await levels.getByRole('radio', { name: 'HSK 7–9' }).check()

  await page.getByRole('radio', { name: 'Old' }).click()

  await expect(levels.getByRole('radio', { checked: true })).toHaveText('6')
})

test('acceptance check 9: offline with nothing cached, the popup shows English and the note', async ({
  app,
  context,
  page,
}) => {
  await app.launch({ records: PREMIUM_RECORDS, path: '/settings' })
  await app.getButton(/^Native language/).click()
  await page.getByRole('radio', { name: 'Français' }).click()
  await page.getByRole('radio', { name: 'Both' }).click()
  await app.openTab('Browser')
  await app.openSite()
  await context.setOffline(true)

  await app.lookUp('经济')

  await expect(app.popup).toContainText('Translation unavailable offline')
  await expect(app.popup.getByText('economy', { exact: true })).toBeVisible()
})

test('acceptance check 10: Traditional TW shows 软件 on the open page as 軟體', async ({
  app,
  page,
}) => {
  await app.launch({ records: PREMIUM_RECORDS })
  await app.openSite()
  await app.openTab('Settings')

  await app.getButton(/^Script/).click()
  await waitForSheet(page.getByRole('dialog', { name: 'Script' }))
  await page.getByRole('radio', { name: 'Traditional TW' }).click()
  await app.openTab('Browser')

  await expect(app.webPage).toContainText('我一邊用軟體學習漢語')
})
