import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WIDTH = 360

/** Whether a narrow screen or large text leaves little room on a line. */
export function useCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / Math.max(1, fontScale) < MIN_REGULAR_WIDTH
}
