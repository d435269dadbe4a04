import { expect } from '@playwright/test'

import type { AppDriver } from './app-driver'
import { createSitePage, servePage, SITE_URL } from './sample-site'
import { LISTENER_RECORDS, recordSpokenWords } from './speech-probe'

export const PARAGRAPH = '<p>我们喜欢学习汉语。老师经常介绍中国文化。</p>'
export const PARAGRAPH_WORDS =
  '我们 喜欢 学习 汉语 老师 经常 介绍 中国 文化'.split(' ')

/** Opens a page with `body`, and returns a poll of the highlighted words. */
export async function openSpokenPage(
  app: AppDriver,
  body: string,
  records = {},
) {
  await servePage(app.page.context(), SITE_URL, createSitePage(body))
  await app.launch({ records: { ...LISTENER_RECORDS, ...records } })
  await app.openSite()
  const readWords = await recordSpokenWords(app.webPage)
  return expect.poll(async () => (await readWords()).map(({ text }) => text), {
    intervals: [50],
    timeout: 15_000,
  })
}

export function pressListen({ page }: AppDriver) {
  return page.getByRole('switch', { name: 'Listen' }).click()
}
