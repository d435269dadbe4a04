export const PINYIN = { pinyinOn: true }
export const TAIWAN = { scriptConversionOn: true, script: 'tradTW' } as const

/** 50 characters. */
export const PROSE =
  '最近几年，很多城市的夜市又热闹起来了。每天傍晚，街上就摆满了各种小吃，年轻人下班以后喜欢来这里散步。'

export function createParagraphs(paragraphCount: number) {
  return `<p>${PROSE}</p>`.repeat(paragraphCount)
}

export function createScroller(content: string) {
  return `<main style="position: fixed; inset: 0; padding: 0 40px; overflow: auto">${content}</main>`
}

export const NESTED_SHADOW_ROOTS = `<div><template shadowrootmode="open">
  <div><template shadowrootmode="open"><p>学习</p></template></div>
</template></div>`

export const SAME_ORIGIN_FRAME =
  '<iframe style="border: 0" srcdoc="<p>学习</p>"></iframe>'

export const STRICT_POLICY =
  "default-src 'none'; connect-src 'self'; require-trusted-types-for 'script'; trusted-types 'none'"

export function createNewsPage(article: string) {
  return `<nav><a href="/">首页</a> <a href="/sports">体育</a></nav>
    <h1>城市里的夜市</h1>
    <article>${article}</article>
    <div class="comments"><p>网友评论：写得真好，我也很喜欢去夜市。</p></div>
    <footer>版权所有</footer>`
}
