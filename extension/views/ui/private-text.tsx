import type { VNode } from 'preact'

type Props = { text: string; className?: string }

/**
 * Draws text that reveals the learner's records as generated content. A page's
 * `window.find` searches text nodes even inside a closed shadow root.
 */
export function PrivateText({ text, className }: Props): VNode {
  return <span className={className} data-text={text} />
}
