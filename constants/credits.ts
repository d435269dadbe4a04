export type Credit = {
  name: string
  /** The key under `about.uses` that says what the app takes from the source. */
  use:
    | 'definitions'
    | 'characters'
    | 'conversion'
    | 'frequency'
    | 'oldHsk'
    | 'interfaceFont'
    | 'chineseFont'
    | 'icons'
  author: string
  license: string
  /** A page of the source that states its license. */
  url: string
}

export const DICTIONARY_LICENSE_ADDRESS =
  'creativecommons.org/licenses/by-sa/4.0'

export const DATA_CREDITS: Credit[] = [
  {
    name: 'CC-CEDICT',
    use: 'definitions',
    author: 'MDBG, Paul Andrew Denisowski',
    license: 'CC BY-SA 4.0',
    url: 'https://www.mdbg.net/chinese/dictionary?page=cc-cedict',
  },
  {
    name: 'Unicode Character Database',
    use: 'characters',
    author: 'Unicode, Inc.',
    license: 'Unicode License',
    url: 'https://www.unicode.org/license.txt',
  },
  {
    name: 'OpenCC',
    use: 'conversion',
    author: 'BYVoid, The nk2028 Project',
    license: 'Apache 2.0, MIT',
    url: 'https://github.com/nk2028/opencc-js',
  },
  {
    name: 'jieba',
    use: 'frequency',
    author: 'Sun Junyi',
    license: 'MIT',
    url: 'https://github.com/fxsjy/jieba',
  },
  {
    name: 'chinese-lexicon',
    use: 'oldHsk',
    author: 'Peter Olson',
    license: 'ISC',
    url: 'https://github.com/peterolson/chinese-lexicon',
  },
]

export const FONT_CREDITS: Credit[] = [
  {
    name: 'Inter',
    use: 'interfaceFont',
    author: 'The Inter Project Authors',
    license: 'SIL OFL 1.1',
    url: 'https://github.com/rsms/inter',
  },
  {
    name: 'Noto Sans SC',
    use: 'chineseFont',
    author: 'Adobe',
    license: 'SIL OFL 1.1',
    url: 'https://github.com/notofonts/noto-cjk',
  },
  {
    name: 'Ionicons',
    use: 'icons',
    author: 'Ionic',
    license: 'MIT',
    url: 'https://github.com/ionic-team/ionicons',
  },
]
