import { CHARACTER_SCRIPTS } from '../dictionary/detect-script'
import type { Dictionary } from '../dictionary/format'

const SAMPLE_LENGTH = 20_000

/** The BCP 47 tag of the script that most of `text` is written in. */
export function detectChineseLanguage(
  dictionary: Dictionary,
  text: string,
): 'zh-Hans' | 'zh-Hant' {
  const sample = text.slice(0, SAMPLE_LENGTH)
  let simplifiedCount = 0
  let traditionalCount = 0
  for (let offset = 0; offset < sample.length; offset++) {
    const script = dictionary.characters.scripts[sample.charCodeAt(offset)]
    if (script === CHARACTER_SCRIPTS.simplified) simplifiedCount++
    if (script === CHARACTER_SCRIPTS.traditional) traditionalCount++
  }
  return traditionalCount > simplifiedCount ? 'zh-Hant' : 'zh-Hans'
}

/**
 * Many Chinese sites declare no language or `en`, so only Japanese and Korean,
 * whose characters must not be annotated, are taken as declared.
 */
export function getArticleLanguage(
  dictionary: Dictionary,
  { language, html }: { language: string | null; html: string },
): string {
  return language && /^(?:ja|ko)\b/i.test(language)
    ? language
    : detectChineseLanguage(dictionary, html)
}
