import {
  getAnnotationKey,
  isAnnotationOn,
} from '@/core/reader/annotation-settings'
import { DEFAULT_SETTINGS } from '@/core/settings/settings-schema'

const FEATURES = [
  { pinyinOn: true },
  { colorMode: 'tone' },
  { underlineOn: true },
  { scriptConversionOn: true },
]

function changesKey(base, patch) {
  const settings = { ...DEFAULT_SETTINGS, ...base }
  return (
    getAnnotationKey(settings) !== getAnnotationKey({ ...settings, ...patch })
  )
}

it('has annotation off by default', () => {
  expect(isAnnotationOn(DEFAULT_SETTINGS)).toBe(false)
})

it.each(FEATURES)('turns annotation on with %j', (patch) => {
  expect(isAnnotationOn({ ...DEFAULT_SETTINGS, ...patch })).toBe(true)
})

it.each([
  ...FEATURES.map((patch) => [{}, patch]),
  [{ pinyinOn: true }, { zhuyinOn: true }],
  [{ pinyinOn: true, underlineOn: true }, { aboveLevelOnly: true }],
  [{ pinyinOn: true, aboveLevelOnly: true }, { targetLevel: 5 }],
  [{ underlineOn: true }, { targetLevel: 5 }],
  [{ colorMode: 'hsk' }, { hskScheme: 'old' }],
  [{ scriptConversionOn: true }, { script: 'trad' }],
])('changes the key of %j with %j', (base, patch) => {
  expect(changesKey(base, patch)).toBe(true)
})

it.each([
  [{ pinyinOn: true }, { targetLevel: 5, hskScheme: 'old' }],
  [{ pinyinOn: true }, { script: 'trad' }],
  [{ pinyinOn: true }, { theme: 'dark', ttsSpeed: 2 }],
  [{ colorMode: 'hsk' }, { targetLevel: 5 }],
  [{ underlineOn: true }, { zhuyinOn: true, aboveLevelOnly: true }],
])('keeps the key of %j with %j', (base, patch) => {
  expect(changesKey(base, patch)).toBe(false)
})
