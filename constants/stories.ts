import nightMarket from '@/data/stories/night-market.json'

export type Story = {
  id: string
  /** The New HSK level. */
  level: number
  language: string
  coverCharacter: string
  title: string
  englishTitle: string
  paragraphs: string[]
}

export const STORIES: Story[] = [nightMarket]

export function getStory(storyId: string): Story {
  const story = STORIES.find(({ id }) => id === storyId)
  if (!story) throw new Error(`Unknown storyId: ${storyId}`)
  return story
}
