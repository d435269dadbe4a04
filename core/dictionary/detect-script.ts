import type { Dictionary } from './format'

/** The values of `characters.scripts`, which is indexed by code unit. */
export const CHARACTER_SCRIPTS = { shared: 0, simplified: 1, traditional: 2 }

/** Fewer characters are too little evidence of the script of the rest. */
const MIN_CHARACTER_COUNT = 4

/** Whether `text` has characters that only `script` uses, and none of the other's. */
export function isWrittenIn(
  dictionary: Dictionary,
  text: string,
  script: 'simplified' | 'traditional',
): boolean {
  const { scripts } = dictionary.characters
  const { shared, [script]: expected } = CHARACTER_SCRIPTS
  let characterCount = 0
  for (let offset = 0; offset < text.length; offset++) {
    const actual = scripts[text.charCodeAt(offset)]
    if (actual === expected) characterCount++
    else if (actual !== shared) return false
  }
  return characterCount >= MIN_CHARACTER_COUNT
}
