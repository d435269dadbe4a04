import { expect } from '@playwright/test'

import type { AppDriver } from './app-driver'
import { waitForSheet } from './wait-for-sheet'

export async function selectMenuItem(app: AppDriver, name: string | RegExp) {
  const menu = app.page.getByRole('dialog', { name: 'Page menu' })
  await app.getButton('Page menu').click()
  await waitForSheet(menu)
  await app.getButton(name).click()
  // The backdrop takes taps until the sheet has faded out.
  await expect(menu).toBeHidden()
}
