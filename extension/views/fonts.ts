import { FILE_NAMES } from '../file-names'

const FONT_FILES = [
  { weight: '400', fileName: FILE_NAMES.regularFont },
  { weight: '600', fileName: FILE_NAMES.semiboldFont },
]

/** `@font-face` has no effect inside a shadow root, so the document gets them. */
export function loadFonts(): void {
  for (const { weight, fileName } of FONT_FILES) {
    const source = `url(${chrome.runtime.getURL(fileName)})`
    const font = new FontFace('Diandu Inter', source, {
      weight,
      display: 'swap',
    })
    document.fonts.add(font)
    // Where a page's policy blocks the file, the system font is used.
    font.load().catch(() => undefined)
  }
}
