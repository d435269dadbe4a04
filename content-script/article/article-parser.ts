export type Article = { title: string; html: string }

/**
 * What the article script offers to the content script. Both functions consume
 * a copy of the page, and return null when it has no main content.
 */
type ArticleParser = {
  /** The elements of the copy that hold the headline and the main content. */
  findMainElements: (pageCopy: Document) => Element[] | null
  parseArticle: (pageCopy: Document) => Article | null
}

// The two scripts are separate bundles, and share only the global object.
const sharedGlobal: Window & { __dianduArticleParser?: ArticleParser } = window

export function registerArticleParser(parser: ArticleParser): void {
  sharedGlobal.__dianduArticleParser = parser
}

/** Returns undefined until the host has injected the article script. */
export function getArticleParser(): ArticleParser | undefined {
  return sharedGlobal.__dianduArticleParser
}
