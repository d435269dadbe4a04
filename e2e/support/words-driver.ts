import { readFile } from 'node:fs/promises'

import { expect, type Locator } from '@playwright/test'

import type { AppDriver } from './app-driver'

export function getWordRow(app: AppDriver, headword: string) {
  return app.getButton(new RegExp(`^${headword} `))
}

export function pressAndHold(element: Locator) {
  return element.click({ delay: 700 })
}

/** Presses the trailing end of `row` and moves by the offset, without releasing. */
export async function startDrag(row: Locator, { offsetX = 0, offsetY = 0 }) {
  const { mouse } = row.page()
  await row.hover()
  const { x, y, width, height } = (await row.boundingBox())!
  const [startX, startY] = [x + width - 24, y + height / 2]
  await mouse.move(startX, startY)
  await mouse.down()
  await mouse.move(startX + offsetX, startY + offsetY, { steps: 25 })
}

/** Returns the Delete button that the swipe reveals. */
export async function swipeWordRow(app: AppDriver, headword: string) {
  const row = getWordRow(app, headword)
  await startDrag(row, { offsetX: -150 })
  await app.page.mouse.up()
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
