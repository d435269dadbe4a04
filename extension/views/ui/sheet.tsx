import type { ComponentChildren, TargetedPointerEvent, VNode } from 'preact'
import { useEffect, useRef, useState } from 'preact/hooks'

import type { CardPosition } from '../screen-layout'
import { useViewState } from '../view-context'

/** The distance that a drag must cover to expand, collapse or close a sheet. */
const DRAG_THRESHOLD = 48
const MAX_TAP_MOVEMENT = 6

export type SheetLayout =
  { kind: 'bottom'; height: number } | { kind: 'card'; position: CardPosition }

type Props = {
  label: string
  layout: SheetLayout
  onClose: () => void
  children: ComponentChildren
}

/** A surface that leaves the page usable. Only a bottom sheet can be dragged. */
export function Sheet({ label, layout, onClose, children }: Props): VNode {
  const { t } = useViewState()
  const [isExpanded, setIsExpanded] = useState(false)
  const [drag, setDrag] = useState<{ startY: number; distance: number }>()
  const wasDraggedRef = useRef(false)
  const dragDistance = drag?.distance ?? 0

  useEffect(() => {
    const closeOnEscape = ({ key, isTrusted }: KeyboardEvent): void => {
      if (isTrusted && key === 'Escape') onClose()
    }
    window.addEventListener('keydown', closeOnEscape)
    return () => window.removeEventListener('keydown', closeOnEscape)
  }, [onClose])

  function startDrag(event: TargetedPointerEvent<HTMLElement>): void {
    if (layout.kind !== 'bottom') return
    event.currentTarget.setPointerCapture(event.pointerId)
    setDrag({ startY: event.screenY, distance: 0 })
  }

  function endDrag(): void {
    wasDraggedRef.current = Math.abs(dragDistance) > MAX_TAP_MOVEMENT
    setDrag(undefined)
    if (Math.abs(dragDistance) < DRAG_THRESHOLD) return
    if (dragDistance > 0 && !isExpanded) onClose()
    else setIsExpanded(dragDistance < 0)
  }

  function handleClick({ detail: clickCount }: MouseEvent): void {
    // A drag can end in a click. A key press has a `clickCount` of 0.
    if (clickCount === 0 || !wasDraggedRef.current) onClose()
  }

  const style =
    layout.kind === 'bottom'
      ? {
          height: `calc(${isExpanded ? '92%' : `${layout.height}px`} - ${dragDistance}px)`,
        }
      : layout.position

  return (
    <div
      role='dialog'
      aria-label={label}
      className={`sheet sheet-${layout.kind}`}
      data-dragging={Boolean(drag)}
      style={style}
      onKeyDown={({ key }) => key === 'Escape' && onClose()}>
      <button
        type='button'
        className='sheet-handle'
        aria-label={t('common.close')}
        onPointerDown={startDrag}
        onPointerMove={({ screenY }) =>
          drag && setDrag({ ...drag, distance: screenY - drag.startY })
        }
        onPointerUp={endDrag}
        onPointerCancel={() => setDrag(undefined)}
        onClick={handleClick}
      />
      {children}
    </div>
  )
}
