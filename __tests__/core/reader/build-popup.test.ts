import { dictionary } from '@/__tests__/support/dictionary'
import { createQuery } from '@/__tests__/support/reader'
import { getWords } from '@/core'
import { buildTextPopup, buildWordPopup } from '@/core/reader/build-popup'
import { DEFAULT_SETTINGS } from '@/core/settings/settings-schema'

function tapText(markedText: string, settings = {}) {
  return buildTextPopup(dictionary, createQuery(markedText), {
    ...DEFAULT_SETTINGS,
    ...settings,
  })
}

function selectText(markedText: string) {
  const query = createQuery(markedText, 'selection')
  return buildTextPopup(dictionary, query, DEFAULT_SETTINGS)
}

describe('a tap', () => {
  it('describes the word in both scripts, with tones and level', () => {
    expect(tapText('我在学[习]。').content).toMatchObject({
      headword: '学习',
      otherForms: ['學習'],
      syllables: [
        { text: 'xué', tone: 2 },
        { text: 'xí', tone: 2 },
      ],
      hskLevel: 1,
    })
  })

  it('lists the word, then its characters', () => {
    const { matches } = tapText('[经]济')

    expect(matches.map(({ text }) => text)).toEqual(['经济', '经', '济'])
  })

  it('lists a repeated character once', () => {
    const { matches } = tapText('[谢]谢')

    expect(matches.map(({ text }) => text)).toEqual(['谢谢', '谢'])
  })

  it('puts the reading in context before the others', () => {
    expect(tapText('路很[长]').content).toMatchObject({
      syllables: [{ text: 'cháng' }],
      otherReadings: [{ syllables: [{ text: 'zhǎng' }] }],
    })
  })

  it.each([
    ['[不]对', 'spoken', 'bú duì'],
    ['[一]样', 'spoken', 'yí yàng'],
    ['[垃]圾', 'taiwan', 'lè sè'],
    ['[企]业', 'measureWord', '家 jiā'],
  ])('gives %s the %s note %s', (markedText, kind, value) => {
    expect(tapText(markedText).content.notes).toContainEqual({ kind, value })
  })

  it('emphasizes the word in examples of the current script', () => {
    const { examples } = tapText('[经]济', { script: 'trad' }).content

    expect(examples.map(({ word }) => word)).toEqual(['經濟', '經濟', '經濟'])
  })

  it('shows a regional word beside the original', () => {
    const settings = { script: 'tradTW', scriptConversionOn: true }

    expect(tapText('[软]件', settings).content).toMatchObject({
      headword: '軟件',
      notes: [{ kind: 'converted', value: '軟體 ruǎn tǐ' }],
    })
  })

  it('shows Zhuyin when it is set', () => {
    const { syllables } = tapText('[学]习', { zhuyinOn: true }).content

    expect(syllables.map(({ text }) => text)).toEqual(['ㄒㄩㄝˊ', 'ㄒㄧˊ'])
  })

  it('writes the examples in Zhuyin when it is set', () => {
    const [example] = tapText('[学]习', { zhuyinOn: true }).content.examples

    expect(example.pinyin).toContain('ㄒㄩㄝˊㄒㄧˊ')
  })

  it('finds nothing in English text', () => {
    expect(tapText('[H]ello 你好')).toBeNull()
  })
})

describe('a selection', () => {
  it('describes a word that segmentation would not choose', () => {
    expect(selectText('研究[生命]起源').content.headword).toBe('生命')
  })

  it('ignores the punctuation around a word', () => {
    expect(selectText('[“学习”。]').content.headword).toBe('学习')
  })

  it('splits text with no entry into characters with their own entries', () => {
    const { characters } = selectText('[北山湖]').content

    expect(characters.map(({ summary }) => summary.headword)).toEqual([
      ...'北山湖',
    ])
  })

  it('is ignored past 16 characters', () => {
    expect(selectText(`[${'好'.repeat(17)}]`)).toBeNull()
  })
})

it('opens a listed word whose entry is gone from its own fields', () => {
  const [word] = getWords(dictionary, '学习')
  const removedWord = { ...word, id: 1, defs: ['stored definition'] }

  const { content } = buildWordPopup(dictionary, removedWord, DEFAULT_SETTINGS)

  expect(content.word.defs).toEqual(['stored definition'])
})
