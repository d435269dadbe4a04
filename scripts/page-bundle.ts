import { type BuildOptions, buildSync } from 'esbuild'

/** The esbuild options of every bundle that runs inside a web page. */
export const PAGE_BUNDLE_OPTIONS = {
  bundle: true,
  minify: true,
  format: 'iife',
  target: ['safari16.4', 'chrome105'],
  // Safari reads an extension's scripts as Latin-1.
  charset: 'ascii',
} satisfies BuildOptions

/** `charset` leaves the characters of regular expression literals as they are. */
export function escapeNonAscii(source: string): string {
  return source.replace(
    /[^\0-\x7f]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  )
}

/** Returns the source of the bundle, which is ASCII-only. */
export function buildPageBundle(entryPath: string): string {
  const { outputFiles } = buildSync({
    ...PAGE_BUNDLE_OPTIONS,
    entryPoints: [entryPath],
    write: false,
  })
  return escapeNonAscii(outputFiles[0].text)
}
