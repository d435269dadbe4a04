import { readdirSync } from 'node:fs'

import { listStoriesForLevel, STORIES } from '@/constants/stories'

it('lists every story file', () => {
  expect(STORIES.map(({ id }) => `${id}.json`).sort()).toEqual(
    readdirSync('data/stories').sort(),
  )
})

it.each([
  [1, [1, 2, 3, 4, 5, 6, 7]],
  [3, [3, 4, 2, 5, 1, 6, 7]],
  [7, [7, 6, 5, 4, 3, 2, 1]],
])('orders stories by closeness to level %i', (targetLevel, expected) => {
  const levels = listStoriesForLevel(targetLevel).map(({ level }) => level)

  expect([...new Set(levels)]).toEqual(expected)
})
