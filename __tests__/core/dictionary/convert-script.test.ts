import { dictionary } from '@/__tests__/support/dictionary'
import { convertScript, convertTokens, segmentText } from '@/core'

describe('convertScript', () => {
  it.each([
    ['头发，发现', 'trad', '頭髮，發現'],
    ['为了吃面条', 'trad', '為了吃麵條'],
    ['软件', 'trad', '軟件'],
    ['软件', 'tradTW', '軟體'],
    ['軟件', 'tradTW', '軟體'],
    ['软件开发', 'tradTW', '軟體開發'],
    ['坐出租车去买 U盘。', 'tradTW', '坐計程車去買 隨身碟。'],
    ['这里的卫生', 'tradHK', '這裏的衞生'],
    ['鼠标', 'tradHK', '滑鼠'],
    ['這裡，這裏，衞生', 'simp', '这里，这里，卫生'],
    ['他看著著名的畫', 'simp', '他看着著名的画'],
    ['軟體', 'simp', '软体'],
    ['<b>😀 𩽾 发</b>\n', 'trad', '<b>😀 鮟 發</b>\n'],
    ['', 'tradTW', ''],
  ])('converts %j to %s as %j', (text, script, expected) => {
    expect(convertScript(dictionary, text, script)).toBe(expected)
  })

  it.each([
    ['请给我菜单', '請給我菜單'],
    ['他还没有对象', '他還沒有對象'],
    ['法律程序', '法律程序'],
  ])('keeps the everyday sense in %s', (text, expected) => {
    expect(convertScript(dictionary, text, 'tradTW')).toBe(expected)
  })

  it.each([
    ['头\u200b发', '頭\u200b髮'],
    ['发现，软\u200b件，头\u00ad发。', '發現，軟\u200b體，頭\u00ad髮。'],
    ['\ufeff𩽾头\u{e0100}发❤\ufe0f', '\ufeff鮟頭\u{e0100}髮❤\ufe0f'],
  ])(
    'matches words across the invisible characters of %j',
    (text, expected) => {
      expect(convertScript(dictionary, text, 'tradTW')).toBe(expected)
    },
  )

  it.each([
    ['六人参加', '六人參加'],
    ['船长发现前方', '船長發現前方'],
    ['各国历史', '各國歷史'],
    ['又蓝又干净', '又藍又乾淨'],
    ['还有面包', '還有麵包'],
  ])('matches no phrase across a word boundary in %s', (text, expected) => {
    expect(convertScript(dictionary, text, 'trad')).toBe(expected)
  })

  it.each([
    ['一只是公的', '一隻是公的'],
    ['有了解决办法', '有了解決辦法'],
    ['头发现在很长', '頭髮現在很長'],
  ])('keeps the phrase that overlaps a common word in %s', (text, expected) => {
    expect(convertScript(dictionary, text, 'trad')).toBe(expected)
  })

  it('replaces regional words only on word boundaries', () => {
    expect(convertScript(dictionary, '多数组员', 'tradTW')).toBe('多數組員')
  })

  it.each([
    ['著名作家', 'simp'],
    ['什么', 'simp'],
    ['乾隆的专著', 'simp'],
    ['干擾', 'trad'],
    ['呂后與項羽相隔數十里', 'trad'],
  ])('leaves %s unchanged as %s', (text, script) => {
    expect(convertScript(dictionary, text, script)).toBe(text)
  })
})

describe('convertTokens', () => {
  const convertText = (text, script) =>
    convertTokens(dictionary, text, segmentText(dictionary, text), script)

  it('gives a regional word its own Pinyin', () => {
    expect(convertText('软件', 'tradTW')).toEqual([
      { displayText: '軟體', pinyin: 'ruan3 ti3' },
    ])
  })

  it('converts a token that contains an invisible character', () => {
    expect(convertText('软\u200b件', 'tradTW')).toEqual([
      { displayText: '軟\u200b體', pinyin: 'ruan3 ti3' },
    ])
  })

  it('keeps the reading in context of other words', () => {
    expect(convertText('它长在树上', 'tradTW')[1]).toEqual({
      displayText: '長',
      pinyin: 'zhang3',
    })
  })

  it('converts a token by the phrase around it', () => {
    expect(convertText('三只狗', 'trad')[1].displayText).toBe('隻')
  })

  it.each([
    ['互联网很快, OK? 𩽾𩾌很贵', ['網際網路', '很', '快', '鮟鱇', '很', '貴']],
    ['方便面好吃', ['泡麵', '好吃']],
  ])('stays aligned after a word of another length in %s', (text, expected) => {
    expect(
      convertText(text, 'tradTW').map((token) => token.displayText),
    ).toEqual(expected)
  })
})
