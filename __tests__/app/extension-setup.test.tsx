import { fireEvent, screen } from 'expo-router/testing-library'
import { Platform } from 'react-native'

import { renderApp } from '../support/render-app'

beforeEach(() => renderApp({ path: '/settings/extension' }))

if (Platform.OS === 'android') {
  it('explains that Chrome has no extensions, and opens the Browser tab', async () => {
    expect(
      screen.getByText(/Chrome on Android has no extensions/),
    ).toBeOnTheScreen()

    fireEvent.press(
      screen.getByRole('button', { name: 'Open the Browser tab' }),
    )

    expect(await screen.findByText('Web address or word')).toBeOnTheScreen()
  })
} else {
  it('lists the steps that turn the extension on in Safari', () => {
    expect(screen.getAllByText(/^Step \d$/)).toHaveLength(4)
    expect(screen.getByText('Turn on Diandu')).toBeOnTheScreen()
  })
}
