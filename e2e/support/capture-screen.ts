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
  // The preview measures its frame when the insets change, so they come last.
  await page.setViewportSize(size)
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top, bottom },
  })
}

/**
 * React Native Web misses a change of scheme that arrives during a render, so
 * the change repeats until the app has painted the body in the new scheme.
 */
async function switchColorScheme(page: Page, nextScheme: 'dark' | 'light') {
  const previousScheme = nextScheme === 'dark' ? 'light' : 'dark'
  const readBodyColor = () =>
    page.evaluate(() => document.body.style.backgroundColor)
  const previousColor = await readBodyColor()
  const isAppPage = previousColor !== ''

  await expect(async () => {
    for (const colorScheme of [previousScheme, nextScheme] as const) {
      await page.emulateMedia({ colorScheme })
      await page.evaluate(() => new Promise(requestAnimationFrame))
    }
    if (isAppPage) await expect.poll(readBodyColor).not.toBe(previousColor)
  }).toPass()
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
    await switchColorScheme(page, colorScheme)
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
