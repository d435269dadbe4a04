import { dictionary } from '@/__tests__/support/dictionary'
import { getWords } from '@/core'
import { parseExamples } from '@/scripts/dictionary/example-checks'
import { selectExamples } from '@/scripts/dictionary/example-selection'
import { parseDataLines } from '@/scripts/dictionary/source-files'

/** Each line has `|` between its fields. */
function parseLines(...lines) {
  const faults = []
  const text = `\ufeff${lines.join('\r\n').replaceAll('|', '\t')}`
  const sentences = parseExamples(
    dictionary,
    parseDataLines('test.tsv', text),
    (location, cause) => faults.push(`${location}: ${cause}`),
  )
  return { sentences, faults }
}

describe('parseExamples', () => {
  it('reports no fault in a correct line', () => {
    expect(
      parseLines('长 chang2|这条路很长。|This road is long.').faults,
    ).toEqual([])
  })

  it.each([
    ['爱|我爱北京。|I love Beijing.', 'Wǒ ài Běijīng.'],
    ['说|她说：“你好，朋友！”|She said hello.', 'Tā shuō: “Nǐhǎo, péngyou!”'],
    ['长|树很长。|It is long.|长=zhang3', 'Shù hěn zhǎng.'],
    ['长|很长，很长。|It is long.|长#2=zhang3', 'Hěn cháng, hěn zhǎng.'],
    ['平|路不太平。|It is not very flat.|平=ping2', 'Lù bù tài píng.'],
    ['姓|我姓王。|I am Wang.|王=Wang2', 'Wǒ xìng Wáng.'],
  ])('writes the Pinyin of %s', (line, expected) => {
    expect(parseLines(line).sentences[0].pinyin).toBe(expected)
  })

  it.each([
    ['猫|我有猫|I have a cat.', 'the sentence has no end punctuation'],
    ['猫|我有猫。', 'the translation is missing'],
    ['猫|我有猫。|I have a cat', 'the translation has no end punctuation'],
    ['有猫|我有猫。|I have a cat.', 'no entry is "有猫"'],
    ['白|我爱白色。|I love white.', '"白" is not a token of 我/爱/白色'],
    [
      '长 zhang3|路很长。|It is long.',
      '"长" is read chang2, expected zhang3, in 路很长。',
    ],
    [
      '猫|我有猫。|I have a cat.|猫',
      'override "猫" is not word=pinyin or word#n=pinyin',
    ],
    ['猫|我有猫。|I have a cat.|猫=gou3', 'override "猫=gou3" names no entry'],
    [
      '猫|我有猫。|I have a cat.|狗=gou3',
      'override "狗=gou3" matches nothing in the sentence',
    ],
  ])('reports the fault in %s', (line, cause) => {
    expect(parseLines(line).faults).toEqual([`test.tsv:1: ${cause}`])
  })

  it('reports a repeated sentence', () => {
    const { faults } = parseLines(
      '猫|我有猫。|I have a cat.',
      '我|我有猫。|I have a cat.',
    )

    expect(faults).toEqual(['test.tsv:2: the sentence repeats test.tsv:1'])
  })

  it('reports the fourth use of a frame', () => {
    const { faults } = parseLines(
      ...Array.from('猫狗鱼鸟', (word) => `${word}|我喜欢${word}。|I like it.`),
    )

    expect(faults).toEqual(['test.tsv:4: the frame 我喜欢_。 occurs 4 times'])
  })
})

describe('selectExamples', () => {
  function getSentenceIndexes(headword, ...lines) {
    const examples = selectExamples(parseLines(...lines).sentences)
    return examples
      .get(getWords(dictionary, headword)[0].id)
      .map((example) => example.sentenceIndex)
  }

  it("attaches the word's own sentence, then the two easiest others", () => {
    const indexes = getSentenceIndexes(
      '猫',
      '敏捷|猫的动作敏捷。|Cats are agile.',
      '害怕|猫害怕水。|Cats fear water.',
      '猫|猫悄悄靠近了。|The cat crept up.',
      '我|我有猫。|I have a cat.',
    )

    expect(indexes).toEqual([2, 3, 1])
  })

  it('does not attach a sentence in which the word is a name', () => {
    const indexes = getSentenceIndexes(
      '张',
      '姓|我姓张。|I am Zhang.|张=Zhang1',
      '纸|给我一张纸。|Give me a sheet of paper.',
    )

    expect(indexes).toEqual([1])
  })

  it('does not attach a sentence with another reading', () => {
    const indexes = getSentenceIndexes(
      '长',
      '它|它长在树上。|It grows on trees.',
      '路|路很长。|The road is long.',
    )

    expect(indexes).toEqual([1])
  })
})
