import { act, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { pressHardwareBack } from '@/__tests__/support/back-button'
import { webViewCommands } from '@/__tests__/support/native-web-view'
import { renderApp } from '@/__tests__/support/render-app'
import {
  emitNativeEvent,
  getWebView,
  openWebPage,
  PAGE_URL,
  pressControl,
  requestLoad,
  submitAddress,
  tapWord,
} from '@/__tests__/support/web-view-driver'

const NEXT_URL = 'https://blog.example.org/next'

let services

beforeEach(async () => {
  services = await renderApp()
  await openWebPage()
})

function getLastScript() {
  return webViewCommands.injectJavaScript.mock.lastCall[1]
}

function goOffline() {
  act(() => services.network.setOnline(false))
}

async function navigateToNextPage() {
  await emitNativeEvent('onLoadingStart', { url: NEXT_URL })
  await emitNativeEvent('onLoadingFinish', { url: NEXT_URL, canGoBack: true })
}

describe('navigation', () => {
  it('loads a typed address', async () => {
    await submitAddress(' example。com ')

    expect(getWebView().props.source).toEqual({ uri: 'https://example.com/' })
  })

  it('shows the host of the page that a link opened', async () => {
    await navigateToNextPage()

    expect(screen.getByText('blog.example.org')).toBeOnTheScreen()
  })

  it('does not render the page again as a load advances', async () => {
    await emitNativeEvent('onLoadingProgress', { progress: 0.4 })
    const previousProps = getWebView().props

    await emitNativeEvent('onLoadingProgress', { progress: 0.6 })

    expect(getWebView().props).toBe(previousProps)
  })

  it('shows the progress of a load', async () => {
    await emitNativeEvent('onLoadingProgress', { progress: 0.4 })

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 40,
    })
  })

  it('stops a load', async () => {
    await emitNativeEvent('onLoadingProgress', { progress: 0.4 })

    await pressControl('Stop loading')

    expect(webViewCommands.stopLoading).toHaveBeenCalled()
  })

  it('reloads a loaded page', async () => {
    await pressControl('Reload')

    expect(webViewCommands.reload).toHaveBeenCalled()
  })

  it('goes back within the page history first', async () => {
    await navigateToNextPage()

    await pressControl('Back')

    expect(webViewCommands.goBack).toHaveBeenCalled()
  })

  it('goes back to the start page from the first page', async () => {
    await pressControl('Back')

    expect(screen.getByRole('heading', { name: 'Diandu' })).toBeOnTheScreen()
  })

  it('goes forward within the page history', async () => {
    await emitNativeEvent('onLoadingFinish', { canGoForward: true })

    await pressControl('Forward')

    expect(webViewCommands.goForward).toHaveBeenCalled()
  })

  it('closes the popup when another page loads', async () => {
    await tapWord('学习')

    await navigateToNextPage()

    expect(screen.queryByText('xué xí')).toBeNull()
  })

  it('closes a sheet with the back button before it leaves the page', async () => {
    await navigateToNextPage()
    await pressControl('Page menu')

    pressHardwareBack()
    expect(webViewCommands.goBack).not.toHaveBeenCalled()

    pressHardwareBack()
    expect(webViewCommands.goBack).toHaveBeenCalled()
  })
})

describe('links', () => {
  it.each(['http://example.com/', 'https://example.com/'])(
    'loads %s',
    async (url) => {
      expect(await requestLoad(url)).toBe(true)
    },
  )

  it.each(['weixin://pay', 'intent://app#Intent;end', 'file:///data/app.db'])(
    'blocks %s',
    async (url) => {
      expect(await requestLoad(url)).toBe(false)
      expect(services.openExternalUrl).not.toHaveBeenCalled()
    },
  )

  it.each([
    ['tel:12345', 'Call'],
    ['mailto:li@example.com', 'Write email'],
  ])('opens %s only after the learner agrees', async (url, actionLabel) => {
    await requestLoad(url)
    expect(services.openExternalUrl).not.toHaveBeenCalled()

    await pressControl(actionLabel)
    expect(services.openExternalUrl).toHaveBeenCalledWith(url)
  })

  it('asks nothing for a phone link that an iframe opens', async () => {
    await requestLoad('tel:12345', { isTopFrame: false })

    expect(screen.queryByText('Call this number?')).toBeNull()
  })

  it('opens a new-window link in the same view', async () => {
    await emitNativeEvent('onOpenWindow', { targetUrl: NEXT_URL })

    expect(getLastScript()).toContain(`location.assign("${NEXT_URL}")`)
  })

  it('ignores a new-window link to a script', async () => {
    await emitNativeEvent('onOpenWindow', { targetUrl: 'javascript:alert(1)' })

    expect(getLastScript()).not.toContain('alert')
  })
})

describe('failures', () => {
  const crashEvent =
    Platform.OS === 'ios'
      ? 'onContentProcessDidTerminate'
      : 'onRenderProcessGone'

  it('shows an error page when a load fails', async () => {
    await emitNativeEvent('onLoadingError')

    expect(screen.getByText('Couldn’t open this page')).toBeOnTheScreen()
  })

  it('keeps the error page when the WebView adds its own to the history', async () => {
    await emitNativeEvent('onLoadingError')

    await emitNativeEvent('onLoadingStart', { loading: false })

    expect(screen.getByText('Couldn’t open this page')).toBeOnTheScreen()
  })

  it('shows "No connection" when a load fails offline', async () => {
    goOffline()
    await submitAddress(NEXT_URL)

    await emitNativeEvent('onLoadingError', { url: NEXT_URL })

    expect(screen.getByText('No connection')).toBeOnTheScreen()
  })

  describe('after a provisional navigation fails', () => {
    beforeEach(async () => {
      await emitNativeEvent('onLoadingStart', { url: NEXT_URL })
      await emitNativeEvent('onLoadingProgress', { progress: 1 })
      await emitNativeEvent('onLoadingError', {
        didFailProvisionalNavigation: true,
      })
    })

    it('retries the address that failed', async () => {
      await pressControl('Try again')

      expect(getLastScript()).toContain(NEXT_URL)
    })

    it('returns to the page that is still loaded', async () => {
      await pressControl('Back')
      await tapWord('学习')

      expect(screen.getByText('xué xí')).toBeOnTheScreen()
    })
  })

  it('keeps lookups working on a loaded page offline', async () => {
    goOffline()

    await tapWord('学习')

    expect(screen.getByText('xué xí')).toBeOnTheScreen()
  })

  it('keeps a loaded page when it navigates offline', async () => {
    goOffline()

    expect(await requestLoad(NEXT_URL)).toBe(false)
  })

  it('keeps a loaded page when it refreshes itself offline', async () => {
    goOffline()

    expect(await requestLoad(PAGE_URL)).toBe(false)
  })

  it('follows a link within the page offline', async () => {
    goOffline()

    expect(await requestLoad(`${PAGE_URL}#notes`)).toBe(true)
  })

  it('loads the latest address again after the web process dies', async () => {
    await navigateToNextPage()

    await emitNativeEvent(crashEvent)

    expect(getWebView().props.source).toEqual({ uri: NEXT_URL })
  })

  it('shows an error page when the process dies twice in a row', async () => {
    await emitNativeEvent(crashEvent)
    await emitNativeEvent(crashEvent)

    expect(screen.getByText('Couldn’t open this page')).toBeOnTheScreen()
  })
})
