// Hydrates the paragraph that hydration.spec.ts serves, and records mismatches.
import { flushSync } from 'react-dom'
import { hydrateRoot } from 'react-dom/client'

const main = document.querySelector('main')!
const hydrationErrors: string[] = []

flushSync(() =>
  hydrateRoot(main, <p>{main.dataset.text}</p>, {
    onRecoverableError: (error) => hydrationErrors.push(String(error)),
  }),
)

Object.assign(window, { hydrationErrors })
