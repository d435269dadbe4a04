import { AxeBuilder } from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'

const OUTPUT_DIRECTORY = 'screenshots'

const PHONE = { width: 390, height: 844, top: 47, bottom: 34 }
const OTHER_DEVICES = {
  narrow: { width: 320, height: 568, top: 20, bottom: 0 },
  tablet: { width: 820, height: 1180, top: 24, bottom: 20 },
}
const OTHER_LANGUAGES = ['de', 'th']

type Target = {
  page: Page
  writeRecords: (records: Record<string, unknown>) => Promise<void>
}

async function emulateDevice(page: Page, device: typeof PHONE) {
  const { top, bottom, ...size } = device
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top, bottom },
  })
  await page.setViewportSize(size)
}

/** Saves the first screenshot that equals the one before it. */
async function saveStableScreenshot(page: Page, name: string) {
  const path = `${OUTPUT_DIRECTORY}/${name}.png`
  let previous: Buffer = Buffer.alloc(0)
  await expect(async () => {
    const current = await page.screenshot({ path, animations: 'disabled' })
    const isStable = current.equals(previous)
    previous = current
    expect(isStable).toBe(true)
  }).toPass({ intervals: [150] })
}

async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('iframe')
    .analyze()
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
    )
  expect.soft(findings).toEqual([])
}

/**
 * Captures and audits the current screen in light and dark. A main screen is
 * also captured on the other devices and in the other languages.
 */
export async function captureScreen(
  { page, writeRecords }: Target,
  name: string,
  { isMain = false } = {},
) {
  await emulateDevice(page, PHONE)
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    await saveStableScreenshot(page, `${name}-${colorScheme}`)
    await expectAccessible(page)
  }
  if (!isMain) return

  for (const [deviceName, device] of Object.entries(OTHER_DEVICES)) {
    await emulateDevice(page, device)
    await saveStableScreenshot(page, `${name}-${deviceName}`)
  }
  await emulateDevice(page, PHONE)
  for (const language of OTHER_LANGUAGES) {
    await writeRecords({ 'setting:uiLang': language })
    await saveStableScreenshot(page, `${name}-${language}`)
  }
  await writeRecords({ 'setting:uiLang': 'en' })
}
