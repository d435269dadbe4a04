import { parse } from 'csv-parse/sync'
import * as fc from 'fast-check'

import {
  createExportFileName,
  EXPORT_FIELDS,
  formatAnkiExport,
} from '@/core/saved-words/anki-export'

const CARD = {
  headword: '学习',
  pinyin: 'xué xí',
  definition: 'to learn',
  translation: '',
  examples: '我学习中文。',
  contextSentence: '',
}

function formatCards(overrides, options = {}) {
  return formatAnkiExport(
    overrides.map((fields) => ({ ...CARD, ...fields })),
    { fields: ['definition'], layout: 'columns', ...options },
  )
}

describe('the columns layout', () => {
  it('writes one line per word and one column per field, with no header', () => {
    const text = formatCards([{}, { headword: '学', pinyin: 'xué' }], {
      fields: ['pinyin', 'translation', 'definition'],
    })

    expect(text).toBe('学习\txué xí\t\tto learn\n学\txué\t\tto learn')
  })

  it.each(['\t', '\n', '\r', '\r\n', '\u2028'])(
    'replaces %j with a space',
    (separator) => {
      expect(formatCards([{ definition: `a${separator}b` }])).toBe('学习\ta b')
    },
  )

  it('quotes a field that starts with a quote and doubles its quotes', () => {
    expect(formatCards([{ definition: '"iron" bowl' }])).toBe(
      '学习\t"""iron"" bowl"',
    )
  })

  it.each(['#号', 'tags:学'])(
    'quotes the first field %s, which Anki would drop',
    (headword) => {
      expect(formatCards([{ headword }])).toBe(`"${headword}"\tto learn`)
    },
  )

  it.each(['=1+1', '+86', '-ly', '@home'])(
    'prefixes a space to %s, which a spreadsheet would run',
    (definition) => {
      expect(formatCards([{ definition }])).toBe(`学习\t ${definition}`)
    },
  )

  it('merges words with the same front into one row', () => {
    const text = formatCards(
      [
        { headword: '行', pinyin: 'xíng', definition: 'to walk', examples: '' },
        {
          headword: '行',
          pinyin: 'háng',
          definition: 'row',
          examples: '一行字',
        },
      ],
      { fields: ['pinyin', 'definition', 'examples'] },
    )

    expect(text).toBe('行\txíng | háng\tto walk | row\t一行字')
  })
})

describe('the Front and Back layout', () => {
  it('joins the non-empty fields into one div', () => {
    expect(
      formatCards([{}], { layout: 'frontBack', fields: EXPORT_FIELDS }),
    ).toBe('学习\t<div>xué xí<br>to learn<br>我学习中文。</div>')
  })

  it('escapes markup on both sides', () => {
    expect(
      formatCards([{ headword: 'R&B', definition: '<b>a</b> & b' }], {
        layout: 'frontBack',
      }),
    ).toBe('R&amp;B\t<div>&lt;b&gt;a&lt;/b&gt; &amp; b</div>')
  })
})

describe('an independent TSV parser', () => {
  const RUN_OPTIONS = { seed: 4, numRuns: 300 }
  const text = fc.string({
    unit: fc.constantFrom(...'学𩽾a "\t\n\r#=+-@<>&,;\\', 'tags:'),
    maxLength: 6,
  })
  const cards = fc.array(
    fc.record({
      headword: text.filter((headword) => headword !== ''),
      ...Object.fromEntries(EXPORT_FIELDS.map((field) => [field, text])),
    }),
  )
  const fields = fc.subarray(EXPORT_FIELDS)

  const parseRows = (tsv: string) =>
    parse(tsv, { delimiter: '\t', comment: '#', comment_no_infix: true })
  const flattenValue = (value: string) => value.split(/\r\n|\s/).join(' ')

  it.each(['columns', 'frontBack'])(
    'reads one row per front with equal column counts in %s',
    (layout) => {
      const property = fc.property(cards, fields, (cards, fields) => {
        const rowCount = new Set(
          cards.map(({ headword }) => flattenValue(headword)),
        ).size
        const columnCount = layout === 'columns' ? fields.length + 1 : 2
        const rows = parseRows(formatAnkiExport(cards, { fields, layout }))

        expect(rows.map((row) => row.length)).toEqual(
          Array(rowCount).fill(columnCount),
        )
      })

      fc.assert(property, RUN_OPTIONS)
    },
  )

  it('reads every value back from its own column', () => {
    const property = fc.property(cards, fields, (cards, fields) => {
      const distinctCards = cards.map((card, index) => ({
        ...card,
        headword: card.headword + index,
      }))
      const rows = parseRows(
        formatAnkiExport(distinctCards, { fields, layout: 'columns' }),
      )

      expect(rows.map((row) => row.map((value) => value.trimStart()))).toEqual(
        distinctCards.map((card) =>
          ['headword', ...fields].map((field) =>
            flattenValue(card[field]).trimStart(),
          ),
        ),
      )
    })

    fc.assert(property, RUN_OPTIONS)
  })
})

it.each([
  ['Food and cooking', 'Diandu-Food-and-cooking.tsv'],
  ['三体', 'Diandu-三体.tsv'],
  ['../HSK 4/5: 100%?', 'Diandu-HSK-4-5-100.tsv'],
  ['❤️', 'Diandu.tsv'],
])('names the export of the folder %s %s', (folderName, fileName) => {
  expect(createExportFileName(folderName)).toBe(fileName)
})
