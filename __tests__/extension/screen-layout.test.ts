import { getCardPosition, isTablet } from '@/extension/views/screen-layout'

const SCREEN = { left: 0, top: 0, width: 820, height: 1180, scale: 1 }
const WORD = { x: 400, y: 100, width: 40, height: 20 }

it('does not take a phone in landscape for a tablet', () => {
  expect(isTablet({ ...SCREEN, width: 844, height: 390 })).toBe(false)
})

it('centers the card below the word', () => {
  expect(getCardPosition(WORD, SCREEN)).toMatchObject({ left: 230, top: 132 })
})

it('puts the card above a word near the bottom', () => {
  expect(getCardPosition({ ...WORD, y: 1_100 }, SCREEN)).toMatchObject({
    bottom: 92,
  })
})

it.each([
  [0, 16],
  [780, 424],
])('keeps the card on the screen for a word at x = %i', (x, left) => {
  expect(getCardPosition({ ...WORD, x }, SCREEN)).toMatchObject({ left })
})

it('follows the word on a zoomed page', () => {
  const zoomedScreen = { ...SCREEN, left: 200, top: 50, scale: 2 }
  expect(getCardPosition(WORD, zoomedScreen)).toMatchObject({
    left: 250,
    top: 152,
  })
})
