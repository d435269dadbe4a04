import { PREMIUM_RECORDS } from '@/__tests__/support/memory-storage'

import { expect, test } from '../support/app-fixture'
import { createSitePage, servePage, SITE_URL } from '../support/sample-site'

test('restores the page when every toggle is turned off again', async ({
  app,
  page,
}) => {
  await app.launch({ records: PREMIUM_RECORDS })
  await app.openSite()
  const originalHtml = await app.webPage.innerHTML()
  const toggles = await page
    .getByRole('switch', { name: /Pinyin|Colors|Underline|Script/ })
    .all()

  for (const toggle of toggles) await toggle.click()
  await app.webPage.locator('ruby').first().waitFor()
  for (const toggle of toggles) await toggle.click()

  await expect.poll(() => app.webPage.innerHTML()).toBe(originalHtml)
})

test('scrolls to a word that is tapped in Prestudy', async ({
  app,
  context,
}) => {
  const body = `${'<p>我今天很忙。</p>'.repeat(200)}<p>我喜欢夜市。</p>`
  await servePage(context, SITE_URL, createSitePage(body))
  await app.launch({ records: PREMIUM_RECORDS })
  await app.openSite()
  await app.getButton('Prestudy').click()

  await app.getButton(/^夜市/).click()

  await expect(app.webPage.getByText('我喜欢夜市')).toBeInViewport()
})

test('saves the article’s words from Prestudy, and no menu word', async ({
  app,
  page,
}) => {
  await app.launch({ records: PREMIUM_RECORDS })
  await app.openSite()
  await app.getButton('Prestudy').click()

  await app.getButton('Save all').click()

  await page.getByText(/^Saved \d+ words/).waitFor()
  const headwords = (await app.readRecords('savedWord:')).map(
    (word) => word.headword,
  )
  expect(headwords).toContain('夜市')
  expect(headwords).not.toContain('栏目')
})
