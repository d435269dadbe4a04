import type { Page } from '@playwright/test'

import { PREMIUM_RECORDS } from '@/__tests__/support/memory-storage'

import { expect, test } from '../support/extension-fixture'
import { readHighlight } from '../support/extension-tab'
import { configureSpeechStub, LISTENER_RECORDS } from '../support/speech-probe'

const STRICT_POLICY = {
  'content-security-policy':
    "default-src 'none'; require-trusted-types-for 'script'",
}

/** Returns a getter for every word that the speech highlight has covered. */
async function recordSpokenWords(page: Page) {
  const words = await page.evaluateHandle(() => {
    const words: string[] = []
    setInterval(() => {
      const word = [...(CSS.highlights.get('diandu-speech') ?? [])].join('')
      if (word && word !== words.at(-1)) words.push(word)
    }, 10)
    return words
  })
  return () => words.jsonValue()
}

test('extension, check 12: words are highlighted in order, and pausing holds the highlight', async ({
  extension,
}) => {
  const words = ['我们', '每天', '学习', '汉语', '非常', '高兴']
  const tab = await extension.openTab({
    records: LISTENER_RECORDS,
    body: `<p>${words.join('')}。</p>`,
    headers: STRICT_POLICY,
  })
  const getSpokenWords = await recordSpokenWords(tab.page)
  await extension.runPanelCommand(tab, 'Read Aloud')

  await tab.getButton('Play').click()
  await expect.poll(getSpokenWords, { intervals: [20] }).toContain('我们')
  await tab.getButton('Pause').click()
  const pausedWord = await readHighlight(tab.page, 'speech')
  // Speaking a word takes as long as the paused word would have lasted.
  await tab.lookUpWord('学习')
  await tab.getButton('Speak 学习').click()
  await tab.getButton('Speak 学习').waitFor()

  expect(words).toContain(pausedWord)
  expect(await readHighlight(tab.page, 'speech')).toBe(pausedWord)

  await tab.getButton('Close').click()
  await tab.getButton('Play').click()
  await tab.getButton('Read again').waitFor()
  expect(await getSpokenWords()).toEqual(words)
})

test('Speak first says that the text goes to the server', async ({
  extension,
}) => {
  const { lookUpWord, getButton } = await extension.openTab({
    records: PREMIUM_RECORDS,
  })
  await lookUpWord('经济')

  await getButton(/^Speak .{6}/)
    .first()
    .click()
  await getButton('Continue').click()

  await expect(getButton('Stop speaking')).toHaveAttribute('aria-busy', 'false')
  await expect
    .poll(() =>
      extension.host.stores.records.readValues([
        'setting:speechNoticeAccepted',
      ]),
    )
    .toEqual(['true'])
})

test('a failed engine shows a toast and stops the bar', async ({
  extension,
  apiUrl,
}) => {
  const tab = await extension.openTab({ records: LISTENER_RECORDS })
  await extension.runPanelCommand(tab, 'Read Aloud')
  await configureSpeechStub(apiUrl, { isFailing: true })

  await tab.getButton('Play').click()

  await expect(tab.toast).toHaveAttribute('data-text', /isn’t available/)
  await expect(tab.page.getByRole('toolbar')).toContainText('Stopped')
  await configureSpeechStub(apiUrl)
})
