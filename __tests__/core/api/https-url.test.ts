import { requireHttpsUrl } from '@/core/api/https-url'

it('accepts an https address', () => {
  expect(requireHttpsUrl('https://api.example.com')).toBe(
    'https://api.example.com',
  )
})

it.each([undefined, '', 'http://api.example.com'])('rejects %j', (url) => {
  expect(() => requireHttpsUrl(url)).toThrow('EXPO_PUBLIC_API_URL')
})
