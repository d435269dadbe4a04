/** After these, 一 is a digit or an ordinal, or it ends a word. */
const FIRST_TONE_PREFIX =
  /([第初十零〇二三四五六七八九统統唯惟独獨举舉单單专專之其逐划劃合归歸]|星期|礼拜|禮拜|^[周週万萬])$/

/** Before these, 一 is a digit or an ordinal. */
const FIRST_TONE_SUFFIX =
  /^([一二三四五六七八九十零〇月号號楼樓级級线線战戰审審流]|等[奖獎功兵]?$|把手|年[级級]|品)/

/** 一个 is said yí ge, because 个 has an underlying fourth tone. */
const FOURTH_TONE = /4$|^ge5$/

function getSpokenTone(
  characters: string[],
  syllables: string[],
  index: number,
): string | null {
  const syllable = syllables[index].toLowerCase()
  const nextSyllable = syllables[index + 1] ?? ''
  const isBeforeFourthTone = FOURTH_TONE.test(nextSyllable)

  if (characters[index] === '不' && syllable === 'bu4') {
    return isBeforeFourthTone ? '2' : null
  }
  if (characters[index] !== '一' || syllable !== 'yi1') return null
  if (
    FIRST_TONE_PREFIX.test(characters.slice(0, index).join('')) ||
    FIRST_TONE_SUFFIX.test(characters.slice(index + 1).join(''))
  ) {
    return null
  }
  if (isBeforeFourthTone) return '2'
  return /[123]$/.test(nextSyllable) ? '4' : null
}

/**
 * The numbered Pinyin of `headword` after the tone changes of 一 and 不, or
 * null when it is said as written. 不对 `bu4 dui4` gives `bu2 dui4`.
 */
export function getSpokenPinyin(
  headword: string,
  numbered: string,
): string | null {
  const characters = Array.from(headword)
  const syllables = numbered.split(' ')
  if (characters.length !== syllables.length) return null

  const spoken = syllables
    .map((syllable, index) => {
      const tone = getSpokenTone(characters, syllables, index)
      return tone === null ? syllable : syllable.slice(0, -1) + tone
    })
    .join(' ')
  return spoken === numbered ? null : spoken
}
