import { convertTokens, type Dictionary, segmentText } from '..'
import type { TextRange } from '../protocol/host-messages'
import type { Settings } from '../settings/settings-schema'

export type WordRange = TextRange & {
  /** What a converted page shows for the word. */
  displayText?: string
}

export function findWordRanges(
  dictionary: Dictionary,
  text: string,
  { script, scriptConversionOn }: Settings,
): WordRange[] {
  const tokens = segmentText(dictionary, text)
  const convertedTokens = scriptConversionOn
    ? convertTokens(dictionary, text, tokens, script)
    : null
  return tokens.map(({ startOffset, endOffset }, index) => ({
    startOffset,
    endOffset,
    displayText: convertedTokens?.[index].displayText,
  }))
}
