// Usage: npm run dev:extension -- [--premium] [url]
// Translation and speech need the server, which `npm run dev` starts.
import { parseArgs } from 'node:util'

import { type Entitlement, FREE_ENTITLEMENT } from '@/core/settings/entitlement'
import { ARTICLE_PAGE, servePage, SITE_URL } from '@/e2e/support/sample-site'

import { launchExtension } from './launch-extension'

const PREMIUM_ENTITLEMENT: Entitlement = {
  premium: true,
  orderId: 'OK-DEV',
  verifiedAt: new Date().toISOString(),
  state: 'active',
}

async function openExtension(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { premium: { type: 'boolean' } },
    allowPositionals: true,
  })
  const context = await launchExtension({
    headless: false,
    viewport: null,
    dataDirectory: 'dist/extension-data',
    records: {
      entitlement: values.premium ? PREMIUM_ENTITLEMENT : FREE_ENTITLEMENT,
    },
  })
  await servePage(context, SITE_URL, ARTICLE_PAGE)
  await context.pages()[0].goto(positionals[0] ?? SITE_URL)
  console.log('Chromium is running with the extension. Close it to stop.')
}

void openExtension()
