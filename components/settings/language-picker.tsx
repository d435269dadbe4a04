import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { matchesLanguageName } from '@/core/settings/language-search'
import { type Language, LANGUAGE_NAMES } from '@/core/settings/languages'

import { BackHeader } from '../ui/headers'
import { MessageState } from '../ui/message-state'
import { ChoiceRow } from '../ui/rows'
import { Screen, ScreenScrollView } from '../ui/screen'
import { Card } from '../ui/section'
import { SearchField } from '../ui/text-field'

type Props<Value extends Language> = {
  title: string
  languages: readonly Value[]
  value: Value
  onSelect: (language: Value) => void
  onBack: () => void
}

export function LanguagePicker<Value extends Language>({
  title,
  languages,
  value,
  onSelect,
  onBack,
}: Props<Value>): ReactElement {
  const { t, i18n } = useTranslation()
  const [query, setQuery] = useState('')
  // The order is fixed at mount, so that no row moves while the screen closes.
  const [sortedLanguages] = useState(() => {
    const { compare } = new Intl.Collator(i18n.language)
    const otherLanguages = languages
      .filter((language) => language !== value)
      .sort((first, second) =>
        compare(LANGUAGE_NAMES[first], LANGUAGE_NAMES[second]),
      )
    return [value, ...otherLanguages]
  })

  const translateName = (language: Language, lng = i18n.language): string =>
    t(`languageNames.${language}`, { lng })
  const matches = sortedLanguages.filter((language) =>
    matchesLanguageName(
      [
        LANGUAGE_NAMES[language],
        translateName(language),
        translateName(language, 'en'),
      ],
      query,
    ),
  )

  return (
    <Screen hasTabBar>
      <BackHeader title={title} onBack={onBack} />
      <View className='px-4 pb-2'>
        <SearchField
          background='surface'
          label={t('settings.languagePicker.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <ScreenScrollView>
        {matches.length > 0 ? (
          <View role='radiogroup' aria-label={title}>
            <Card>
              {matches.map((language) => (
                <ChoiceRow
                  key={language}
                  role='radio'
                  label={LANGUAGE_NAMES[language]}
                  description={translateName(language)}
                  isChecked={language === value}
                  onPress={() => onSelect(language)}
                />
              ))}
            </Card>
          </View>
        ) : (
          <MessageState
            icon='language-outline'
            title={t('settings.languagePicker.noMatch.title')}
            message={t('settings.languagePicker.noMatch.message')}
            secondaryAction={{
              label: t('settings.languagePicker.showAll'),
              onPress: () => setQuery(''),
            }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  )
}
