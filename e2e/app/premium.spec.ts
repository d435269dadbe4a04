import { expect, test } from '../support/app-fixture'

test('returns to the page after a purchase, with the tools unlocked', async ({
  app,
  page,
}) => {
  await app.launch()
  await app.openSite()
  const pinyinToggle = page.getByRole('switch', { name: 'Pinyin' })
  await pinyinToggle.click()

  await app.getButton('Buy Premium').click()
  await app.getButton('Continue').click()
  await pinyinToggle.click()

  await expect(app.webPage.locator('ruby').first()).toBeVisible()
})

test('restores an order ID that is pasted in lower case with spaces', async ({
  app,
  page,
}) => {
  await app.launch({ path: '/premium' })

  await page.getByRole('textbox', { name: 'Order ID' }).fill(' ok-1234 5678 ')
  await app.getButton('Restore').click()

  await expect(page.getByText('Premium is active')).toBeVisible()
  await expect(page.getByText('OK-12345678')).toBeVisible()
})

test('says that an unknown order was refused', async ({ app, page }) => {
  await app.launch({ path: '/premium' })

  await page.getByRole('textbox', { name: 'Order ID' }).fill('MK5TTTVWJH')
  await app.getButton('Restore').click()

  await expect(page.getByText('This order wasn’t accepted')).toBeVisible()
})

test('verifies a purchase through Retry after a failure and a restart', async ({
  app,
  context,
  page,
}) => {
  await app.launch({ path: '/premium' })
  await context.setOffline(true)
  await app.getButton('Buy Premium').click()
  await page.getByText('Couldn’t reach our server').waitFor()
  await context.setOffline(false)
  await page.reload()

  await app.getButton('Retry').click()

  await expect(page.getByText('Premium is active')).toBeVisible()
})
