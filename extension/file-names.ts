/** The files of the built extension, relative to its root. */
export const FILE_NAMES = {
  backgroundScript: 'background.js',
  contentScript: 'content.js',
  viewsScript: 'views.js',
  articleScript: 'article.js',
  panelScript: 'panel.js',
  panelPage: 'panel.html',
  stylesheet: 'views.css',
  config: 'config.json',
  dictionary: 'dictionary.dict',
  icon: 'icon.png',
  regularFont: 'fonts/inter-regular.ttf',
  semiboldFont: 'fonts/inter-semibold.ttf',
} as const

export function getStringsFileName(language: string): string {
  return `strings/${language}.json`
}
