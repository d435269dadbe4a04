import { buildPageBundle } from './page-bundle'
import { writeFileAtomically } from './write-file'

const OUTPUT_PATH = 'assets/generated/page-scripts.json'
const MAX_CONTENT_SCRIPT_BYTES = 40_000

const contentScript = buildPageBundle('content-script/webview-entry.ts')
const articleScript = buildPageBundle('content-script/article-entry.ts')

if (contentScript.length > MAX_CONTENT_SCRIPT_BYTES) {
  throw new Error(
    `contentScript is too large: expected at most ${MAX_CONTENT_SCRIPT_BYTES} bytes, received ${contentScript.length}`,
  )
}

writeFileAtomically(
  OUTPUT_PATH,
  JSON.stringify({ contentScript, articleScript }),
)
console.log(
  `${OUTPUT_PATH}: contentScript ${contentScript.length} bytes, articleScript ${articleScript.length} bytes`,
)
