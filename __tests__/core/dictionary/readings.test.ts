import { dictionary } from '@/__tests__/support/dictionary'
import { getWords, segmentText } from '@/core'

/** The token that starts at the opening bracket. */
function getMarkedToken(markedText) {
  const tokens = segmentText(dictionary, markedText.replace(/[[\]]/g, ''))
  return tokens.find((token) => token.startOffset === markedText.indexOf('['))
}

describe('readings in context', () => {
  it.each([
    ['三[只]狗', 'zhi1'],
    ['买了 3 [只]猫', 'zhi1'],
    ['我[只有]一个', 'zhi3 you3'],
    ['他[只]喝水', 'zhi3'],
    ['他慢慢[地]走', 'de5'],
    ['这块[地]', 'di4'],
    ['跑[得]快', 'de5'],
    ['我[得]走了', 'dei3'],
    ['他没[得]过冠军', 'de2'],
    ['路很[长]', 'chang2'],
    ['他[长高]了', 'zhang3 gao1'],
    ['它[长]在树上', 'zhang3'],
    ['她越[长]越像妈妈', 'zhang3'],
    ['时间[长]了就习惯了', 'chang2'],
    ['一个一个[地]问', 'de5'],
    ['比人灵敏[得]多', 'de5'],
    ['奶奶没上[过]学', 'guo5'],
    ['这位是[仇]先生', 'qiu2'],
    ['他[还]在睡觉', 'hai2'],
    ['借的书我已经[还]了', 'huan2'],
    ['我们都[为]你高兴', 'wei4'],
    ['他被选[为]队长', 'wei2'],
    ['院子里[种]了花', 'zhong4'],
    ['三[种]语言', 'zhong3'],
    ['你吃[过]西餐吗', 'guo5'],
    ['我们一起[过]春节', 'guo4'],
    ['这些[东西]很贵', 'dong1 xi5'],
    ['[东西]两侧', 'dong1 xi1'],
    ['这个[地方]很美', 'di4 fang5'],
    ['[地方]财政', 'di4 fang1'],
    ['我每天[都会]去', 'dou1 hui4'],
    ['繁华的[都会]', 'du1 hui4'],
  ])('reads %s as %s', (markedText, expected) => {
    expect(getMarkedToken(markedText).pinyin).toBe(expected)
  })

  it.each([
    ['三[隻]狗', 'zhi1'],
    ['這塊[地]', 'di4'],
    ['路很[長]', 'chang2'],
    ['它[長]在樹上', 'zhang3'],
    ['我們[得]走了', 'dei3'],
    ['他笑[著]說', 'zhe5'],
    ['魯迅所[著]', 'zhu4'],
    ['衣服[乾]了', 'gan1'],
  ])('reads the Traditional %s as %s', (markedText, expected) => {
    expect(getMarkedToken(markedText).pinyin).toBe(expected)
  })

  it('does not look across punctuation', () => {
    expect(getMarkedToken('第三，[只]喝水').pinyin).toBe('zhi3')
  })

  it('gives the token the id and levels of that reading', () => {
    const { id, hskNew, hskOld } = getWords(dictionary, '得').find(
      (word) => word.pinyin === 'dei3',
    )

    expect(getMarkedToken('我[得]走了')).toMatchObject({
      entryId: id,
      hskNew,
      hskOld,
    })
  })
})
