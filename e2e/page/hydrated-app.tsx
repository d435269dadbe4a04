// Hydrates the paragraph that hydration.spec.ts serves, and records mismatches.
import { flushSync } from 'react-dom'
import { hydrateRoot } from 'react-dom/client'

const main = document.querySelector('main')!
const hydrationErrors: string[] = []

// React checks each text node only in an element with several children.
const paragraph = (
  <p>
    {main.dataset.text}
    <br />
  </p>
)

flushSync(() =>
  hydrateRoot(main, paragraph, {
    onRecoverableError: (error) => hydrationErrors.push(String(error)),
  }),
)

Object.assign(window, { hydrationErrors })
