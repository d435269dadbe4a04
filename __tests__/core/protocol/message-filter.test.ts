import {
  MAX_ANNOTATION_BATCH_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_MESSAGES_PER_SECOND,
} from '@/core/protocol/limits'
import { createMessageFilter } from '@/core/protocol/message-filter'

const READY_JSON = '{"type":"ready"}'
const LOOKUP = {
  type: 'lookup',
  requestId: 1,
  gesture: 'tap',
  text: '学习',
  startOffset: 0,
  endOffset: 1,
  contextSentence: '学习',
  linkUrl: null,
}

function countAccepted(filterMessage, messageCount) {
  return Array.from({ length: messageCount }, () =>
    filterMessage(READY_JSON),
  ).filter(Boolean).length
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('returns a valid message', () => {
  expect(createMessageFilter()(JSON.stringify(LOOKUP))).toEqual(LOOKUP)
})

it.each(['', '{"type":', 'null', '[]'])(
  'drops the malformed text %j',
  (json) => {
    expect(createMessageFilter()(json)).toBeNull()
  },
)

it.each([
  ['an unknown type', { type: 'saveWord' }],
  ['a range past its text', { ...LOOKUP, endOffset: 3 }],
  ['a link to another app', { ...LOOKUP, linkUrl: 'tel:123' }],
  ['a scroll ratio above 1', { type: 'scroll', ratio: 2 }],
  [
    'too much text to annotate',
    {
      type: 'annotate',
      requestId: 1,
      texts: ['学'.repeat(MAX_ANNOTATION_BATCH_LENGTH), '习'],
    },
  ],
])('drops a message with %s', (_name, message) => {
  expect(createMessageFilter()(JSON.stringify(message))).toBeNull()
})

it('drops an oversized message that is otherwise valid', () => {
  const filterMessage = createMessageFilter()
  expect(filterMessage(READY_JSON.padEnd(MAX_MESSAGE_LENGTH))).not.toBeNull()
  expect(filterMessage(READY_JSON.padEnd(MAX_MESSAGE_LENGTH + 1))).toBeNull()
})

it('accepts one second of messages from a flood, however long it was idle', () => {
  const filterMessage = createMessageFilter()
  jest.advanceTimersByTime(60_000)
  expect(countAccepted(filterMessage, 10_000)).toBe(MAX_MESSAGES_PER_SECOND)
})

it('accepts a message right after a flood ends', () => {
  const filterMessage = createMessageFilter()
  countAccepted(filterMessage, 10_000)
  jest.advanceTimersByTime(20)
  expect(filterMessage(READY_JSON)).toEqual({ type: 'ready' })
})
