import { readFile } from 'node:fs/promises'

import { expect, type Locator } from '@playwright/test'

import {
  buildFolderRecords,
  buildWordRecords,
} from '@/__tests__/support/word-records'

import type { AppDriver } from './app-driver'

export function getWordRow(app: AppDriver, headword: string) {
  return app.getButton(new RegExp(`^${headword} `))
}

export function pressAndHold(element: Locator) {
  return element.click({ delay: 700 })
}

async function getTrailingPoint(row: Locator) {
  await row.click({ trial: true })
  const { x, y, width, height } = (await row.boundingBox())!
  return { x: x + width - 24, y: y + height / 2 }
}

/** Leaves the mouse button down. A touch would start the browser's own scroll. */
export async function dragFolderRow(row: Locator, offsetY: number) {
  const { mouse } = row.page()
  const { x, y } = await getTrailingPoint(row)
  await mouse.move(x, y)
  await mouse.down()
  await expect(row.locator('..')).not.toHaveCSS('box-shadow', 'none')
  await mouse.move(x, y + offsetY, { steps: 20 })
}

/** Sends touches, because the browser ends a mouse drag with a click. */
async function swipeLeft(row: Locator) {
  const { x, y } = await getTrailingPoint(row)
  const session = await row.page().context().newCDPSession(row.page())
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints })
  await sendTouch('touchStart', [{ x, y }])
  for (let offsetX = 10; offsetX <= 150; offsetX += 10) {
    await sendTouch('touchMove', [{ x: x - offsetX, y }])
  }
  await sendTouch('touchEnd', [])
}

/** Returns the Delete button that the swipe reveals. */
export async function swipeWordRow(app: AppDriver, headword: string) {
  const row = getWordRow(app, headword)
  await swipeLeft(row)
  await expect.poll(async () => (await row.boundingBox())!.x).toBeLessThan(-70)
  const deleteLabel = app.page.getByText('Delete', { exact: true })
  return app.page
    .locator('div', { has: row })
    .filter({ has: deleteLabel })
    .last()
    .locator(deleteLabel)
}

export async function submitNewFolder(app: AppDriver, name: string) {
  await app.getButton('New folder').click()
  await app.page.getByRole('textbox', { name: 'Folder name' }).fill(name)
  await app.getButton('Create').click()
}

/** The preview downloads the file that a phone sends to the share sheet. */
export async function readSharedFile(app: AppDriver, buttonName: string) {
  const pendingDownload = app.page.waitForEvent('download')
  await app.getButton(buttonName).click()
  return readFile(await (await pendingDownload).path(), 'utf8')
}

export async function chooseBackupFile(app: AppDriver, text: string) {
  const pendingChooser = app.page.waitForEvent('filechooser')
  await app.getButton('Choose a backup file').click()
  const chooser = await pendingChooser
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  })
}

export function buildNewsRecords(headwords: string[]) {
  return {
    ...buildFolderRecords(['News']),
    ...buildWordRecords(headwords, { folderId: 'News' }),
  }
}
