import type { Route } from '@playwright/test'

import { PREMIUM_RECORDS } from '@/__tests__/support/memory-storage'

import type { AppDriver } from '../support/app-driver'
import { expect, test } from '../support/app-fixture'
import { waitForSheet } from '../support/wait-for-sheet'

async function openSiteWithLanguage(app: AppDriver, nativeLang: string) {
  await app.launch({
    records: {
      ...PREMIUM_RECORDS,
      'setting:defMode': 'both',
      'setting:nativeLang': nativeLang,
    },
  })
  await app.openSite()
}

/** Looks up `word`, and returns its translation request, which is not yet sent. */
async function lookUpAndHoldRequest(app: AppDriver, word: string) {
  const routes: Route[] = []
  await app.page.route('**/translate', async (route) => {
    routes.push(route)
    if (routes.length > 1) await route.continue()
  })
  await app.lookUp(word)
  await expect.poll(() => routes.length).toBe(1)
  return routes[0]
}

function readButtonPositions({ popup }: AppDriver) {
  return popup
    .getByRole('button')
    .or(popup.getByRole('radio'))
    .evaluateAll((buttons) =>
      buttons.map((button) => Math.round(button.getBoundingClientRect().top)),
    )
}

test('adds the translation to the English without moving the buttons', async ({
  app,
}) => {
  await openSiteWithLanguage(app, 'fr')
  const heldRequest = await lookUpAndHoldRequest(app, '实惠')
  await waitForSheet(app.popup)
  const initialPositions = await readButtonPositions(app)
  await expect(app.popup).toContainText('tangible benefit')

  await heldRequest.continue()

  await expect(app.popup).toContainText('[fr] tangible benefit')
  expect(await readButtonPositions(app)).toEqual(initialPositions)
})

test('never shows a late translation under another word', async ({ app }) => {
  await openSiteWithLanguage(app, 'fr')
  const heldRequest = await lookUpAndHoldRequest(app, '经济')
  await app.lookUp('夜市')

  await heldRequest.continue()

  await expect
    .poll(() => app.readRecords('translation:', 'translations'))
    .toHaveLength(2)
  await expect(app.popup.getByText('[fr]')).toHaveText('[fr] night market')
})

test('shows a cached translation offline', async ({ app, context }) => {
  await openSiteWithLanguage(app, 'fr')
  await app.lookUp('夜市')
  await app.popup.getByText('[fr]').waitFor()
  await app.closePopup()
  await context.setOffline(true)

  await app.lookUp('夜市')

  await expect(app.popup).toContainText('[fr] night market')
})

test('keeps the translation with a saved word', async ({ app }) => {
  await openSiteWithLanguage(app, 'fr')
  await app.lookUp('夜市')
  await waitForSheet(app.popup)

  await app.getButton('Save').click()

  await expect
    .poll(() => app.readRecords('savedWord:'))
    .toMatchObject([{ translation: '[fr] night market' }])
})

test('lays out an Arabic translation from right to left', async ({ app }) => {
  await openSiteWithLanguage(app, 'ar')

  await app.lookUp('夜市')

  const translation = app.popup.getByText('[ar]')
  await expect(translation).toHaveCSS('direction', 'rtl')
  await expect(translation).toHaveCSS('text-align', 'right')
})
