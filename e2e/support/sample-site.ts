import type { BrowserContext } from '@playwright/test'

export const SITE_URL = 'https://news.example.com/'

export function createSitePage(body: string, title = '城市里的夜市') {
  return `<!doctype html><html lang="zh-Hans"><title>${title}</title>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <style>
      body { margin: 20px; font: 22px/1.8 serif; background: #fbf8f0; color: #111827 }
      h1 { font-size: 27px }
      nav, footer { font-size: 15px }
      a { color: inherit }
      @media (prefers-color-scheme: dark) { body { background: #15171b; color: #f1f5f9 } }
    </style>${body}`
}

export const ARTICLE_PAGE = createSitePage(`
  <nav><a href="/">首页</a> <a href="/sports">栏目</a></nav>
  <article>
    <h1>城市里的夜市</h1>
    <p>最近几年，很多城市的夜市又热闹起来了。它们不但带动了经济，也吸引了不少游客。</p>
    <p>每天傍晚，街上就摆满了各种小吃，苹果也很实惠。我一边用软件学习汉语，一边在夜市品尝美食。</p>
    <p>下班以后，年轻人喜欢来这里放松一下。<a href="/railway">高铁改变了我们的周末</a>，外地的朋友也常常来逛夜市。</p>
  </article>
  <footer><a href="/railway">下一章</a></footer>`)

const RAILWAY_PAGE = createSitePage(
  '<h1>高铁改变了我们的周末</h1><p>坐火车去别的城市，只要一个小时。</p>',
  '高铁改变了我们的周末',
)

/** The preview can read only pages that allow cross-origin requests. */
export function servePage(context: BrowserContext, url: string, html: string) {
  return context.route(url, (route) =>
    route.fulfill({
      body: html,
      contentType: 'text/html; charset=utf-8',
      headers: { 'access-control-allow-origin': '*' },
    }),
  )
}

/** Serves the sample site, and fails every other request that leaves loopback. */
export async function serveSampleSite(context: BrowserContext) {
  await context.route(/^https?:\/\/(?!127\.0\.0\.1)/, (route) => route.abort())
  await servePage(context, SITE_URL, ARTICLE_PAGE)
  await servePage(context, `${SITE_URL}railway`, RAILWAY_PAGE)
}
