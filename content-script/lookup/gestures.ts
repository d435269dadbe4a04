import { isElement } from '../dom/nodes'
import { getDistance, type Point } from '../dom/text-geometry'
import { debounce } from '../timing'
import { getSelectedRange } from './selected-range'

const MAX_TAP_MOVEMENT = 10
const MAX_TAP_DURATION_MS = 500
const SELECTION_DEBOUNCE_MS = 300
/** In pixels, from the point where the user began to select. */
const MAX_SELECTION_DISTANCE = 64

export type Tap = { event: MouseEvent; point: Point; path: Element[] }

type GestureOptions = {
  uiElement: Element | null
  signal: AbortSignal
  onTap: (tap: Tap) => void
  onSelection: (range: Range) => void
}

function getEventPath(event: Event): Element[] {
  return (event.composedPath() as Node[]).filter(isElement)
}

function getEventPoint(event: MouseEvent): Point {
  return { x: event.clientX, y: event.clientY }
}

function isTap(press: PointerEvent, release: PointerEvent): boolean {
  const movement = Math.hypot(
    release.clientX - press.clientX,
    release.clientY - press.clientY,
  )
  const duration = release.timeStamp - press.timeStamp
  return movement <= MAX_TAP_MOVEMENT && duration <= MAX_TAP_DURATION_MS
}

function ignoreEvent(): void {}

/** Reports the user's taps and selections in `page`, and none by a script. */
export function listenForGestures(
  page: Document,
  { uiElement, signal, onTap, onSelection }: GestureOptions,
): void {
  /** The last press, until it ends as a tap. */
  let press: PointerEvent | null = null
  /** The document or shadow root of the last press. */
  let pressedRoot: Node = page
  let wasReleasedAsTap = false
  const reportedSelections = new Set<string>()

  function handlePointerDown(event: PointerEvent): void {
    if (!event.isTrusted) return
    const path = getEventPath(event)
    const isInsideUi = uiElement && path.includes(uiElement)
    press = isInsideUi ? null : event
    pressedRoot = path[0]?.getRootNode() ?? page
    wasReleasedAsTap = false
    reportedSelections.clear()
    // iOS sends a click for plain text only if `body` has a click listener.
    page.body?.addEventListener('click', ignoreEvent, { signal })
  }

  function handlePointerUp(event: PointerEvent): void {
    if (event.isTrusted && press) wasReleasedAsTap = isTap(press, event)
  }

  function handleClick(event: MouseEvent): void {
    if (!event.isTrusted || !press || !wasReleasedAsTap) return
    // A click's coordinates are rounded, and phones move them toward links.
    const point = getEventPoint(press)
    press = null
    onTap({ event, point, path: getEventPath(event) })
  }

  // `selectionchange` is trusted even when a script caused it. A selection
  // therefore counts only at the user's last press, and only once.
  function handleSelectionChange(): void {
    const range = getSelectedRange(pressedRoot)
    if (!press || !range || range.collapsed) return
    const text = range.toString()
    const distance = getDistance(getEventPoint(press), range.getClientRects())
    if (distance > MAX_SELECTION_DISTANCE || reportedSelections.has(text)) {
      return
    }
    reportedSelections.add(text)
    onSelection(range)
  }

  const options = { capture: true, signal }
  page.defaultView?.addEventListener('pointerdown', handlePointerDown, options)
  page.defaultView?.addEventListener('pointerup', handlePointerUp, options)
  page.defaultView?.addEventListener('click', handleClick, options)
  page.addEventListener(
    'selectionchange',
    debounce(handleSelectionChange, SELECTION_DEBOUNCE_MS),
    options,
  )
}
