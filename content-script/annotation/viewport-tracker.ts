import { getRenderedAncestors } from '../dom/nodes'
import type { DisplayPart } from '../dom/source-text'
import { isElementOnScreen } from '../dom/text-geometry'
import type { TextGroup } from './text-group'

/** Where supported, `scrollMargin` also covers inner scrollers and frames. */
const OBSERVER_OPTIONS = { rootMargin: '100%', scrollMargin: '50%' }

/** A part, and the element whose position stands for it. */
export type TrackedPart = DisplayPart & { group: TextGroup; target: Element }

/** An element with `display: contents` has no box and never intersects. */
function findBoxAncestor(node: Text): Element {
  return (
    getRenderedAncestors(node).find(
      (element) => getComputedStyle(element).display !== 'contents',
    ) ?? node.ownerDocument.documentElement
  )
}

/** Knows which parts are on screen or within about a screen of it. */
export class ViewportTracker {
  private readonly partsByGroup = new WeakMap<TextGroup, TrackedPart[]>()
  private readonly partsByTarget = new Map<Element, Set<TrackedPart>>()
  private readonly nearbyTargets = new Set<Element>()
  private readonly observer = new IntersectionObserver(
    (entries) => this.handleIntersections(entries),
    OBSERVER_OPTIONS,
  )

  constructor(private readonly onChange: () => void) {}

  addGroup(group: TextGroup): void {
    const ancestor = group.isMounted() ? null : findBoxAncestor(group.nodes[0])
    const parts = group.parts.map((part) => ({
      ...part,
      group,
      target: ancestor ?? part.element,
    }))
    this.partsByGroup.set(group, parts)
    for (const part of parts) {
      const targetParts = this.partsByTarget.get(part.target) ?? new Set()
      this.partsByTarget.set(part.target, targetParts.add(part))
      this.observer.observe(part.target)
    }
  }

  removeGroup(group: TextGroup): void {
    for (const part of this.partsByGroup.get(group) ?? []) {
      const targetParts = this.partsByTarget.get(part.target)
      targetParts?.delete(part)
      if (targetParts?.size) continue
      this.partsByTarget.delete(part.target)
      this.nearbyTargets.delete(part.target)
      this.observer.unobserve(part.target)
    }
  }

  /** The observer is a frame behind at the start, and after a jump. */
  detectVisibleTargets(): void {
    if ([...this.nearbyTargets].some(isElementOnScreen)) return
    for (const target of this.partsByTarget.keys()) {
      if (isElementOnScreen(target)) this.nearbyTargets.add(target)
    }
  }

  getNearbyParts(): TrackedPart[] {
    return [...this.nearbyTargets].flatMap((target) => [
      ...(this.partsByTarget.get(target) ?? []),
    ])
  }

  stop(): void {
    this.observer.disconnect()
    this.nearbyTargets.clear()
  }

  private handleIntersections(entries: IntersectionObserverEntry[]): void {
    for (const { target, isIntersecting } of entries) {
      if (isIntersecting) this.nearbyTargets.add(target)
      else this.nearbyTargets.delete(target)
    }
    this.onChange()
  }
}
