import { PREMIUM_RECORDS } from '@/__tests__/support/memory-storage'
import { buildWordRecords } from '@/__tests__/support/word-records'

import { expect, test } from '../support/app-fixture'
import {
  openSpokenPage,
  PARAGRAPH,
  PARAGRAPH_WORDS,
  pressListen,
} from '../support/read-aloud-driver'
import { createSitePage, servePage, SITE_URL } from '../support/sample-site'
import { readSpokenText, recordAudioElements } from '../support/speech-probe'
import { waitForSheet } from '../support/wait-for-sheet'
import {
  buildNewsRecords,
  getWordRow,
  pressAndHold,
  readSharedFile,
  submitNewFolder,
} from '../support/words-driver'

const ORANGE = 'rgb(179, 90, 0)'
const GREEN = 'rgb(20, 122, 58)'

test('acceptance check 1: All and Auto-saved start empty, with the empty message', async ({
  app,
}) => {
  await app.launch()
  await app.openTab('Words')

  for (const name of ['All', 'Auto-saved']) {
    await app.getButton(`${name}, 0 words`).click()
    await expect(
      app.page.getByRole('heading', { name, exact: true }),
    ).toBeVisible()
    await expect(
      app.page
        .getByText('Tap a word while reading and save it here')
        .filter({ visible: true }),
    ).toHaveCount(1)
    await app.getButton('Back').click()
  }
})

test('acceptance check 2: a tap shows tone-colored Pinyin, the HSK badge and definitions', async ({
  app,
}) => {
  const getSyllable = (text: string) =>
    app.popup.getByText(text, { exact: true })
  await app.launch()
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

test('acceptance check 3: a word looked up twice is in Auto-saved once', async ({
  app,
}) => {
  await app.launch()
  await app.openSite()
  await app.lookUp('经济')
  await app.closePopup()
  await app.lookUp('经济')
  await app.closePopup()

  await app.openTab('Words')
  await app.getButton('Auto-saved, 1 word').click()

  await expect(getWordRow(app, '经济')).toHaveCount(1)
  expect(await app.readRecords('savedWord:')).toMatchObject([
    { headword: '经济', lookupCount: 2, sourceUrl: SITE_URL },
  ])
})

test('acceptance check 4: a folder name that differs only in case is rejected', async ({
  app,
}) => {
  await app.launch({ path: '/words' })
  await submitNewFolder(app, 'News')
  await submitNewFolder(app, 'news')

  await expect(app.page.getByRole('alert')).toHaveText(
    'A folder with this name already exists.',
  )
  expect(await app.readRecords('folder:')).toMatchObject([{ name: 'News' }])
})

test('acceptance check 5: deleting a folder moves its words to Auto-saved', async ({
  app,
}) => {
  await app.launch({
    path: '/words',
    records: buildNewsRecords(['经济', '吸引', '夜市']),
  })
  await pressAndHold(app.getButton('News, 3 words'))
  await app.getButton('Delete folder').click()
  await expect(
    app.page.getByText('Its 3 words will move to Auto-saved.'),
  ).toBeVisible()
  await app.getButton('Delete').click()

  await expect(app.getButton('Auto-saved, 3 words')).toBeVisible()
  await expect(app.getButton(/^News/)).toBeHidden()
})

test('acceptance check 6: a free learner’s Pinyin toggle opens Premium and annotates nothing', async ({
  app,
  page,
}) => {
  await app.launch()
  await app.openSite()

  await page.getByRole('switch', { name: 'Pinyin' }).click()

  await expect(page.getByRole('heading', { name: /Premium/ })).toBeVisible()
  await expect(app.webPage.locator('ruby')).toHaveCount(0)
})

test('acceptance check 7: underlines mark only the words above New HSK 3', async ({
  app,
  context,
  page,
}) => {
  // One word of each level, from 1 to 7–9.
  const words = '<p>学习，不但，经济，吸引，实惠，傍晚，品尝</p>'
  await servePage(context, SITE_URL, createSitePage(words))
  await app.launch({
    records: { ...PREMIUM_RECORDS, 'setting:targetLevel': 3 },
  })
  await app.openSite()

  await page.getByRole('switch', { name: 'Underline' }).click()

  await expect(app.webPage.locator('[data-underline]')).toHaveText([
    '吸引',
    '实惠',
    '傍晚',
    '品尝',
  ])
})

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

test('acceptance check 11: a folder of 2 words exports as 2 lines of the chosen columns', async ({
  app,
}) => {
  await app.launch({
    path: '/words',
    records: {
      ...buildNewsRecords(['夜市', '经济']),
      ...buildWordRecords(['吸引']),
    },
  })
  await app.getButton('News, 2 words').click()
  await app.getButton('Export for Anki').click()
  await app.page.getByRole('checkbox', { name: 'Examples' }).click()
  const text = await readSharedFile(app, 'Export 2 words')

  expect(text.split('\n').map((line) => line.split('\t'))).toEqual([
    ['夜市', 'yè shì', 'night market'],
    ['经济', 'jīng jì', expect.stringContaining('economy')],
  ])
})

test('acceptance check 12: highlights words in order, and a pause holds the current word', async ({
  app,
}) => {
  const expectWords = await openSpokenPage(app, PARAGRAPH)
  const audioElements = await recordAudioElements(app.page)
  await pressListen(app)
  await expectWords.toContain('喜欢')

  await app.getButton('Pause').click()
  await app.getButton('Play').waitFor()
  const heldWord = await readSpokenText(app.webPage)
  const isSilent = await audioElements.evaluate((elements) =>
    elements.every(({ paused }) => paused),
  )
  expect(isSilent).toBe(true)
  await expectWords.toEqual(
    PARAGRAPH_WORDS.slice(0, PARAGRAPH_WORDS.indexOf(heldWord) + 1),
  )

  await app.getButton('Play').click()
  await app.getButton('Read again').waitFor()
  await expectWords.toEqual(PARAGRAPH_WORDS)
})
