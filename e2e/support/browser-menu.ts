import { expect } from '@playwright/test'

import type { AppDriver } from './app-driver'

export async function selectMenuItem(app: AppDriver, name: string | RegExp) {
  await app.getButton('Page menu').click()
  // A click on a sheet that is still off screen would scroll its container.
  await expect(app.getButton(name)).toBeInViewport()
  await app.getButton(name).click()
}
