import type { ChineseScript } from '../settings/settings-schema'
import type { Dictionary, ReplacementMap } from './format'
import { findRegionalWords } from './regional-words'
import { applyReplacements, getReplacement } from './replacement-map'
import { segmentText } from './segment-text'
import type { Token } from './types'

export type ConvertedToken = { displayText: string; pinyin: string }

type ScriptMaps = { forms: ReplacementMap; vocabulary: ReplacementMap | null }

/** Unless `isRegional`, `output` has one character for each one in `source`. */
type ConvertedPart = { source: string; output: string; isRegional: boolean }

function getScriptMaps(
  dictionary: Dictionary,
  script: ChineseScript,
): ScriptMaps {
  switch (script) {
    case 'simp':
      return { forms: dictionary.simplifiedForms, vocabulary: null }
    case 'trad':
      return { forms: dictionary.taiwanForms, vocabulary: null }
    case 'tradTW':
      return {
        forms: dictionary.taiwanForms,
        vocabulary: dictionary.taiwanVocabulary,
      }
    case 'tradHK':
      return {
        forms: dictionary.hongKongForms,
        vocabulary: dictionary.hongKongVocabulary,
      }
  }
}

function convertParts(
  dictionary: Dictionary,
  text: string,
  script: ChineseScript,
): ConvertedPart[] {
  const { forms, vocabulary } = getScriptMaps(dictionary, script)
  const convertForms = (source: string): ConvertedPart => ({
    source,
    output: applyReplacements(forms, source),
    isRegional: false,
  })
  if (vocabulary === null) return [convertForms(text)]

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
 * The output for each code unit of the part's source. The last character takes
 * what remains of a longer output.
 */
function alignOutput({ source, output }: ConvertedPart): string[] {
  if (source.length === output.length) return output.split('')
  const sourceCharacters = Array.from(source)
  const outputCharacters = Array.from(output)
  return sourceCharacters.flatMap((character, index) => {
    const end = index === sourceCharacters.length - 1 ? undefined : index + 1
    const aligned = outputCharacters.slice(index, end).join('')
    return character.length === 1 ? [aligned] : [aligned, '']
  })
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
  const parts = convertParts(dictionary, text, script)
  const outputByOffset = parts.flatMap(alignOutput)
  const isRegionalByOffset = parts.flatMap((part) =>
    new Array<boolean>(part.source.length).fill(part.isRegional),
  )
  return tokens.map(({ startOffset, endOffset, pinyin }) => {
    const displayText = outputByOffset.slice(startOffset, endOffset).join('')
    if (!isRegionalByOffset[startOffset]) return { displayText, pinyin }
    const displayTokens = segmentText(dictionary, displayText)
    return {
      displayText,
      pinyin: displayTokens.map((token) => token.pinyin).join(' '),
    }
  })
}
