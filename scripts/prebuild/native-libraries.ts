import { readdirSync } from 'node:fs'
import path from 'node:path'

/**
 * The installed packages' files that match `pattern`. It covers more than the
 * autolinked libraries, so a check on it can only be too strict.
 */
export function listLibraryFiles(
  pattern: RegExp,
  directory = 'node_modules',
): string[] {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = path.posix.join(directory, entry.name)
    if (entry.isDirectory()) return listLibraryFiles(pattern, entryPath)
    return pattern.test(entryPath) ? [entryPath] : []
  })
}
