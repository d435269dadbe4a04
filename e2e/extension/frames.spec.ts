import { expect, test } from '../support/extension-fixture'
import { exposeShadowRoot } from '../support/extension-shadow-root'
import { readHighlight } from '../support/extension-tab'
import { createSitePage, servePage, SITE_URL } from '../support/sample-site'

test('opens in the top frame for a tap in a cross-origin iframe', async ({
  extension,
}) => {
  const frameUrl = 'https://widgets.example.org/'
  await servePage(
    extension.context,
    frameUrl,
    createSitePage('<p>这里的<b>经济</b>很好。</p>'),
  )
  const { page, popup, getButton } = await extension.openTab({
    body: `<iframe src="${frameUrl}" style="margin: 500px 0"></iframe>`,
  })
  const frame = page.frame({ url: frameUrl })!
  const word = frame.locator('b')

  await word.click()
  await exposeShadowRoot(page)
  await getButton('Save').click()

  await expect.poll(extension.readSavedWords).toMatchObject([
    {
      headword: '经济',
      sourceUrl: SITE_URL,
      contextSentence: '这里的经济很好。',
    },
  ])
  expect(await readHighlight(frame, 'lookup')).toBe('经济')
  expect((await word.boundingBox())!.y).toBeLessThan(
    (await popup.boundingBox())!.y,
  )
})

test('closes on a tap on blank space in a nested srcdoc iframe', async ({
  extension,
}) => {
  const { page, popup } = await extension.openTab({
    body: `<iframe srcdoc="<iframe srcdoc='<b>学习</b><p>English</p>'></iframe>"></iframe>`,
  })
  const frame = page.frameLocator('iframe').frameLocator('iframe')
  await frame.locator('b').click()
  await exposeShadowRoot(page)
  await expect(popup).toContainText('to study')

  await frame.locator('p').click()

  await expect(popup).toBeHidden()
})
