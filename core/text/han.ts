/**
 * Han ideographs, 々 and 〇, and the radicals that PDF text uses in place of
 * ideographs.
 */
export function isHanCodePoint(codePoint: number): boolean {
  if (codePoint < 0x2e80) return false
  return (
    (codePoint >= 0x4e00 && codePoint <= 0x9fff) ||
    (codePoint >= 0x3400 && codePoint <= 0x4dbf) ||
    (codePoint >= 0x2e80 && codePoint <= 0x2fdf) ||
    (codePoint >= 0xf900 && codePoint <= 0xfaff) ||
    (codePoint >= 0x20000 && codePoint <= 0x3ffff) ||
    codePoint === 0x3005 ||
    codePoint === 0x3007
  )
}

export function containsHan(text: string): boolean {
  for (let offset = 0; offset < text.length; offset++) {
    if (isHanCodePoint(text.codePointAt(offset) ?? 0)) return true
  }
  return false
}

export function countHanCharacters(text: string): number {
  let hanCount = 0
  // A low surrogate is not Han, so a surrogate pair counts once.
  for (let offset = 0; offset < text.length; offset++) {
    if (isHanCodePoint(text.codePointAt(offset) ?? 0)) hanCount++
  }
  return hanCount
}
