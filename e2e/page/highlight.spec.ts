import { pollValue, test } from '../support/page-fixture'
import { PROSE } from '../support/page-samples'

test('leaves no trace of a highlight that is cleared', async ({
  driver,
  harness,
}) => {
  await harness.openPage(
    `<p style="line-height: 2">${PROSE}<b>经济</b>${PROSE}</p>`,
  )
  const original = await driver.takeScreenshot()
  const isUnchanged = async () => original.equals(await driver.takeScreenshot())
  await harness.lookUp('经济')
  await harness.expectHighlight('经济')
  // Only a repaint of the whole line draws the highlight at its full height.
  await harness.evaluate(() => {
    document.body.style.background = 'white'
  })
  await pollValue(isUnchanged).toBe(false)

  await harness.sendMessage({ type: 'clearHighlight', kind: 'lookup' })

  await pollValue(isUnchanged).toBe(true)
})
