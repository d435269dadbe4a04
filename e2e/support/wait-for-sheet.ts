import { expect, type Locator } from '@playwright/test'

/** A click can miss a control of a sheet that is still sliding in. */
export async function waitForSheet(sheet: Locator) {
  const handle = sheet.getByRole('button', { name: 'Close', exact: true })
  await expect(handle).toBeInViewport()
  let previousTop: number | undefined
  await expect(async () => {
    const { y: top } = (await handle.boundingBox())!
    const hasMoved = top !== previousTop
    previousTop = top
    expect(hasMoved).toBe(false)
  }).toPass({ intervals: [150] })
}
