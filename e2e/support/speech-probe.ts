import type { Locator, Page } from '@playwright/test'

import { PREMIUM_RECORDS } from '@/__tests__/support/memory-storage'

/** A Premium learner who has accepted the notice about sending text. */
export const LISTENER_RECORDS = {
  ...PREMIUM_RECORDS,
  'setting:speechNoticeAccepted': true,
}

/** Sets the switches of the dev server's speech stand-in; omitted ones reset. */
export async function configureSpeechStub(
  apiUrl: string,
  { isFailing = false, realTimeFactor = 0 } = {},
) {
  const response = await fetch(`${apiUrl}/dev/speech`, {
    method: 'PATCH',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ isFailing, realTimeFactor }),
  })
  if (!response.ok) throw new Error(`/dev/speech returned ${response.status}`)
}

/** The text under the speech highlight of the page that `body` belongs to. */
export function readSpokenText(body: Locator) {
  return body.evaluate(() =>
    [...(CSS.highlights.get('diandu-speech') ?? [])].join(''),
  )
}

/** Records each speech highlight from now on. Returns a reader of the records. */
export async function recordSpokenWords(body: Locator) {
  const records = await body.evaluateHandle(() => {
    const words: { text: string; time: number }[] = []
    const setHighlight = CSS.highlights.set.bind(CSS.highlights)
    CSS.highlights.set = (name, highlight) => {
      const text = [...highlight].join('')
      // A redraw of the annotations sets the same highlight again.
      if (name === 'diandu-speech' && text !== words.at(-1)?.text) {
        words.push({ text, time: Date.now() })
      }
      return setHighlight(name, highlight)
    }
    return words
  })
  return () => records.jsonValue()
}

/** Collects the audio elements that play from now on. They are not in the DOM. */
export function recordAudioElements(page: Page) {
  return page.evaluateHandle(() => {
    const elements: HTMLMediaElement[] = []
    const { play } = HTMLMediaElement.prototype
    HTMLMediaElement.prototype.play = function () {
      if (!elements.includes(this)) elements.push(this)
      return play.call(this)
    }
    return elements
  })
}
