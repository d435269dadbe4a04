import { createOutbox } from '@/content-script/outbox'
import { createMessageFilter } from '@/core/protocol/message-filter'

const PART = {
  type: 'article',
  requestId: 1,
  title: '',
  language: null,
  html: '',
  isLastPart: false,
} as const

function createFilteredOutbox() {
  const filterMessage = createMessageFilter()
  const abortController = new AbortController()
  const receivedTypes = []
  const enqueueMessage = createOutbox(
    (message) =>
      receivedTypes.push(filterMessage(JSON.stringify(message))?.type),
    abortController.signal,
  )
  return { enqueueMessage, receivedTypes, abortController }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('sends a single message at once', () => {
  const { enqueueMessage, receivedTypes } = createFilteredOutbox()
  enqueueMessage({ type: 'dismiss' })
  expect(receivedTypes).toEqual(['dismiss'])
})

it('sends a burst at a rate that the host accepts', () => {
  const { enqueueMessage, receivedTypes } = createFilteredOutbox()
  for (let index = 0; index < 500; index++) enqueueMessage(PART)
  jest.runAllTimers()
  expect(receivedTypes).toEqual(Array(500).fill('article'))
})

it('sends a tap ahead of the queued parts of a reply', () => {
  const { enqueueMessage, receivedTypes } = createFilteredOutbox()
  enqueueMessage(PART)
  enqueueMessage(PART)
  enqueueMessage({ type: 'dismiss' })
  jest.runAllTimers()
  expect(receivedTypes).toEqual(['article', 'dismiss', 'article'])
})

it('sends nothing after it is aborted', () => {
  const { enqueueMessage, receivedTypes, abortController } =
    createFilteredOutbox()
  enqueueMessage(PART)
  enqueueMessage(PART)
  abortController.abort()
  jest.runAllTimers()
  expect(receivedTypes).toEqual(['article'])
})
