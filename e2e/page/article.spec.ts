import { expect, test } from '../support/page-fixture'
import { createDocument } from '../support/page-harness'
import {
  createNewsPage,
  createParagraphs,
  PINYIN,
  PROSE,
  STRICT_POLICY,
  TAIWAN,
} from '../support/page-samples'

const PARAGRAPHS = createParagraphs(3)

function removeTags(html: string) {
  return html.replace(/<[^>]*>/g, '').trim()
}

test('sends the title, the language and the original article', async ({
  harness,
}) => {
  await harness.openPage(createNewsPage(PARAGRAPHS), { ...PINYIN, ...TAIWAN })
  await harness.expectText('h1', '城市裡的夜市')
  const { title, language, html } = await harness.extractArticle()
  expect([title, language]).toEqual(['城市里的夜市', 'zh'])
  expect(html).toContain(PARAGRAPHS)
})

test('leaves out menus, comments and footers', async ({ harness }) => {
  await harness.openPage(createNewsPage(PARAGRAPHS))
  const { html } = await harness.extractArticle()
  expect(removeTags(html)).toBe(PROSE.repeat(3))
})

test('sends a long article in parts', async ({ harness }) => {
  await harness.openPage(createNewsPage(createParagraphs(900)))
  const { html } = await harness.extractArticle()
  expect(removeTags(html)).toBe(PROSE.repeat(900))
})

test('makes the URLs of links and lazy images absolute', async ({
  harness,
}) => {
  await harness.openPage(
    createNewsPage(
      `${PARAGRAPHS}<p>请看<a href="map">地图</a><img class="lazy" data-src="/market.jpg"></p>`,
    ),
  )
  const { html } = await harness.extractArticle()
  expect(html).toContain(`<a href="${harness.server.url}/map">`)
  expect(html).toContain(`<img src="${harness.server.url}/market.jpg">`)
})

test('removes scripts, handlers, styles and script URLs', async ({
  harness,
}) => {
  await harness.openPage(
    createNewsPage(`${PARAGRAPHS}<script>void 0</script>
      <p onclick="void 0" style="color: red">${PROSE}<a href="JavaScript:void 0">地图</a>
      <a href="data:text/html,page">照片</a><img src="/a.png" onerror="void 0"></p>`),
  )
  const { html } = await harness.extractArticle()
  expect(html).not.toMatch(/script|void|style|data:/i)
})

test('keeps markup in the text as text', async ({ harness }) => {
  await harness.openPage(createNewsPage(`${PARAGRAPHS}<p>&lt;b&gt;学习</p>`))
  expect((await harness.extractArticle()).html).toContain('&lt;b&gt;学习')
})

test('extracts an article under Trusted Types', async ({ harness }) => {
  await harness.openResponse({
    body: createDocument(createNewsPage(PARAGRAPHS)),
    policy: STRICT_POLICY,
  })
  expect((await harness.extractArticle()).html).toContain(PARAGRAPHS)
})

test('reports no article on a page of links', async ({ harness }) => {
  await harness.openPage(`<p><a href="/story">${PROSE}</a></p>`.repeat(10))
  await harness.captureMessage('noArticle', () => harness.requestArticle())
  expect(harness.host.getMessages('article')).toEqual([])
})
