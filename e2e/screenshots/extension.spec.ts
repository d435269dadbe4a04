import { AxeBuilder } from '@axe-core/playwright'
import type { Page } from '@playwright/test'

import { PREMIUM_RECORDS } from '@/__tests__/support/memory-storage'
import { FREE_ENTITLEMENT } from '@/core/settings/entitlement'

import { captureScreen } from '../support/capture-screen'
import type { ExtensionDriver } from '../support/extension-driver'
import { expect, test } from '../support/extension-fixture'
import { exposeShadowRoot } from '../support/extension-shadow-root'
import { configureSpeechStub, LISTENER_RECORDS } from '../support/speech-probe'

const READER_RECORDS = {
  ...PREMIUM_RECORDS,
  'setting:pinyinOn': true,
  'setting:underlineOn': true,
}

function createCapture({ writeRecords }: ExtensionDriver, page: Page) {
  return (name: string, options?: { isMain: boolean }) =>
    captureScreen({ page, writeRecords }, `extension-${name}`, options)
}

test('axe audits the inside of the closed shadow root', async ({
  extension,
}) => {
  const { page, popup, lookUpWord } = await extension.openTab()
  await lookUpWord('经济')
  await popup.evaluate((sheet) =>
    sheet.append(document.createElement('button')),
  )

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze()

  expect(violations.map(({ id }) => id)).toContain('button-name')
})

test('extension popup', async ({ extension }) => {
  const { page, popup, lookUpWord, getButton } = await extension.openTab({
    records: {
      ...READER_RECORDS,
      'setting:defMode': 'both',
      'setting:nativeLang': 'fr',
      'folder:news': { id: 'news', name: 'News', order: 0, system: false },
    },
  })
  const capture = createCapture(extension, page)
  await page.locator('ruby').first().waitFor()
  await lookUpWord('经济')
  await expect(popup).toContainText('[fr]')
  await capture('popup', { isMain: true })

  await getButton('Folder: Auto-saved').click()
  await getButton('New folder').waitFor()
  await capture('folder-picker')
  await getButton('New folder').click()
  await page.getByLabel('Folder name').fill('news')
  await getButton('Create').click()
  await expect(page.getByRole('alert')).not.toBeEmpty()
  await capture('folder-name')
  await getButton('Cancel').click()

  await getButton('Close').click()
  await lookUpWord('改变')
  await getButton('Save').click()
  await page.getByRole('checkbox', { name: 'I know this' }).click()
  await page.getByRole('checkbox', { checked: true }).waitFor()
  await capture('popup-link-saved')
})

test('extension popup of a free learner', async ({ extension }) => {
  await extension.host.setBehavior({ isFailing: true })
  const { page, popup, toast, lookUpWord, getButton } = await extension.openTab(
    {
      body: '<p>他长高了。</p><p><b>猫电山</b></p>',
    },
  )
  const capture = createCapture(extension, page)
  await lookUpWord('了')
  await getButton('Save').click()
  await expect(toast).toBeVisible()
  await capture('popup-save-failed')

  const text = page.locator('b')
  await text.dragTo(text, {
    sourcePosition: { x: 1, y: 12 },
    targetPosition: { x: 64, y: 12 },
  })
  await expect(popup).toContainText('Not in the dictionary')
  await expect(toast).toBeHidden({ timeout: 10_000 })
  await capture('popup-split')
})

test('extension panel', async ({ extension }) => {
  const tab = await extension.openTab()
  const page = await extension.openPanel(tab)
  async function writeRecords(records: Record<string, unknown>) {
    await extension.writeRecords(records)
    await tab.page.bringToFront()
    await page.reload()
    await page.getByRole('main').waitFor()
  }
  const capture = createCapture({ ...extension, writeRecords }, page)
  await capture('panel-free')

  await writeRecords(READER_RECORDS)
  await capture('panel', { isMain: true })

  await page.getByRole('switch').first().click()
  await page.getByText('is off for this site').waitFor()
  await capture('panel-off')

  await tab.page.goto('about:blank')
  await writeRecords({})
  await capture('panel-unavailable')
})

const PRESTUDY_STATES = [
  { name: 'prestudy', body: undefined, text: 'words above' },
  {
    name: 'prestudy-all-known',
    body: '<p>我学习。</p>',
    text: 'within your level',
  },
  {
    name: 'prestudy-no-chinese',
    body: '<p>Hello</p>',
    text: 'No Chinese text',
  },
]

for (const { name, body, text } of PRESTUDY_STATES) {
  test(`extension ${name}`, async ({ extension }) => {
    const tab = await extension.openTab({ records: READER_RECORDS, body })
    await extension.runPanelCommand(tab, 'Prestudy')
    await tab.page.getByText(text).waitFor()
    await createCapture(extension, tab.page)(name, { isMain: !body })
  })
}

test('extension Prestudy while it loads', async ({ extension }) => {
  const tab = await extension.openTab({ records: READER_RECORDS })
  await extension.host.setBehavior({ isStalled: true })
  await extension.runPanelCommand(tab, 'Prestudy')
  await createCapture(extension, tab.page)('prestudy-loading')
})

test('extension Prestudy after a failure', async ({ extension }) => {
  const tab = await extension.openTab({ records: READER_RECORDS })
  const panel = await extension.openPanel(tab)
  await extension.callBackground('refreshPreferences')
  // Premium ends while the panel is open, so the background script refuses.
  await extension.writeRecords({ entitlement: FREE_ENTITLEMENT })
  await panel.getByRole('button', { name: 'Prestudy' }).dispatchEvent('click')
  await exposeShadowRoot(tab.page)
  await tab.getButton('Try again').waitFor()
  await createCapture(extension, tab.page)('prestudy-failed', { isMain: true })
})

test('extension Read Aloud', async ({ extension }) => {
  const tab = await extension.openTab({ records: READER_RECORDS })
  const capture = createCapture(extension, tab.page)
  await extension.runPanelCommand(tab, 'Read Aloud')
  await capture('speech-notice')

  await tab.getButton('Continue').click()
  await tab.getButton('Next sentence').click()
  await capture('read-aloud', { isMain: true })

  await tab.getButton(/^Speed/).click()
  await capture('read-aloud-speed')
})

test('extension Read Aloud after a failure and at the end', async ({
  extension,
  apiUrl,
}) => {
  const tab = await extension.openTab({
    records: LISTENER_RECORDS,
    body: '<p>我们学习。</p>',
  })
  const capture = createCapture(extension, tab.page)
  await extension.runPanelCommand(tab, 'Read Aloud')
  await configureSpeechStub(apiUrl, { isFailing: true })
  await tab.getButton('Play').click()
  await expect(tab.toast).toBeVisible()
  await capture('read-aloud-error')

  await configureSpeechStub(apiUrl)
  await tab.getButton('Play').click()
  await tab.getButton('Read again').waitFor()
  await expect(tab.toast).toBeHidden({ timeout: 10_000 })
  await capture('read-aloud-finished')
})

test('extension setup screen', async ({ app }) => {
  await app.launch({ path: '/settings/extension' })
  await captureScreen(app, 'extension-setup', { isMain: true })
  await app.page.getByText(/private tabs/).scrollIntoViewIfNeeded()
  await captureScreen(app, 'extension-setup-end')
})
