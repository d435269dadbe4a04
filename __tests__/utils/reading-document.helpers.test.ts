import { dictionary } from '@/__tests__/support/dictionary'
import { buildReadingDocument } from '@/utils/reading-document.helpers'

function buildText(text) {
  return buildReadingDocument(dictionary, {
    kind: 'text',
    textId: '1',
    characterCount: text.length,
    text,
  })
}

function buildArticle(fields) {
  return buildReadingDocument(dictionary, {
    kind: 'article',
    url: 'https://example.com/',
    title: '茶',
    language: null,
    html: '',
    ...fields,
  })
}

describe('pasted text', () => {
  it.each([
    ['谢谢', 'zh-Hans'],
    ['謝謝', 'zh-Hant'],
    ['這個詞的簡體是「学」。', 'zh-Hant'],
    ['你好', 'zh-Hans'],
  ])('marks %s as %s', (text, expected) => {
    expect(buildText(text).language).toBe(expected)
  })

  it('escapes markup', () => {
    expect(buildText('<b>茶</b>&amp;').bodyHtml).toContain(
      '&lt;b&gt;茶&lt;/b&gt;&amp;amp;',
    )
  })
})

describe('article', () => {
  it.each([
    [null, 'zh-Hant'],
    ['en', 'zh-Hant'],
    ['ja-JP', 'ja-JP'],
  ])('marks Traditional text declared as %s with %s', (language, expected) => {
    expect(buildArticle({ language, html: '<p>學習</p>' }).language).toBe(
      expected,
    )
  })

  it('keeps the structure of the text', () => {
    const html = '<h2>茶</h2><p><a href="https://example.com/">绿茶</a><br></p>'

    expect(buildArticle({ html }).bodyHtml).toContain(html)
  })

  it('escapes the title', () => {
    expect(buildArticle({ title: '<meta>' }).bodyHtml).toBe(
      '<h1>&lt;meta&gt;</h1>',
    )
  })

  it.each([
    '<meta http-equiv="refresh" content="0">',
    '<META/http-equiv=refresh content=0>',
    '<base href="https://example.org/">',
    '<link rel="preconnect" href="https://example.org/">',
    '<script>',
    '<style>',
    '<iframe srcdoc="">',
    '<form>',
    '<svg>',
    '<body onload="">',
    '<!--',
  ])('turns a forged %s into text', (html) => {
    expect(buildArticle({ html }).bodyHtml).toBe(
      `<h1>茶</h1>&lt;${html.slice(1)}`,
    )
  })
})
