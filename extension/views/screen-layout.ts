import type { Rect } from '../protocol/tab-messages'

/** A phone in landscape is this wide too, but not this tall. */
const MIN_TABLET_SIZE = 600
const CARD_WIDTH = 380
const MAX_CARD_HEIGHT = 480
const CARD_MARGIN = 16
const WORD_GAP = 12

/**
 * The visible part of a page that is zoomed by `scale`. `left` and `top` are in
 * the page's pixels; `width` and `height` are in the screen's points.
 */
export type Screen = {
  left: number
  top: number
  width: number
  height: number
  scale: number
}

export type CardPosition = {
  left: number
  width: number
  maxHeight: number
} & ({ top: number } | { bottom: number })

export function isTablet({ width, height }: Screen): boolean {
  return Math.min(width, height) >= MIN_TABLET_SIZE
}

function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max))
}

/** Positions a card below `word` if it fits, or else on the side with more room. */
export function getCardPosition(word: Rect, screen: Screen): CardPosition {
  const { width, height, scale } = screen
  const toScreenY = (pageY: number): number =>
    clampValue((pageY - screen.top) * scale, 0, height)
  const centerX = (word.x + word.width / 2 - screen.left) * scale
  const left = clampValue(
    centerX - CARD_WIDTH / 2,
    CARD_MARGIN,
    width - CARD_WIDTH - CARD_MARGIN,
  )
  const top = toScreenY(word.y + word.height) + WORD_GAP
  const bottom = height - toScreenY(word.y) + WORD_GAP
  const getMaxHeight = (inset: number): number =>
    Math.min(MAX_CARD_HEIGHT, height - inset - CARD_MARGIN)

  return getMaxHeight(top) >= getMaxHeight(bottom)
    ? { left, width: CARD_WIDTH, top, maxHeight: getMaxHeight(top) }
    : { left, width: CARD_WIDTH, bottom, maxHeight: getMaxHeight(bottom) }
}
