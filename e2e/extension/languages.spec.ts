import { INTERFACE_LANGUAGES } from '@/core/settings/languages'
import { createTranslate } from '@/extension/views/translate'
import { i18n } from '@/i18n'
import { getStringTable } from '@/scripts/extension/string-tables'

import { expect, test } from '../support/extension-fixture'

/** The App Store rejects a longer description. */
const MAX_DESCRIPTION_LENGTH = 112
const COUNTS = [0, 1, 2, 5, 21, 1_234, 1_000_000]
const VIEW_KEY_PATTERN =
  /^(common|extension|folders|notices|popup|prestudy|scripts|speech|toolbar)\./
const PLURAL_SUFFIX_PATTERN = /_[a-z]+$/

type Translate = (key: string, values: object) => string

test('formats every string as the app does, in every language', () => {
  for (const language of INTERFACE_LANGUAGES) {
    const strings = getStringTable(language)
    const formatStrings = (translate: Translate) =>
      Object.entries(strings)
        .filter(([key]) => VIEW_KEY_PATTERN.test(key))
        .flatMap(([key, template]) => {
          const names = ['count', ...(template.match(/(?<={{)\w+/g) ?? [])]
          return COUNTS.map((count) =>
            translate(
              key.replace(PLURAL_SUFFIX_PATTERN, ''),
              Object.fromEntries(names.map((name) => [name, count])),
            ),
          )
        })

    expect(
      formatStrings(createTranslate(language, strings) as Translate),
    ).toEqual(formatStrings(i18n.getFixedT(language) as Translate))
  }
})

test('the manifest’s description fits in every language', () => {
  for (const language of INTERFACE_LANGUAGES) {
    const strings = getStringTable(language)
    expect(
      strings['extension.description'].length,
      language,
    ).toBeLessThanOrEqual(MAX_DESCRIPTION_LENGTH)
  }
})

test('an open popup follows a change of the interface language', async ({
  extension,
}) => {
  const { page, lookUpWord } = await extension.openTab()
  await lookUpWord('经济')

  await extension.writeRecords({ 'setting:uiLang': 'de' })

  await expect(
    page.locator('[lang=de]').getByRole('button', {
      name: i18n.t('popup.save', { lng: 'de' }),
      exact: true,
    }),
  ).toBeVisible()
})
