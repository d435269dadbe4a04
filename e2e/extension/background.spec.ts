import { PREMIUM_RECORDS } from '@/__tests__/support/memory-storage'
import { FILE_NAMES } from '@/extension/file-names'

import type { ExtensionDriver } from '../support/extension-driver'
import { expect, test } from '../support/extension-fixture'
import { readHighlight } from '../support/extension-tab'

const PINYIN_RECORDS = { ...PREMIUM_RECORDS, 'setting:pinyinOn': true }

function listRunningBackgrounds({ apiPage }: ExtensionDriver) {
  return apiPage.evaluate(() =>
    chrome.runtime.getContexts({ contextTypes: ['BACKGROUND'] }),
  )
}

test('a page wakes the background script only once it has Chinese text', async ({
  extension,
}) => {
  await extension.writeRecords(PINYIN_RECORDS)
  await extension.unloadBackground()
  const requestCount = extension.host.countRequests()

  const tab = await extension.openTab({
    body: '<p>Good morning</p><script>const title = "中文"</script>',
  })
  await tab.tapText('morning')
  await tab.emulateReturnFromApp()
  await tab.page.waitForLoadState('networkidle')

  expect(await listRunningBackgrounds(extension)).toEqual([])
  expect(extension.host.countRequests()).toBe(requestCount)

  await tab.body.evaluate((body) => body.append('学习'))
  await expect(tab.page.locator('rt')).toHaveCount(1)
  expect(await listRunningBackgrounds(extension)).toHaveLength(1)
})

test('a press restarts the background script before it becomes a tap', async ({
  extension,
}) => {
  const { page, lookUpWord } = await extension.openTab()
  await lookUpWord('经济')
  await extension.waitForWrites()
  await extension.unloadBackground()
  expect(await listRunningBackgrounds(extension)).toEqual([])

  await page.mouse.down()

  await expect.poll(() => listRunningBackgrounds(extension)).toHaveLength(1)
})

test('after an unload, the popup paints from cached settings before any native reply', async ({
  extension,
}) => {
  const { popup, lookUpWord } = await extension.openTab({
    records: { 'setting:script': 'trad' },
  })
  await lookUpWord('热闹')
  await extension.waitForWrites()
  await extension.host.setBehavior({ isStalled: true })
  await extension.unloadBackground()

  await lookUpWord('经济')

  await expect(popup.getByRole('heading', { level: 2 })).toHaveText('經濟')
})

test('a page’s script cannot read the popup or reach the extension', async ({
  extension,
}) => {
  const { page, tapText } = await extension.openTab({
    body: `<p>经济</p><script>
      var messages = []
      addEventListener('message', ({ data }) => messages.push(data))
      const { attachShadow } = Element.prototype
      Element.prototype.attachShadow = function () { return attachShadow.call(this, { mode: 'open' }) }
    </script>`,
  })
  await tapText('经济')

  const visibleState = await page.locator('html > div').evaluate((host) => ({
    shadowRoot: host.shadowRoot,
    html: host.outerHTML,
    messages: Reflect.get(window, 'messages'),
    runtime: window.chrome?.runtime,
  }))

  expect(visibleState).toEqual({
    shadowRoot: null,
    html: '<div></div>',
    messages: [],
    runtime: undefined,
  })
})

test('a page’s script cannot save, even with a reference to the button', async ({
  extension,
}) => {
  const { page, lookUpWord, getButton } = await extension.openTab({
    body: '<b>经济</b>，<i>学习</i>',
  })
  await lookUpWord('经济')

  await getButton('Save').dispatchEvent('click')
  const word = page.locator('i')
  const { x, y } = (await word.boundingBox())!
  for (const type of ['pointerdown', 'pointerup', 'click']) {
    await word.dispatchEvent(type, { clientX: x + 8, clientY: y + 12 })
  }
  await extension.waitForWrites()

  expect(await extension.readSavedWords()).toEqual([])
  expect(await readHighlight(page, 'lookup')).toBe('经济')
})

test('a page’s script cannot search for a folder name', async ({
  extension,
}) => {
  const { page, lookUpWord, getButton } = await extension.openTab()
  await lookUpWord('经济')
  await getButton('Folder: Auto-saved').click()
  await page.getByRole('radio', { name: 'Auto-saved' }).waitFor()

  expect(await page.evaluate('window.find("Auto-saved")')).toBe(false)
})

test('a page’s script cannot search for whether a word is saved', async ({
  extension,
}) => {
  const { page, lookUpWord, getButton } = await extension.openTab()
  await lookUpWord('经济')
  await getButton('Save').click()
  await getButton('Unsave').waitFor()

  expect(await page.evaluate('window.find("Unsave")')).toBe(false)
})

test('refuses a Premium method for a free learner', async ({ extension }) => {
  expect(await extension.callBackground('buildPrestudy', '学习')).toEqual({
    errorMessage: expect.stringContaining('requires Premium'),
  })
})

test('the script for every page is ASCII and under 100 KB', async ({
  extension,
}) => {
  const source = await extension.apiPage.evaluate(
    async (fileName) => (await fetch(fileName)).text(),
    FILE_NAMES.contentScript,
  )

  expect(source).toMatch(/^[\0-\x7f]+$/)
  expect(source.length).toBeLessThan(100_000)
})
