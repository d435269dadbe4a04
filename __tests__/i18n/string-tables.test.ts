import { INTERFACE_LANGUAGES } from '@/core/settings/languages'
import { i18n } from '@/i18n'
import { flattenTable } from '@/i18n/flatten-table'
import { STRING_TABLES } from '@/i18n/string-tables'

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/

const english = flattenTable(STRING_TABLES.en)

function listPlaceholders(template: string) {
  return (template.match(/{{.*?}}/g) ?? []).sort()
}

function listKeys(table: object, { isPlural }: { isPlural: boolean }) {
  return Object.keys(table)
    .filter((key) => PLURAL_SUFFIX_PATTERN.test(key) === isPlural)
    .sort()
}

describe.each(INTERFACE_LANGUAGES)('the %s table', (language) => {
  const table = flattenTable(STRING_TABLES[language])

  it('has the keys of the English table', () => {
    expect(listKeys(table, { isPlural: false })).toEqual(
      listKeys(english, { isPlural: false }),
    )
  })

  it('has each plural form of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions()
    const expectedKeys = Object.keys(english)
      .filter((key) => key.endsWith('_other'))
      .flatMap((key) =>
        pluralCategories.map((category) => key.replace(/other$/, category)),
      )

    expect(listKeys(table, { isPlural: true })).toEqual(expectedKeys.sort())
  })

  it('keeps the placeholders of each English string', () => {
    const differingKeys = Object.keys(table).filter((key) => {
      const original = english[key.replace(PLURAL_SUFFIX_PATTERN, '_other')]
      return (
        listPlaceholders(table[key]).join() !==
        listPlaceholders(original).join()
      )
    })

    expect(differingKeys).toEqual([])
  })
})

it.each([
  ['ru', 21, /21 слово/],
  ['ru', 3, /3 слова/],
  ['ru', 5, /5 слов(?!\p{L})/u],
  ['de', 1234, /1\.234 Wörter/],
])('formats a count in %s for %d', (language, count, expected) => {
  const text = i18n.t('prestudy.wordCount', { lng: language, count, level: 3 })

  expect(text.replace(/\s/g, ' ')).toMatch(expected)
})
