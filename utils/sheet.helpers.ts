const SCREEN_RATIO = 0.5
const MIN_HEIGHT = 330
const MAX_HEIGHT = 480
const MAX_SCREEN_RATIO = 0.65

/** The height at which the popup and Prestudy open, leaving the page readable. */
export function getReadingSheetHeight(screenHeight: number): number {
  const preferredHeight = Math.max(MIN_HEIGHT, screenHeight * SCREEN_RATIO)
  return Math.round(
    Math.min(preferredHeight, MAX_HEIGHT, screenHeight * MAX_SCREEN_RATIO),
  )
}
