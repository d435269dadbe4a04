import { parseCedict } from '@/scripts/dictionary/cedict'

const parseLines = (...lines) => parseCedict(lines.join('\r\n'))

describe('parseCedict', () => {
  it('skips comments', () => {
    expect(
      parseLines('# 貓 猫 [mao1] /cat/', '狗 狗 [gou3] /dog/'),
    ).toMatchObject([{ simplified: '狗' }])
  })

  it.each(['/book/CL:本[ben3],冊|册[ce4]/', '/book (CL:本[ben3],冊|册[ce4])/'])(
    'moves the measure words out of %s',
    (definitions) => {
      expect(parseLines(`書 书 [shu1] ${definitions}`)[0]).toMatchObject({
        defs: ['book'],
        measureWords: [
          { simplified: '本', traditional: '本', pinyin: 'ben3' },
          { simplified: '册', traditional: '冊', pinyin: 'ce4' },
        ],
      })
    },
  )

  it('moves the Taiwan reading out of the definitions', () => {
    expect(
      parseLines('垃圾 垃圾 [la1 ji1] /trash/Taiwan pr. [le4se4]/')[0],
    ).toMatchObject({
      defs: ['trash'],
      taiwanPinyin: 'le4 se4',
    })
  })

  it('writes a reference as a word and its Pinyin', () => {
    const [entry] = parseLines(
      '北大 北大 [Bei3 da4] /a school (abbr. for 北京大學|北京大学[Bei3 jing1 Da4 xue2])/',
    )

    expect(entry.defs).toEqual(['a school (abbr. for 北京大学 Běijīng Dàxué)'])
  })

  it('gives a variant the definitions of its target', () => {
    const [entry] = parseLines(
      '惟一 惟一 [wei2 yi1] /variant of 唯一[wei2 yi1]/',
      '唯一 唯一 [wei2 yi1] /only/',
    )

    expect(entry.defs).toEqual(['only', 'variant of 唯一 wéiyī'])
  })

  it('follows a chain of references', () => {
    const [entry] = parseLines(
      '甲 甲 [jia3] /see 乙[yi3]/',
      '乙 乙 [yi3] /see 丙[bing3]/',
      '丙 丙 [bing3] /third/',
    )

    expect(entry.defs[0]).toBe('third')
  })

  it('stops at a cycle of references', () => {
    const [entry] = parseLines(
      '甲 甲 [jia3] /see 乙[yi3]/',
      '乙 乙 [yi3] /see 甲[jia3]/',
    )

    expect(entry.defs).toContain('see 乙 yǐ')
  })

  it('keeps the id when the definitions change', () => {
    expect(parseLines('狗 狗 [gou3] /dog/')[0].id).toBe(
      parseLines('狗 狗 [gou3] /hound/')[0].id,
    )
  })
})
