import type { Dictionary } from './format'

/** The values of `characters.scripts`, which is indexed by code unit. */
export const CHARACTER_SCRIPTS = { shared: 0, simplified: 1, traditional: 2 }

/** Whether `text` has characters of `script` alone, and none of the other. */
export function isWrittenIn(
  dictionary: Dictionary,
  text: string,
  script: 'simplified' | 'traditional',
): boolean {
  const { scripts } = dictionary.characters
  const { shared, [script]: expected } = CHARACTER_SCRIPTS
  let hasExpectedCharacter = false
  for (let offset = 0; offset < text.length; offset++) {
    const actual = scripts[text.charCodeAt(offset)]
    if (actual === expected) hasExpectedCharacter = true
    else if (actual !== shared) return false
  }
  return hasExpectedCharacter
}
