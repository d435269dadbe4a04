import { dictionary } from '@/__tests__/support/dictionary'
import { segmentText } from '@/core'
import { annotateText } from '@/core/reader/annotate-text'
import { DEFAULT_SETTINGS } from '@/core/settings/settings-schema'

const TAIWAN = { scriptConversionOn: true, script: 'tradTW' }

function getToken(word) {
  return segmentText(dictionary, word)[0]
}

function annotateWith(text, patch, knownWords = []) {
  return annotateText(dictionary, text, {
    settings: { ...DEFAULT_SETTINGS, targetLevel: 3, ...patch },
    knownEntryIds: new Set(knownWords.map((word) => getToken(word).entryId)),
  })
}

it('returns nothing when every feature is off', () => {
  expect(annotateWith('我们学习', {})).toEqual([])
})

it('gives each word its Pinyin at its offsets', () => {
  expect(annotateWith('OK，我们学习', { pinyinOn: true })).toMatchObject([
    { startOffset: 3, endOffset: 5, ruby: 'wǒmen' },
    { startOffset: 5, endOffset: 7, ruby: 'xuéxí' },
  ])
})

it('writes Zhuyin in place of Pinyin', () => {
  const [word] = annotateWith('学习', { pinyinOn: true, zhuyinOn: true })
  expect(word.ruby).toBe('ㄒㄩㄝˊ ㄒㄧˊ')
})

it.each([
  ['苹果', ['tone2', 'tone3']],
  ['我们', ['tone3', 'tone5']],
  ['T恤', ['tone5', 'tone4']],
  ['苹\u200b果', ['tone2', 'tone5', 'tone3']],
])('colors each character of %s by its tone', (text, expectedColors) => {
  expect(annotateWith(text, { colorMode: 'tone' })[0].colors).toEqual(
    expectedColors,
  )
})

it('colors a word by its level, or as having none', () => {
  const words = annotateWith('我，饕餮', { colorMode: 'hsk' })
  expect(words.map((word) => word.colors)).toEqual([['hsk1'], ['hsk0']])
})

it('underlines a word only while it is above the target level', () => {
  const level = getToken('品尝').hskNew
  const annotateAt = (targetLevel) =>
    annotateWith('品尝', { underlineOn: true, targetLevel })
  expect(annotateAt(level - 1)).toMatchObject([{ underline: `hsk${level}` }])
  expect(annotateAt(level)).toEqual([])
})

it('does not underline a known word', () => {
  expect(annotateWith('品尝', { underlineOn: true }, ['品尝'])).toEqual([])
})

it('limits Pinyin and colors to unknown words above the level', () => {
  const settings = { pinyinOn: true, colorMode: 'hsk', aboveLevelOnly: true }
  const words = annotateWith('我们，傍晚，品尝', settings, ['傍晚'])
  expect(words).toMatchObject([{ ruby: 'pǐncháng' }])
})

it('converts a word that is within the level', () => {
  expect(annotateWith('学习', { ...TAIWAN, aboveLevelOnly: true })).toEqual([
    { startOffset: 0, endOffset: 2, displayText: '學習' },
  ])
})

it('takes Pinyin from the displayed word, and the level from the original', () => {
  const settings = { ...TAIWAN, pinyinOn: true, colorMode: 'hsk' }
  expect(annotateWith('软件', settings)).toMatchObject([
    {
      displayText: '軟體',
      ruby: 'ruǎntǐ',
      colors: [`hsk${getToken('软件').hskNew}`],
    },
  ])
})

it('gives no Pinyin to a character with no entry', () => {
  expect(annotateWith('\u{3fff0}', { pinyinOn: true })).toEqual([])
})
