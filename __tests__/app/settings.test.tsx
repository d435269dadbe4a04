import { act, fireEvent, screen } from '@testing-library/react-native'

import { createRelease } from '@/__tests__/support/dictionary-release'
import { createFakeDictionaryFiles } from '@/__tests__/support/fake-dictionary-files'
import { PREMIUM_RECORDS } from '@/__tests__/support/memory-storage'
import { renderApp } from '@/__tests__/support/render-app'
import { createStubApi } from '@/__tests__/support/stub-api'
import { pressControl } from '@/__tests__/support/web-view-driver'
import { readSettings } from '@/core/settings/settings-records'
import { updateSettings } from '@/core/settings/update-settings'
import { createStoreBilling } from '@/services/billing.service'

const path = '/settings'

async function toggleSwitch(name: string) {
  // A query by role does not recognize Android's native switch.
  const control = screen.getByLabelText(name)
  const isOn = control.props.value ?? control.props.on
  await act(async () => fireEvent(control, 'valueChange', !isOn))
}

/** Unlike `pressControl`, does not wait for the button's action to finish. */
async function startAction(name: string) {
  const button = screen.getByRole('button', { name })
  await act(async () => void fireEvent.press(button))
}

describe('a Premium learner', () => {
  const records = PREMIUM_RECORDS

  it.each([
    ['Pinyin', { pinyinOn: true }],
    ['Zhuyin', { zhuyinOn: true }],
    ['Underlines', { underlineOn: true }],
    ['Only above my level', { aboveLevelOnly: true }],
    ['Convert pages', { scriptConversionOn: true }],
    ['Auto-save', { autoSave: false }],
  ])('stores the %s switch', async (name, expected) => {
    const { storage } = await renderApp({ path, records })

    await toggleSwitch(name)

    expect(await readSettings(storage.records)).toMatchObject(expected)
  })

  it.each([
    ['HSK 5', { targetLevel: 5 }],
    ['Tone', { colorMode: 'tone' }],
    ['Qwen3', { ttsEngine: 'qwen3' }],
    ['Dark', { theme: 'dark' }],
  ])('stores the choice %s', async (name, expected) => {
    const { storage } = await renderApp({ path, records })

    await pressControl(name, 'radio')

    expect(await readSettings(storage.records)).toMatchObject(expected)
  })

  it('sees Pinyin appear on the sample sentence', async () => {
    await renderApp({ path, records })
    expect(screen.queryByText('chéngshì')).toBeNull()

    await toggleSwitch('Pinyin')

    expect(screen.getByText('chéngshì')).toBeOnTheScreen()
  })

  it('is asked for a language on turning translations on', async () => {
    await renderApp({ path, records })

    await pressControl('Both', 'radio')

    expect(screen.getByLabelText('Search languages')).toBeOnTheScreen()
  })
})

describe('a free learner', () => {
  it('gets the Premium screen from a locked switch, which stays off', async () => {
    const { storage } = await renderApp({ path })

    await toggleSwitch('Underlines')

    expect(screen.getByRole('button', { name: 'Buy Premium' })).toBeVisible()
    expect((await readSettings(storage.records)).underlineOn).toBe(false)
  })

  it.each(['Tone', 'Both', 'Qwen3'])(
    'gets the Premium screen from the choice %s',
    async (name) => {
      await renderApp({ path })

      await pressControl(name, 'radio')

      expect(screen.getByRole('button', { name: 'Buy Premium' })).toBeVisible()
    },
  )

  it('is told when store billing is not available', async () => {
    const services = { billing: createStoreBilling() }
    await renderApp({ path: '/premium', services })

    await pressControl('Buy Premium')

    expect(screen.getByText(/^Store billing is not available/)).toBeVisible()
  })

  it('sees a pending state while an order is verified', async () => {
    const { api, stallRequests } = createStubApi()
    stallRequests()
    await renderApp({ path: '/premium', services: { api } })

    await startAction('Buy Premium')

    expect(screen.getByText('Confirming your order…')).toBeVisible()
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled()
  })

  it('sees no old error on the next visit to the Premium screen', async () => {
    await renderApp({ path })
    await pressControl(/^Diandu Premium/)
    await pressControl('Restore')
    expect(screen.getByText(/^Enter the order ID/)).toBeVisible()

    await pressControl('Close')
    await pressControl(/^Diandu Premium/)

    expect(screen.queryByText(/^Enter the order ID/)).toBeNull()
  })
})

describe('language pickers', () => {
  it.each(['francais', 'French'])('finds French by %j', async (query) => {
    await renderApp({ path: '/settings/native-language' })

    fireEvent.changeText(screen.getByLabelText('Search languages'), query)

    expect(screen.getByRole('radio')).toHaveTextContent(/^Français/)
  })

  it('lists every interface language again after a search with no match', async () => {
    await renderApp({ path: '/settings/interface-language' })
    fireEvent.changeText(screen.getByLabelText('Search languages'), 'Klingon')

    await pressControl('Show all languages')

    expect(screen.getAllByRole('radio')).toHaveLength(14)
  })

  it('stores the chosen interface language', async () => {
    const { storage } = await renderApp({
      path: '/settings/interface-language',
    })

    await pressControl(/^繁體中文/, 'radio')

    expect((await readSettings(storage.records)).uiLang).toBe('zh-Hant')
  })

  it('switches the tab labels to the chosen interface language', async () => {
    await renderApp({ path: '/settings/interface-language' })

    await pressControl(/^Deutsch/, 'radio')

    expect(screen.getByRole('tab', { name: 'Einstellungen' })).toBeOnTheScreen()
  })
})

describe('an open sheet', () => {
  let services

  beforeEach(async () => {
    services = await renderApp({ path })
    await pressControl(/^Script/)
  })

  it('follows a change of the interface language', async () => {
    await act(() => updateSettings(services.storage.records, { uiLang: 'de' }))

    expect(
      await screen.findByRole('heading', { name: 'Schrift' }),
    ).toBeOnTheScreen()
  })

  it('hides the screen behind it from TalkBack', () => {
    const hiddenView = screen.root.findAll(
      ({ type, props }) =>
        String(type) === 'View' &&
        props.importantForAccessibility === 'no-hide-descendants',
    )[0]

    expect(hiddenView).toHaveTextContent(/Your level/)
  })
})

describe('dictionary update', () => {
  it('names the cause of a failure', async () => {
    await renderApp({ path })

    await pressControl('Update')

    expect(await screen.findByText(/^Couldn’t reach our server/)).toBeVisible()
  })

  it('finishes with a toast after the learner has left the screen', async () => {
    const { bytes, manifest } = createRelease()
    const { api, setResponse } = createStubApi()
    setResponse(manifest)
    const dictionaryFiles = createFakeDictionaryFiles(bytes)
    const { downloadFile } = dictionaryFiles
    dictionaryFiles.downloadFile = async (...parameters) => {
      await new Promise((resolve) => setTimeout(resolve, 10_000))
      await downloadFile(...parameters)
    }
    await renderApp({ path, services: { api, dictionaryFiles } })
    await startAction('Update')

    await pressControl(/About/)
    await act(() => jest.advanceTimersByTimeAsync(10_000))

    expect(screen.getByText('Dictionary updated.')).toBeOnTheScreen()
  })
})

it('links a credit in About to its source', async () => {
  const { openExternalUrl } = await renderApp({ path: '/settings/about' })

  await pressControl(/^CC-CEDICT/, 'link')

  expect(openExternalUrl).toHaveBeenCalledWith(
    expect.stringContaining('mdbg.net'),
  )
})
