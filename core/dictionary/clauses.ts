/** No token contains one of these, so a clause can be segmented on its own. */
export const CLAUSE_DELIMITERS = '，。、；：！？\n'

export function findClauseStart(text: string, offset: number): number {
  let start = offset
  while (start > 0 && !CLAUSE_DELIMITERS.includes(text[start - 1])) start--
  return start
}

export function findClauseEnd(text: string, offset: number): number {
  let end = offset
  while (end < text.length && !CLAUSE_DELIMITERS.includes(text[end])) end++
  return end
}
