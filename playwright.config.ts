import { defineConfig } from '@playwright/test'

import { findChromiumPath } from './dev/chromium'

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: findChromiumPath(),
      // Each test's window would render two address bar pages that it never shows.
      args: ['--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup'],
    },
  },
  projects: [
    // The content script's tests run in both engines from the same files.
    { name: 'page', testDir: 'e2e/page' },
    // Windows on one X display take the text selection from each other.
    { name: 'webkit', testDir: 'e2e/page', workers: 1 },
    { name: 'app', testDir: 'e2e/app' },
    { name: 'extension', testDir: 'e2e/extension' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 180_000,
      use: { deviceScaleFactor: 2, actionTimeout: 15_000 },
    },
  ],
})
