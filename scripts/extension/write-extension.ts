import { cp, mkdir, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { build } from 'esbuild'

import { INTERFACE_LANGUAGES } from '@/core/settings/languages'
import { FILE_NAMES, getStringsFileName } from '@/extension/file-names'
import { type BrowserName, createManifest } from '@/extension/manifest'

import { DICTIONARY_PATH } from '../dictionary/dictionary-file'
import { escapeNonAscii, PAGE_BUNDLE_OPTIONS } from '../page-bundle'
import { getManifestLocales, getStringTable } from './string-tables'
import { createTokenCss } from './token-css'

const SCRIPT_ENTRIES = {
  [FILE_NAMES.backgroundScript]: 'extension/background/index.ts',
  [FILE_NAMES.contentScript]: 'extension/content/index.ts',
  [FILE_NAMES.viewsScript]: 'extension/content/views-entry.tsx',
  [FILE_NAMES.articleScript]: 'content-script/article-entry.ts',
  [FILE_NAMES.panelScript]: 'extension/panel/index.tsx',
}

const COPIED_FILES = {
  [FILE_NAMES.panelPage]: 'extension/panel/panel.html',
  [FILE_NAMES.dictionary]: DICTIONARY_PATH,
  [FILE_NAMES.icon]: 'assets/images/logo.png',
  [FILE_NAMES.regularFont]:
    require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  [FILE_NAMES.semiboldFont]:
    require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
}

type Options = {
  browserName: BrowserName
  /** Null turns translation and speech off. */
  apiUrl: string | null
  /** Its previous contents are deleted. */
  outputDirectory: string
}

async function buildBundle(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    ...PAGE_BUNDLE_OPTIONS,
    entryPoints: [entryPath],
    loader: { '.svg': 'text' },
    write: false,
  })
  return outputFiles[0].text
}

/** Returns the contents of each generated file, keyed by its name. */
async function generateFiles(
  options: Options,
): Promise<Record<string, string>> {
  const files: Record<string, string> = {
    'manifest.json': JSON.stringify(
      createManifest(options.browserName),
      null,
      2,
    ),
    [FILE_NAMES.config]: JSON.stringify({ apiUrl: options.apiUrl }),
    [FILE_NAMES.stylesheet]:
      createTokenCss() + (await buildBundle('extension/styles/index.css')),
  }
  for (const [fileName, entryPath] of Object.entries(SCRIPT_ENTRIES)) {
    files[fileName] = escapeNonAscii(await buildBundle(entryPath))
  }
  for (const language of INTERFACE_LANGUAGES) {
    const strings = getStringTable(language)
    files[getStringsFileName(language)] = JSON.stringify(strings)
    for (const locale of getManifestLocales(language)) {
      files[`_locales/${locale}/messages.json`] = JSON.stringify({
        description: { message: strings['extension.description'] },
      })
    }
  }
  return files
}

/** Builds the complete, unpacked extension for one browser. */
export async function writeExtension(options: Options): Promise<void> {
  const { outputDirectory } = options
  const files = await generateFiles(options)
  await rm(outputDirectory, { recursive: true, force: true })
  for (const [fileName, contents] of Object.entries(files)) {
    const filePath = path.join(outputDirectory, fileName)
    await mkdir(path.dirname(filePath), { recursive: true })
    await writeFile(filePath, contents)
  }
  for (const [fileName, sourcePath] of Object.entries(COPIED_FILES)) {
    await cp(sourcePath, path.join(outputDirectory, fileName))
  }
}
