import { MAX_PART_LENGTH } from '@/core/protocol/limits'
import { alignToCodePoint } from '@/core/text/sentences'

type MessagePart = { text: string; isLastPart: boolean }

export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, alignToCodePoint(text, maxLength))
}

/** Returns at least one part, so an empty text still gets a reply. */
export function splitIntoParts(text: string): MessagePart[] {
  const parts: MessagePart[] = []
  let remainingText = text
  do {
    const partText = truncateText(remainingText, MAX_PART_LENGTH)
    remainingText = remainingText.slice(partText.length)
    parts.push({ text: partText, isLastPart: remainingText === '' })
  } while (remainingText !== '')
  return parts
}
