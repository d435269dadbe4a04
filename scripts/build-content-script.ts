import { mkdirSync, renameSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { buildPageBundle } from './page-bundle'

const OUTPUT_PATH = 'assets/generated/page-scripts.json'
const MAX_CONTENT_SCRIPT_BYTES = 40_000

const contentScript = buildPageBundle('content-script/webview-entry.ts')
const articleScript = buildPageBundle('content-script/article-entry.ts')

if (contentScript.length > MAX_CONTENT_SCRIPT_BYTES) {
  throw new Error(
    `contentScript is too large: expected at most ${MAX_CONTENT_SCRIPT_BYTES} bytes, received ${contentScript.length}`,
  )
}

// Metro may be watching the file, and must never read half of it.
const temporaryPath = `${OUTPUT_PATH}.${process.pid}.tmp`
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true })
writeFileSync(temporaryPath, JSON.stringify({ contentScript, articleScript }))
renameSync(temporaryPath, OUTPUT_PATH)

console.log(
  `${OUTPUT_PATH}: contentScript ${contentScript.length} bytes, articleScript ${articleScript.length} bytes`,
)
