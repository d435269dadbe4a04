import { DEFAULT_SETTINGS } from '@/core/settings/settings-schema'
import { createTranslate } from '@/extension/views/translate'
import { createViewStore } from '@/extension/views/view-store'

it.each([
  [21, '21 слово'],
  [3, '3 слова'],
  [12_000, '12\u00a0000 слов'],
])(
  'picks the Russian plural form and number format of %i',
  (count, expected) => {
    const t = createTranslate('ru', {
      'notices.savedAll_one': '{{count, number}} слово',
      'notices.savedAll_few': '{{count, number}} слова',
      'notices.savedAll_many': '{{count, number}} слов',
    })
    expect(t('notices.savedAll', { count })).toBe(expected)
  },
)

it('inserts a value as text, even if it looks like a placeholder', () => {
  const t = createTranslate('en', { 'popup.folder': 'Folder: {{name}}' })
  expect(t('popup.folder', { name: '{{name}} $&' })).toBe('Folder: {{name}} $&')
})

it('switches strings when the interface language changes', async () => {
  const store = createViewStore(async (language) => ({
    'popup.save': language === 'de' ? 'Speichern' : 'Save',
  }))
  const tabState = {
    settings: DEFAULT_SETTINGS,
    isPremium: false,
    isSiteEnabled: true,
    annotationKey: '',
  }
  await store.setTabState(tabState)

  await store.setTabState({
    ...tabState,
    settings: { ...DEFAULT_SETTINGS, uiLang: 'de' },
  })

  expect(store.getState().t('popup.save')).toBe('Speichern')
})
