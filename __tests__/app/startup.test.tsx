import { screen } from '@testing-library/react-native'

import { createFakeDictionaryFiles } from '@/__tests__/support/fake-dictionary-files'
import { renderApp } from '@/__tests__/support/render-app'
import {
  pressControl,
  submitAddress,
} from '@/__tests__/support/web-view-driver'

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
