/** Unless `isRegional`, `output` has one character for each one in `source`. */
export type ConvertedPart = {
  source: string
  output: string
  isRegional: boolean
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

/** One part for each code unit of the source of `parts`. */
export function splitByCodeUnit(parts: ConvertedPart[]): ConvertedPart[] {
  return parts.flatMap((part) =>
    alignOutput(part).map((output, offset) => ({
      source: part.source[offset],
      output,
      isRegional: part.isRegional,
    })),
  )
}
