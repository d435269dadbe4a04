import { parseJson } from '../storage/records'
import { MAX_MESSAGE_LENGTH, MAX_MESSAGES_PER_SECOND } from './limits'
import { type PageMessage, pageMessageSchema } from './page-messages'

/**
 * Returns a parser that yields null for an oversized, too frequent or invalid
 * message. The rate limit is a token bucket that holds one second of messages.
 * A refused message costs no token, so the limit ends when a flood does.
 */
export function createMessageFilter(): (json: string) => PageMessage | null {
  let tokenCount = MAX_MESSAGES_PER_SECOND
  let refillTime = performance.now()

  function consumeToken(): boolean {
    const currentTime = performance.now()
    const elapsedSeconds = (currentTime - refillTime) / 1_000
    refillTime = currentTime
    tokenCount = Math.min(
      MAX_MESSAGES_PER_SECOND,
      tokenCount + elapsedSeconds * MAX_MESSAGES_PER_SECOND,
    )
    if (tokenCount < 1) return false
    tokenCount -= 1
    return true
  }

  return (json) =>
    json.length <= MAX_MESSAGE_LENGTH && consumeToken()
      ? parseJson(pageMessageSchema, json)
      : null
}
