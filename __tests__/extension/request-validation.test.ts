import { assertEntitlement } from '@/extension/background/premium-methods'
import { parseRequest } from '@/extension/background/request-schemas'

const frameLookup = {
  type: 'frameLookup',
  lookupId: 1,
  query: { gesture: 'tap', text: '学', startOffset: 0, endOffset: 1 },
  contextSentence: null,
  linkUrl: 'https://example.com/',
  position: null,
}

it('accepts a valid call', () => {
  const request = { method: 'relayMessage', args: [frameLookup] }
  expect(parseRequest(request)).toEqual(request)
})

it.each([
  ['an inherited property as the method', 'constructor', []],
  ['an argument of the wrong type', 'unsaveWord', ['1']],
  ['an oversized text', 'annotateTexts', [['学'.repeat(2_001)]]],
  [
    'a setting that the extension has no control for',
    'updateSettings',
    [{ autoSave: false }],
  ],
  ['a setting outside its range', 'updateSettings', [{ ttsSpeed: 9 }]],
  ['an unknown script', 'injectScript', ['backgroundScript']],
  ['a path in place of a language', 'getStrings', ['../config']],
  [
    'a link that runs a script',
    'relayMessage',
    [{ ...frameLookup, linkUrl: 'javascript:alert(1)' }],
  ],
])('rejects %s', (_, method, args) => {
  expect(() => parseRequest({ method, args })).toThrow()
})

it.each([
  'translateWord',
  'buildPrestudy',
  'saveEntries',
  'synthesizeSpeech',
  'downloadAudio',
] as const)('refuses %s for a free learner', (method) => {
  expect(() => assertEntitlement(method, { isPremium: false })).toThrow(
    'requires Premium',
  )
})
