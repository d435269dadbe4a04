import { createSyllableParser, NEUTRAL_TONE } from './pinyin-format'

/** Each item of `table` is Pinyin letters followed by their Zhuyin. */
function parseTable(table: string): Map<string, string> {
  const items = Array.from(table.matchAll(/([a-zü]+)(\S+)/g))
  return new Map(items.map((item) => [item[1], item[2]]))
}

const INITIALS = parseTable(`
  bㄅ pㄆ mㄇ fㄈ dㄉ tㄊ nㄋ lㄌ gㄍ kㄎ hㄏ jㄐ qㄑ xㄒ
  zhㄓ chㄔ shㄕ rㄖ zㄗ cㄘ sㄙ`)

const FINALS = parseTable(`
  aㄚ oㄛ eㄜ aiㄞ eiㄟ aoㄠ ouㄡ anㄢ enㄣ angㄤ engㄥ ongㄨㄥ erㄦ
  iㄧ iaㄧㄚ ioㄧㄛ ieㄧㄝ iaiㄧㄞ iaoㄧㄠ iuㄧㄡ iouㄧㄡ
  ianㄧㄢ inㄧㄣ iangㄧㄤ ingㄧㄥ iongㄩㄥ
  uㄨ uaㄨㄚ uoㄨㄛ uaiㄨㄞ uiㄨㄟ ueiㄨㄟ
  uanㄨㄢ unㄨㄣ uenㄨㄣ uangㄨㄤ uengㄨㄥ
  üㄩ üeㄩㄝ üanㄩㄢ ünㄩㄣ mㄇ nㄋ ngㄫ rㄦ`)

const TONE_SUFFIXES = ['', 'ˊ', 'ˇ', 'ˋ']

/** Reverses the spelling rules that hide a syllable's initial and final. */
function expandSpelling(letters: string): string {
  return letters
    .replace(/^yu/, 'ü')
    .replace(/^yi?/, 'i')
    .replace(/^wu?/, 'u')
    .replace(/^([jqx])u/, '$1ü')
}

function convertLetters(letters: string): string {
  const spelling = expandSpelling(letters.toLowerCase())
  const standaloneFinal = FINALS.get(spelling)
  if (standaloneFinal) return standaloneFinal

  const initialLength = /^[zcs]h/.test(spelling) ? 2 : 1
  const initial = INITIALS.get(spelling.slice(0, initialLength))
  const hasEmptyFinal = /^([zcs]h?|r)i$/.test(spelling)
  const final = hasEmptyFinal ? '' : FINALS.get(spelling.slice(initialLength))
  return initial === undefined || final === undefined
    ? letters
    : initial + final
}

/** `xue2 xi2` gives ㄒㄩㄝˊ and ㄒㄧˊ. */
export const parseZhuyinSyllables = createSyllableParser({
  formatSyllable: (letters, tone) =>
    tone === NEUTRAL_TONE
      ? `˙${convertLetters(letters)}`
      : convertLetters(letters) + TONE_SUFFIXES[tone - 1],
  erhuaSuffix: 'ㄦ',
})
