// Usage: npm run build:extension -- [--dev-api-url <url>]
import { existsSync } from 'node:fs'
import { parseArgs } from 'node:util'

import { requireHttpsUrl } from '@/core/api/https-url'

import { writeExtension } from './extension/write-extension'

/** The files that Expo reads for a release. The first value of a name wins. */
const ENV_FILES = [
  '.env.production.local',
  '.env.local',
  '.env.production',
  '.env',
]

function readApiUrl(): string | null {
  const { values } = parseArgs({
    options: { 'dev-api-url': { type: 'string' } },
  })
  if (values['dev-api-url']) return values['dev-api-url']
  for (const envFile of ENV_FILES.filter(existsSync))
    process.loadEnvFile(envFile)
  const releaseUrl = process.env.EXPO_PUBLIC_API_URL
  return releaseUrl ? requireHttpsUrl(releaseUrl) : null
}

async function buildExtensions(): Promise<void> {
  const apiUrl = readApiUrl()
  await writeExtension({
    browserName: 'safari',
    apiUrl,
    outputDirectory: 'targets/safari/assets',
  })
  await writeExtension({
    browserName: 'chromium',
    apiUrl,
    outputDirectory: 'dist/extension',
  })
  console.log(
    `Built the extension. API: ${apiUrl ?? 'none (EXPO_PUBLIC_API_URL is not set)'}`,
  )
}

void buildExtensions()
