import { Readability } from '@mozilla/readability'

/** Readability's default of 500 suits English; Chinese is far denser. */
const MIN_CONTENT_LENGTH = 60
const MIN_HEADLINE_LENGTH = 2

type MainContent = {
  title: string
  headline: Element | null
  body: Element
}

function getCompactText(node: Node): string {
  return (node.textContent ?? '').replace(/\s/g, '')
}

/** The longest heading that the title contains, or else the only `h1`. */
function findHeadline(pageCopy: Document): Element | null {
  const title = pageCopy.title.replace(/\s/g, '')
  const headings = [...pageCopy.querySelectorAll('h1, h2')]
    .map((element) => ({ element, text: getCompactText(element) }))
    .filter(({ text }) => text.length >= MIN_HEADLINE_LENGTH)
    .sort((left, right) => right.text.length - left.text.length)
  const titleHeading = headings.find(({ text }) => title.includes(text))
  if (titleHeading) return titleHeading.element
  const topHeadings = headings.filter(({ element }) => element.matches('h1'))
  return topHeadings.length === 1 ? topHeadings[0].element : null
}

/** Readability returns its best attempt even for a page of links. */
function isProse(body: Element): boolean {
  const linkedLength = [...body.querySelectorAll('a')]
    .map(getCompactText)
    .join('').length
  const unlinkedLength = getCompactText(body).length - linkedLength
  return unlinkedLength >= Math.max(MIN_CONTENT_LENGTH, linkedLength / 2)
}

function runReadability(
  pageCopy: Document,
): ReturnType<Readability<Element>['parse']> {
  try {
    return new Readability(pageCopy, {
      charThreshold: MIN_CONTENT_LENGTH,
      serializer: (node) => node as Element,
    }).parse()
  } catch (error) {
    // After finding too little text, Readability retries through `innerHTML`,
    // which throws a TypeError on a page that enforces Trusted Types.
    if (error instanceof TypeError) return null
    throw error
  }
}

export function findMainContent(pageCopy: Document): MainContent | null {
  pageCopy.querySelectorAll('nav').forEach((menu) => menu.remove())
  // Readability drops some headlines and keeps others, so it is taken out first.
  const headline = findHeadline(pageCopy)
  headline?.remove()
  const article = runReadability(pageCopy)
  if (!article?.content || !isProse(article.content)) return null
  const title = headline?.textContent ?? article.title ?? ''
  return {
    title: title.replace(/\s+/g, ' ').trim(),
    headline,
    body: article.content,
  }
}
