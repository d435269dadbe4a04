import type { ChineseScript } from '../settings/settings-schema'
import {
  computeOffsetShifts,
  INVISIBLE_CHARACTER,
  removeInvisibleCharacters,
} from '../text/invisible-characters'
import { findClauseEnd, findClauseStart } from './clauses'
import { type ConvertedPart, splitByCodeUnit } from './converted-parts'
import { isWrittenIn } from './detect-script'
import type { Dictionary, ReplacementMap } from './format'
import { findRegionalWords } from './regional-words'
import { applyReplacements, getReplacement } from './replacement-map'
import { segmentText } from './segment-text'
import type { Token } from './types'

export type ConvertedToken = { displayText: string; pinyin: string }

type Conversion = {
  dictionary: Dictionary
  script: ChineseScript
  formMaps: ReplacementMap[]
}

/**
 * The maps to apply in order. Text that is in the target script already skips
 * the main one, which would turn the 后 of 呂后 into 後.
 */
function getFormMaps(
  dictionary: Dictionary,
  text: string,
  script: ChineseScript,
): ReplacementMap[] {
  if (script === 'simp') {
    return isWrittenIn(dictionary, text, 'simplified')
      ? []
      : [dictionary.simplifiedForms]
  }
  const variants =
    script === 'tradHK'
      ? dictionary.hongKongVariants
      : dictionary.taiwanVariants
  return isWrittenIn(dictionary, text, 'traditional')
    ? [variants]
    : [dictionary.traditionalForms, variants]
}

function convertVisibleText(
  { dictionary, script, formMaps }: Conversion,
  text: string,
): ConvertedPart[] {
  const convertForms = (source: string): ConvertedPart => ({
    source,
    output: formMaps.reduce(
      (input, map) => applyReplacements(map, input),
      source,
    ),
    isRegional: false,
  })
  if (script === 'simp' || script === 'trad') return [convertForms(text)]

  const vocabulary =
    script === 'tradTW'
      ? dictionary.taiwanVocabulary
      : dictionary.hongKongVocabulary
  const parts: ConvertedPart[] = []
  let offset = 0
  for (const match of findRegionalWords(dictionary, vocabulary, text)) {
    parts.push(convertForms(text.slice(offset, match.startOffset)), {
      source: text.slice(match.startOffset, match.endOffset),
      output: getReplacement(vocabulary, match.value),
      isRegional: true,
    })
    offset = match.endOffset
  }
  parts.push(convertForms(text.slice(offset)))
  return parts
}

/** Matches words across the invisible characters of `clause`, and keeps them. */
function convertIrregularClause(
  conversion: Conversion,
  clause: string,
): ConvertedPart[] {
  const parts = splitByCodeUnit([
    { source: clause, output: clause, isRegional: false },
  ])
  const visibleParts = splitByCodeUnit(
    convertVisibleText(conversion, removeInvisibleCharacters(clause)),
  )
  computeOffsetShifts(clause).forEach((shift, index) => {
    parts[index + shift] = visibleParts[index]
  })
  return parts
}

function convertParts(
  dictionary: Dictionary,
  text: string,
  script: ChineseScript,
): ConvertedPart[] {
  const formMaps = getFormMaps(dictionary, text, script)
  const conversion = { dictionary, script, formMaps }
  if (text.search(INVISIBLE_CHARACTER) < 0) {
    return convertVisibleText(conversion, text)
  }

  const partLists: ConvertedPart[][] = []
  let offset = 0
  for (const { index } of text.matchAll(INVISIBLE_CHARACTER)) {
    if (index < offset) continue
    const clauseStart = findClauseStart(text, index)
    const clauseEnd = findClauseEnd(text, index)
    partLists.push(
      convertVisibleText(conversion, text.slice(offset, clauseStart)),
      convertIrregularClause(conversion, text.slice(clauseStart, clauseEnd)),
    )
    offset = clauseEnd
  }
  partLists.push(convertVisibleText(conversion, text.slice(offset)))
  return partLists.flat()
}

/**
 * Converts `text` from any script to `script`: first the region's vocabulary,
 * then phrases and characters.
 */
export function convertScript(
  dictionary: Dictionary,
  text: string,
  script: ChineseScript,
): string {
  return convertParts(dictionary, text, script)
    .map((part) => part.output)
    .join('')
}

/**
 * What each of `tokens`, the result of `segmentText(text)`, becomes in
 * `convertScript(text)`. A regional word gets its own Pinyin.
 */
export function convertTokens(
  dictionary: Dictionary,
  text: string,
  tokens: Token[],
  script: ChineseScript,
): ConvertedToken[] {
  const parts = splitByCodeUnit(convertParts(dictionary, text, script))
  return tokens.map(({ startOffset, endOffset, pinyin }) => {
    const displayText = parts
      .slice(startOffset, endOffset)
      .map((part) => part.output)
      .join('')
    if (!parts[startOffset].isRegional) return { displayText, pinyin }
    const displayTokens = segmentText(dictionary, displayText)
    return {
      displayText,
      pinyin: displayTokens.map((token) => token.pinyin).join(' '),
    }
  })
}
