import { mkdirSync, renameSync, writeFileSync } from 'node:fs'
import path from 'node:path'

/** A running bundler or server never sees a partly written file. */
export function writeFileAtomically(
  filePath: string,
  content: Uint8Array | string,
): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`
  mkdirSync(path.dirname(filePath), { recursive: true })
  writeFileSync(temporaryPath, content)
  renameSync(temporaryPath, filePath)
}
