import {
  createMemoryStorage,
  createSeededStorage,
  PREMIUM_RECORDS,
} from '@/__tests__/support/memory-storage'
import { FREE_ENTITLEMENT } from '@/core/settings/entitlement'
import { isAboveTarget } from '@/core/settings/hsk-levels'
import { getEffectiveSettings } from '@/core/settings/premium-gating'
import { readSettings } from '@/core/settings/settings-records'
import { DEFAULT_SETTINGS } from '@/core/settings/settings-schema'
import { updateSettings } from '@/core/settings/update-settings'

const PREMIUM_PATCHES = [
  { pinyinOn: true },
  { colorMode: 'tone' },
  { underlineOn: true },
  { aboveLevelOnly: true },
  { scriptConversionOn: true },
  { defMode: 'both' },
]

describe('readSettings', () => {
  it('returns the defaults for an empty store', async () => {
    expect(await readSettings(createMemoryStorage())).toEqual(DEFAULT_SETTINGS)
  })

  it.each(['99', '"three"', '{'])(
    'resets only the setting whose stored value is %s',
    async (storedValue) => {
      const storage = createMemoryStorage(
        new Map([
          ['setting:targetLevel', storedValue],
          ['setting:theme', '"dark"'],
        ]),
      )

      expect(await readSettings(storage)).toEqual({
        ...DEFAULT_SETTINGS,
        theme: 'dark',
      })
    },
  )
})

describe('updateSettings', () => {
  it('clamps New level 7 to 6 when the scheme becomes Old', async () => {
    const storage = createSeededStorage({ 'setting:targetLevel': 7 })

    await updateSettings(storage, { hskScheme: 'old' })

    expect((await readSettings(storage)).targetLevel).toBe(6)
  })

  it.each(PREMIUM_PATCHES)('refuses %j for a free learner', async (patch) => {
    const storage = createMemoryStorage()

    const result = await updateSettings(storage, patch)

    expect(result).toEqual({ ok: false, error: 'premiumRequired' })
    expect(await readSettings(storage)).toEqual(DEFAULT_SETTINGS)
  })

  it('leaves conversion off when a free learner chooses a script', async () => {
    const storage = createMemoryStorage()

    await updateSettings(storage, { script: 'tradTW' })

    expect(await readSettings(storage)).toMatchObject({
      script: 'tradTW',
      scriptConversionOn: false,
    })
  })

  it('turns conversion on when a Premium learner chooses a script', async () => {
    const storage = createSeededStorage(PREMIUM_RECORDS)

    await updateSettings(storage, { script: 'tradTW' })

    expect((await readSettings(storage)).scriptConversionOn).toBe(true)
  })

  it('remembers the last color mode after colors are turned off', async () => {
    const storage = createSeededStorage(PREMIUM_RECORDS)

    await updateSettings(storage, { colorMode: 'tone' })
    await updateSettings(storage, { colorMode: 'off' })

    expect((await readSettings(storage)).lastColorMode).toBe('tone')
  })
})

describe('getEffectiveSettings', () => {
  it.each(PREMIUM_PATCHES)('ignores a stored %j without Premium', (patch) => {
    const settings = { ...DEFAULT_SETTINGS, ...patch }

    expect(getEffectiveSettings(settings, FREE_ENTITLEMENT)).toEqual(
      DEFAULT_SETTINGS,
    )
  })

  it.each(PREMIUM_PATCHES)('keeps a stored %j with Premium', (patch) => {
    const settings = { ...DEFAULT_SETTINGS, ...patch }

    expect(getEffectiveSettings(settings, PREMIUM_RECORDS.entitlement)).toEqual(
      settings,
    )
  })
})

describe('isAboveTarget', () => {
  it.each([
    { hskScheme: 'new', hskNew: 3, hskOld: 5, expected: false },
    { hskScheme: 'new', hskNew: 4, hskOld: 1, expected: true },
    { hskScheme: 'old', hskNew: 4, hskOld: 1, expected: false },
    { hskScheme: 'old', hskNew: 1, hskOld: null, expected: true },
  ])(
    'is $expected at $hskScheme level 3 for New $hskNew and Old $hskOld',
    ({ hskScheme, expected, ...word }) => {
      expect(isAboveTarget(word, { hskScheme, targetLevel: 3 })).toBe(expected)
    },
  )
})
