import dadsWeatherReport from '@/data/stories/dads-weather-report.json'
import grandmasRecipe from '@/data/stories/grandmas-recipe.json'
import momsPhone from '@/data/stories/moms-phone.json'
import nightMarket from '@/data/stories/night-market.json'
import notesInTheMargin from '@/data/stories/notes-in-the-margin.json'
import oneMoreTea from '@/data/stories/one-more-tea.json'
import theCatWithThreeNames from '@/data/stories/the-cat-with-three-names.json'
import theGhostwriter from '@/data/stories/the-ghostwriter.json'
import theHonestRobot from '@/data/stories/the-honest-robot.json'
import theLostPropertyOffice from '@/data/stories/the-lost-property-office.json'
import theMastersForgery from '@/data/stories/the-masters-forgery.json'
import thePerfectExcuse from '@/data/stories/the-perfect-excuse.json'
import thePianoUpstairs from '@/data/stories/the-piano-upstairs.json'
import theSlowClock from '@/data/stories/the-slow-clock.json'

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

export const STORIES: Story[] = [
  momsPhone,
  oneMoreTea,
  dadsWeatherReport,
  theCatWithThreeNames,
  nightMarket,
  thePianoUpstairs,
  grandmasRecipe,
  thePerfectExcuse,
  notesInTheMargin,
  theHonestRobot,
  theLostPropertyOffice,
  theSlowClock,
  theGhostwriter,
  theMastersForgery,
]

/** The history can name a story that a later release no longer has. */
export function hasStory(storyId: string): boolean {
  return STORIES.some(({ id }) => id === storyId)
}

export function getStory(storyId: string): Story {
  const story = STORIES.find(({ id }) => id === storyId)
  if (!story) throw new Error(`Unknown storyId: ${storyId}`)
  return story
}

/** The closest level first. At equal distance, the harder level comes first. */
export function listStoriesForLevel(targetLevel: number): Story[] {
  const getDistance = ({ level }: Story): number =>
    Math.abs(level - targetLevel)
  return [...STORIES].sort(
    (left, right) =>
      getDistance(left) - getDistance(right) || right.level - left.level,
  )
}
