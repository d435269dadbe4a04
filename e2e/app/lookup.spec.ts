import { expect, test } from '../support/app-fixture'

test.beforeEach(({ app }) => app.launch())

test('looks up a word in a story with no network', async ({ app, context }) => {
  await context.setOffline(true)
  await app.getButton(/城市里的夜市/).click()

  await app.lookUp('经济')

  await expect(app.popup).toContainText('economy')
})

test('follows a linked headline through Open link', async ({ app }) => {
  await app.openSite()
  await app.lookUp('高铁')

  await app.getButton(/^Open link/).click()

  await expect(app.webPage).toContainText('坐火车')
})

test('goes back after following a link', async ({ app }) => {
  await app.openSite()
  await app.tapText('下一章')
  await expect(app.webPage).toContainText('坐火车')

  await app.getButton('Back').click()

  await expect(app.webPage).toContainText('最近几年')
})

test('scrolls a word out from under the popup', async ({ app }) => {
  await app.openSite()
  const link = app.webPage.getByRole('link', { name: /高铁/ })

  await link.click()

  await expect(async () => {
    const word = await link.boundingBox()
    const headword = await app.popup.getByRole('heading').boundingBox()
    expect(headword.y).toBeLessThan(500)
    expect(word.y + word.height).toBeLessThan(headword.y)
  }).toPass()
})

test('splits a selection with no entry into characters', async ({ app }) => {
  await app.openSite()

  await app.selectText(app.webPage.getByRole('heading'))

  await expect(app.popup.getByRole('button', { name: /^夜 yè/ })).toBeAttached()
})
