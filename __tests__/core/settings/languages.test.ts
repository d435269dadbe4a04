import { createSeededStorage } from '@/__tests__/support/memory-storage'
import {
  initializeLanguages,
  matchDeviceLanguages,
} from '@/core/settings/device-languages'
import { matchesLanguageName } from '@/core/settings/language-search'
import { readSettings } from '@/core/settings/settings-records'

describe('matchDeviceLanguages', () => {
  it.each([
    [['fr-CA'], 'fr', 'fr'],
    [['pt-BR'], 'pt', 'pt'],
    [['DE_at'], 'de', 'de'],
    [['zh-CN'], 'zh-Hans', 'en'],
    [['zh'], 'zh-Hans', 'en'],
    [['zh-HK'], 'zh-Hant', 'en'],
    [['zh-TW'], 'zh-Hant', 'en'],
    [['zh-Hans-HK'], 'zh-Hans', 'en'],
    [['zh-Hant-CN'], 'zh-Hant', 'en'],
    [['yue-HK'], 'zh-Hant', 'en'],
    [['en-HK'], 'en', 'en'],
    [['in-ID'], 'id', 'id'],
    [['iw-IL'], 'en', 'he'],
    [['no-NO'], 'en', 'nb'],
    [['tl-PH'], 'en', 'fil'],
    [['sr-Latn-RS'], 'en', 'sr'],
    [['uk-UA', 'de-DE'], 'de', 'uk'],
    [['zh-CN', 'ko-KR'], 'zh-Hans', 'ko'],
    [['en-GB', 'fr-FR'], 'en', 'en'],
    [['is-IS'], 'en', 'en'],
    [[], 'en', 'en'],
  ])('maps %j to interface %s and native %s', (tags, uiLang, nativeLang) => {
    expect(matchDeviceLanguages(tags)).toEqual({ uiLang, nativeLang })
  })
})

describe('initializeLanguages', () => {
  it('sets only the languages that are not stored yet', async () => {
    const storage = createSeededStorage({ 'setting:uiLang': 'en' })

    await initializeLanguages(storage, ['fr-FR'])

    expect(await readSettings(storage)).toMatchObject({
      uiLang: 'en',
      nativeLang: 'fr',
    })
  })
})

describe('matchesLanguageName', () => {
  it.each([
    [' FRANCAIS ', 'Français'],
    ['tieng viet', 'Tiếng Việt'],
    ['ｄｅｕ', 'Deutsch'],
    ['рус', 'Русский'],
    ['ελληνικα', 'Ελληνικά'],
    ['한구', '한국어'],
    ["o'zbek", 'Oʻzbekcha'],
  ])('matches %j with %s', (query, name) => {
    expect(matchesLanguageName([name], query)).toBe(true)
  })

  it.each(['german', '.*'])('does not match %j with Français', (query) => {
    expect(matchesLanguageName(['Français'], query)).toBe(false)
  })
})
