import { MAX_ARTICLE_LENGTH, MAX_PART_LENGTH } from '../protocol/limits'

const REPLY_TIMEOUT_MS = 30_000
/** Twice what the longest valid reply needs, since parts can be short. */
const MAX_PART_COUNT = (2 * MAX_ARTICLE_LENGTH) / MAX_PART_LENGTH

type Part = { requestId: number; isLastPart: boolean }

type PendingReply<ReplyPart> = {
  parts: ReplyPart[]
  resolve: (parts: ReplyPart[] | null) => void
  timer: ReturnType<typeof setTimeout>
}

/** Joins replies that arrive in parts. It drops unrequested parts. */
type PartCollector<ReplyPart> = {
  /** Resolves to null on a timeout, a cancellation or too many parts. */
  collectParts: (requestId: number) => Promise<ReplyPart[] | null>
  addPart: (part: ReplyPart) => void
  cancelAll: () => void
}

export function createPartCollector<
  ReplyPart extends Part,
>(): PartCollector<ReplyPart> {
  const pendingReplies = new Map<number, PendingReply<ReplyPart>>()

  function finishReply(requestId: number, parts: ReplyPart[] | null): void {
    const reply = pendingReplies.get(requestId)
    pendingReplies.delete(requestId)
    clearTimeout(reply?.timer)
    reply?.resolve(parts)
  }

  return {
    collectParts: (requestId) =>
      new Promise((resolve) => {
        const timer = setTimeout(
          () => finishReply(requestId, null),
          REPLY_TIMEOUT_MS,
        )
        pendingReplies.set(requestId, { parts: [], resolve, timer })
      }),

    addPart(part) {
      const parts = pendingReplies.get(part.requestId)?.parts
      if (!parts) return
      parts.push(part)
      if (parts.length > MAX_PART_COUNT) finishReply(part.requestId, null)
      else if (part.isLastPart) finishReply(part.requestId, parts)
    },

    cancelAll() {
      pendingReplies.forEach((_, requestId) => finishReply(requestId, null))
    },
  }
}
