import { dictionary } from '@/__tests__/support/dictionary'
import { findWordById, getEntries, getWords } from '@/core'
import { readWordRecord } from '@/core/dictionary/words'
import { formatPinyin } from '@/core/text/pinyin-format'

const getWord = (headword) => getWords(dictionary, headword)[0]

describe('getEntries', () => {
  it.each(['学习', '學習', ' 学习\n', '学\u200b习'])(
    'finds the entry of %j',
    (headword) => {
      expect(getEntries(dictionary, headword)).toMatchObject([
        {
          simplified: '学习',
          traditional: '學習',
          pinyin: 'xue2 xi2',
          defs: ['to learn; to study'],
          hskNew: 1,
          hskOld: 1,
        },
      ])
    },
  )

  it.each(['', '学猫', '图书馆猫', 'hello', '__proto__'])(
    'returns nothing for %j',
    (headword) => {
      expect(getEntries(dictionary, headword)).toEqual([])
    },
  )

  it('returns only the entries that a Traditional form has', () => {
    const forms = getEntries(dictionary, '後').map((entry) => entry.traditional)

    expect(forms).toEqual(['後'])
  })

  it('finds a character that only Unihan defines', () => {
    expect(getEntries(dictionary, '㐁')).toMatchObject([
      { pinyin: 'tian4', defs: [expect.stringContaining('to lick')] },
    ])
  })

  it('finds a headword that is too long to be a token', () => {
    expect(getEntries(dictionary, '中国人民政治协商会议')).not.toEqual([])
  })
})

describe('getWords', () => {
  it.each([
    ['都', 'dōu'],
    ['说', 'shuō'],
    ['看', 'kàn'],
    ['吗', 'ma'],
    ['要', 'yào'],
    ['上', 'shàng'],
    ['說', 'shuō'],
    ['东西', 'dōng xi'],
    ['哪儿', 'nǎr'],
    ['女儿', 'nǚ ér'],
    ['旅', 'lǚ'],
    ['略', 'lüè'],
    ['不对', 'bù duì'],
    ['一样', 'yī yàng'],
    ['垃圾', 'lā jī'],
  ])('puts the reading of %s as %s first', (headword, expected) => {
    expect(formatPinyin(getWord(headword).pinyin)).toBe(expected)
  })

  it('returns one word for each reading', () => {
    expect(getWords(dictionary, '长').map((word) => word.pinyin)).toEqual([
      'chang2',
      'zhang3',
    ])
  })

  it('merges the entries that share a reading', () => {
    expect(getWords(dictionary, '面')).toMatchObject([
      {
        defs: expect.arrayContaining(['face', 'noodles']),
        traditionalForms: ['面', '麵'],
      },
    ])
  })

  it('puts "after" before "empress", and the surname last', () => {
    expect(getWord('后').defs.join('; ')).toMatch(
      /after.*empress.*surname Hou$/,
    )
  })

  it('starts with the senses of the Traditional form that was given', () => {
    expect(getWord('麵')).toMatchObject({
      traditional: '麵',
      traditionalForms: ['麵', '面'],
    })
  })

  it('starts with the everyday sense', () => {
    expect(getWords(dictionary, '长')[1].defs[0]).toBe('to grow')
  })

  it.each([
    ['學習', '学习'],
    ['麵', '面'],
    ['這裏', '這裡'],
    ['因爲', '因为'],
  ])('gives %s the id of %s', (headword, standardForm) => {
    expect(getWord(headword).id).toBe(getWord(standardForm).id)
  })

  it.each([
    ['這裏', '這裡'],
    ['衞生', '衛生'],
  ])(
    'gives the Hong Kong form %s the definitions of %s',
    (headword, standardForm) => {
      expect(getWord(headword).defs).toEqual(getWord(standardForm).defs)
    },
  )

  it('gives the Taiwan reading', () => {
    expect(formatPinyin(getWord('垃圾').taiwanPinyin)).toBe('lè sè')
  })

  it('gives the measure words', () => {
    expect(getWord('企业').measureWords).toEqual([
      { simplified: '家', traditional: '家', pinyin: 'jia1' },
    ])
  })

  it('gives each reading its own level', () => {
    expect(getWords(dictionary, '还')).toMatchObject([
      { pinyin: 'hai2', hskOld: 2 },
      { pinyin: 'huan2', hskOld: 3 },
    ])
  })

  it.each([
    ['你好', 1],
    ['小狗', 2],
    ['面条', 1],
    ['饕餮', null],
  ])('gives %s the New HSK level %s', (headword, expected) => {
    expect(getWord(headword).hskNew).toBe(expected)
  })

  it('has no CC-CEDICT markup in any definition', () => {
    const defs = Array.from({ length: dictionary.wordCount }, (_, wordIndex) =>
      readWordRecord(dictionary, wordIndex).entries.flatMap(
        (entry) => entry.defs,
      ),
    ).flat()

    expect(
      defs.filter((text) => /CL:|\||\[[a-z:]+[1-5]|^$/i.test(text)),
    ).toEqual([])
  })
})

describe('findWordById', () => {
  it('finds a word that is not the default reading', () => {
    const word = getWords(dictionary, '行')[1]

    expect(findWordById(dictionary, word.id)).toEqual(word)
  })

  it('finds a word by the id of an entry merged into it', () => {
    const [entry] = getEntries(dictionary, '麵')

    expect(findWordById(dictionary, entry.id)).toEqual(getWord('面'))
  })

  it('keeps the id that saved words refer to', () => {
    expect(findWordById(dictionary, 22713336382700).simplified).toBe('垃圾')
  })

  it.each([0, -1, 0.5, NaN, Number.MAX_SAFE_INTEGER])(
    'returns null for %d',
    (entryId) => {
      expect(findWordById(dictionary, entryId)).toBeNull()
    },
  )
})
