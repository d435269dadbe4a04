import { MAX_MESSAGES_PER_SECOND } from '@/core/protocol/limits'
import type { PageMessage } from '@/core/protocol/page-messages'

import { throttle } from './timing'

/** Below the host's limit, because messages can bunch up in transit. */
const SEND_INTERVAL_MS = 1_000 / (MAX_MESSAGES_PER_SECOND * 0.8)

function isReplyPart({ type }: PageMessage): boolean {
  return type === 'content' || type === 'article'
}

/**
 * Wraps `sendMessage` in a queue that keeps to the rate limit. Other messages
 * overtake the parts of a long reply, so a tap never waits for them.
 */
export function createOutbox(
  sendMessage: (message: PageMessage) => void,
  signal: AbortSignal,
): (message: PageMessage) => void {
  const urgentMessages: PageMessage[] = []
  const replyParts: PageMessage[] = []

  const sendNext = throttle(() => {
    const message = urgentMessages.shift() ?? replyParts.shift()
    if (!message || signal.aborted) return
    if (urgentMessages.length + replyParts.length > 0) sendNext()
    sendMessage(message)
  }, SEND_INTERVAL_MS)

  return (message) => {
    const queue = isReplyPart(message) ? replyParts : urgentMessages
    queue.push(message)
    sendNext()
  }
}
