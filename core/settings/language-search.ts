function foldName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\s'’ʻ]/g, '')
}

/** Ignores case, accents, spaces, apostrophes and full-width forms. */
export function matchesLanguageName(names: string[], query: string): boolean {
  const foldedQuery = foldName(query)
  return names.some((name) => foldName(name).includes(foldedQuery))
}
