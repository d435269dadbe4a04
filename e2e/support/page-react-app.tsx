// A React page whose text nodes are updated, removed and reordered. Each render
// is mirrored outside the document, where nothing is annotated.
import { Fragment } from 'react'
import { flushSync } from 'react-dom'
import { createRoot } from 'react-dom/client'

function WordPage({ words }: { words: string[] }) {
  const [firstWord, secondWord] = words
  return (
    <>
      <h1>{firstWord}</h1>
      <p>
        我喜欢{firstWord}
        {words.length % 2 === 0 && <b>和</b>}
        {secondWord}，一共{words.length}个。
      </p>
      <p>
        {words.map((word) => (
          <Fragment key={word}>{word}</Fragment>
        ))}
      </p>
      <ul>
        {words.map((word) => (
          <li key={word}>{word}</li>
        ))}
      </ul>
    </>
  )
}

const mirror = document.createElement('main')
const roots = [createRoot(document.querySelector('main')!), createRoot(mirror)]

/** Returns what the page would hold without the content script. */
function renderWords(words: string[]) {
  flushSync(() =>
    roots.forEach((root) => root.render(<WordPage words={words} />)),
  )
  return { text: mirror.textContent, html: mirror.innerHTML }
}

declare global {
  interface Window {
    renderWords: typeof renderWords
  }
}

window.renderWords = renderWords
