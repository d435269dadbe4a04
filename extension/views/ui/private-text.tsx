import type { VNode } from 'preact'

/**
 * Draws the learner's own text as generated content. A page's `window.find`
 * searches text nodes even inside a closed shadow root.
 */
export function PrivateText({ text }: { text: string }): VNode {
  return <span className='private-text truncate' data-text={text} />
}
