import type { ChineseScript } from '../settings/settings-schema'
import { isWrittenIn } from './detect-script'
import type { Dictionary, ReplacementMap } from './format'
import { findRegionalWords } from './regional-words'
import { applyReplacements, getReplacement } from './replacement-map'
import { segmentText } from './segment-text'
import type { Token } from './types'

export type ConvertedToken = { displayText: string; pinyin: string }

/** Unless `isRegional`, `output` has one character for each one in `source`. */
type ConvertedPart = { source: string; output: string; isRegional: boolean }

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

function convertParts(
  dictionary: Dictionary,
  text: string,
  script: ChineseScript,
): ConvertedPart[] {
  const formMaps = getFormMaps(dictionary, text, script)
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
function alignCharacters(source: string, output: string): string[] {
  const sourceCharacters = Array.from(source)
  const outputCharacters = Array.from(output)
  return sourceCharacters.flatMap((character, index) => {
    const end = index === sourceCharacters.length - 1 ? undefined : index + 1
    const aligned = outputCharacters.slice(index, end).join('')
    return character.length === 1 ? [aligned] : [aligned, '']
  })
}

/** The dots in a name such as 克里斯托弗·诺兰 are outside every token. */
function alignOutput({ source, output }: ConvertedPart): string[] {
  const sourceNames = source.split(/(·)/)
  const outputNames = output.split(/(·)/)
  return sourceNames.length === outputNames.length
    ? sourceNames.flatMap((name, index) =>
        alignCharacters(name, outputNames[index]),
      )
    : alignCharacters(source, output)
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
