import { hasTagName } from '../dom/nodes'
import { getSourceText } from '../dom/source-text'
import { MAX_DISPLAY_PART_LENGTH, type TextGroup } from './text-group'

/** The most text in one container that is annotated all at once. */
const MAX_SHORT_TEXT_LENGTH = 1_000

function getTextLength(groups: TextGroup[]): number {
  return groups
    .flatMap((group) => group.nodes)
    .reduce((length, node) => length + getSourceText(node).length, 0)
}

/**
 * Web novels are often one element with `<br>` breaks, which is always in the
 * viewport and is laid out as a whole. Mounting its groups lets each part be
 * observed by itself, and dividers limit how much text a redraw lays out.
 */
export function divideLongText(groups: TextGroup[]): void {
  if (getTextLength(groups) <= MAX_SHORT_TEXT_LENGTH) return
  let undividedLength = 0
  for (const group of groups) {
    const { previousSibling } = group.nodes[0]
    const startsLine = previousSibling && hasTagName(previousSibling, 'br')
    if (startsLine && undividedLength >= MAX_DISPLAY_PART_LENGTH) {
      group.insertDivider()
      undividedLength = 0
    }
    undividedLength += getTextLength([group])
    group.mount()
  }
}
