import { expect, test } from '../support/app-fixture'

const ORANGE = 'rgb(179, 90, 0)'
const GREEN = 'rgb(20, 122, 58)'

test.beforeEach(({ app }) => app.launch())

test('acceptance check 2: a tap shows tone-colored Pinyin, the HSK badge and definitions', async ({
  app,
}) => {
  const getSyllable = (text: string) =>
    app.popup.getByText(text, { exact: true })
  await app.openSite()

  await app.lookUp('学习')
  await expect(getSyllable('xué')).toHaveCSS('color', ORANGE)
  await expect(getSyllable('xí')).toHaveCSS('color', ORANGE)
  await expect(app.popup.getByText('HSK 1')).toBeVisible()
  await expect(app.popup).toContainText('to learn')

  await app.lookUp('苹果')
  await expect(getSyllable('píng')).toHaveCSS('color', ORANGE)
  await expect(getSyllable('guǒ')).toHaveCSS('color', GREEN)
})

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
