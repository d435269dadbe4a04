/** Without the colon, which is a letter in the Pinyin `lu:`. */
const PUNCTUATION = '[\\s.,!?;"\'()。，、！？；…“”‘’「」『』《》（）]'
const OUTER_PUNCTUATION = new RegExp(
  `^${PUNCTUATION}+|(?<!${PUNCTUATION})${PUNCTUATION}+$`,
  'g',
)

/**
 * Removes the quotes and sentence marks that are copied along with a word. A
 * `query` of nothing else stays as it is, so that it does not read as blank.
 */
export function trimPunctuation(query: string): string {
  return query.replace(OUTER_PUNCTUATION, '') || query
}
