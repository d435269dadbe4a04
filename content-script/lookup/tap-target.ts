import { MAX_URL_LENGTH } from '@/core/protocol/limits'
import { containsHan } from '@/core/text/han'

import { getRenderedAncestors, hasTagName } from '../dom/nodes'
import { getSourceText } from '../dom/source-text'
import { walkInlineText } from '../dom/text-flow'
import type { Tap } from './gestures'

const MAX_NAVIGATION_LABEL_LENGTH = 4

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'menuitem',
  'option',
  'radio',
  'switch',
  'tab',
]
const CONTROL_SELECTOR = [
  'button, input, label, select, summary, textarea, :read-write',
  // A link to "#" is a button that runs the page's script.
  'a[href="#"]',
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
].join()

export function findLink(path: Element[]): HTMLAnchorElement | undefined {
  return path
    .filter((element) => hasTagName(element, 'a'))
    .find((anchor) => anchor.hasAttribute('href'))
}

function canHostOpen({ href }: HTMLAnchorElement): boolean {
  return /^https?:\/\//.test(href) && href.length <= MAX_URL_LENGTH
}

/** A short link with no unlinked Chinese text in its line, such as 下一章. */
function isNavigationLink(link: HTMLAnchorElement): boolean {
  const label = link.innerText.match(/[\p{L}\p{N}]/gu)
  // A link with no label of its own is stretched over the text of a card.
  if (!label || label.length > MAX_NAVIGATION_LABEL_LENGTH) return false
  return [...walkInlineText(link, 'previous'), ...walkInlineText(link, 'next')]
    .filter((node) => !node.parentElement?.closest('a[href]'))
    .every((node) => !containsHan(getSourceText(node)))
}

export function isControl(element: Element): boolean {
  return element.matches(CONTROL_SELECTOR)
}

/**
 * The link around `node`, or stretched over it. The link in the tap's path is
 * not enough, because a phone redirects a tap to a link that is merely close.
 */
export function findTappedLink(
  { path, point }: Tap,
  node: Text,
): HTMLAnchorElement | undefined {
  const topElement = node.ownerDocument.elementFromPoint(point.x, point.y)
  return findLink([
    ...getRenderedAncestors(node),
    ...path.filter((element) => element.contains(topElement)),
  ])
}

export function keepsDefaultAction(link: HTMLAnchorElement): boolean {
  return !canHostOpen(link) || isNavigationLink(link)
}

export function getLinkUrl(link: HTMLAnchorElement | undefined): string | null {
  return link && canHostOpen(link) ? link.href : null
}
