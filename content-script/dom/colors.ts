import type { ColorScheme } from '@/constants/design-tokens'

import { getTextStyle } from './text-style'

/** Gray text up to #999 is common on light pages. */
const MAX_DARK_TEXT_LUMA = 160

const channelsByColor = new Map<string, Iterable<number>>()

/** A computed color can be in any color space; a canvas converts it to RGBA. */
function getChannels(color: string): Iterable<number> {
  const cachedChannels = channelsByColor.get(color)
  if (cachedChannels) return cachedChannels
  const context = new OffscreenCanvas(1, 1).getContext('2d', {
    willReadFrequently: true,
  })
  if (!context) return [0, 0, 0, 0]
  context.fillStyle = color
  context.fillRect(0, 0, 1, 1)
  const channels = context.getImageData(0, 0, 1, 1).data
  channelsByColor.set(color, channels)
  return channels
}

export function isTransparent(color: string): boolean {
  const [, , , alpha] = getChannels(color)
  return alpha === 0
}

/** Light text implies a dark background, whatever paints that background. */
export function getTextColorScheme(node: Text): ColorScheme {
  const [red, green, blue] = getChannels(getTextStyle(node).color)
  const luma = 0.299 * red + 0.587 * green + 0.114 * blue
  return luma > MAX_DARK_TEXT_LUMA ? 'dark' : 'light'
}
