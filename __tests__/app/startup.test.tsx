import { screen } from '@testing-library/react-native'

import { createFakeDictionaryFiles } from '@/__tests__/support/fake-dictionary-files'
import { createFakeServices } from '@/__tests__/support/fake-services'
import { renderApp } from '@/__tests__/support/render-app'
import {
  pressControl,
  submitAddress,
} from '@/__tests__/support/web-view-driver'
import { readSettings } from '@/core/settings/settings-records'

it('starts on a second try after the dictionary could not be read', async () => {
  const dictionaryFiles = createFakeDictionaryFiles()
  jest
    .spyOn(dictionaryFiles, 'readBundled')
    .mockRejectedValueOnce(new Error('No space left on device'))
  await renderApp({ services: { dictionaryFiles } })

  await pressControl('Try again')

  expect(screen.getByRole('heading', { name: 'Diandu' })).toBeOnTheScreen()
})

it('shows the error screen when a view throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation()
  function BrokenWebView(): never {
    throw new Error('Render failure')
  }
  await renderApp({ services: { WebView: BrokenWebView } })

  await submitAddress('example.com')

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen()
  consoleError.mockRestore()
})

it('opens the Browser tab for an unknown deep link', async () => {
  await renderApp({ path: '/missing' })

  expect(await screen.findByRole('heading', { name: 'Diandu' })).toBeVisible()
})

describe('the first launch', () => {
  const records = { 'setting:onboardingCompleted': false }

  it('stores the level that the learner chooses', async () => {
    const { storage } = await renderApp({ records })

    await pressControl(/HSK 5/, 'radio')
    await pressControl('Start reading')

    expect(await readSettings(storage.records)).toMatchObject({
      targetLevel: 5,
      onboardingCompleted: true,
    })
  })

  it('keeps the default level when the question is skipped', async () => {
    const { storage } = await renderApp({ records })

    await pressControl('Skip')

    expect(await readSettings(storage.records)).toMatchObject({
      targetLevel: 3,
      onboardingCompleted: true,
    })
  })

  it('takes both languages from the device', async () => {
    const getLanguageTags = () => ['iw-IL', 'pt-BR']

    const { storage } = await renderApp({
      records,
      services: { getLanguageTags },
    })

    expect(await readSettings(storage.records)).toMatchObject({
      nativeLang: 'he',
      uiLang: 'pt',
    })
  })

  it('follows a deep link after the question', async () => {
    await renderApp({ records, path: '/premium' })

    await pressControl('Skip')

    expect(screen.getByRole('button', { name: 'Buy Premium' })).toBeVisible()
  })

  it('opens the app when the disk is full', async () => {
    const { storage } = createFakeServices({})
    storage.records.applyChanges = () => Promise.reject(new Error('ENOSPC'))
    await renderApp({ services: { storage } })

    await pressControl('Skip')

    expect(screen.getByRole('heading', { name: 'Diandu' })).toBeOnTheScreen()
  })
})
