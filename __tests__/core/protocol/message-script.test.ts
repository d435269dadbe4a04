import { runInNewContext } from 'node:vm'

import {
  createMessageScript,
  MESSAGE_RECEIVER_NAME,
} from '@/core/protocol/message-script'

it.each([
  '軟體',
  '");throw 1;("',
  '`${a}`\\',
  '</script>',
  '\n\u2028',
  '\ud840',
])('delivers the text %j unchanged', (displayText) => {
  const words = [[{ startOffset: 0, endOffset: 1, displayText }]]
  const message = { type: 'annotations', requestId: 1, words } as const
  const receiveMessage = jest.fn()
  runInNewContext(createMessageScript(message), {
    window: { [MESSAGE_RECEIVER_NAME]: receiveMessage },
  })
  expect(receiveMessage.mock.calls).toEqual([[message]])
})

it('completes in a page that has no content script', () => {
  const script = createMessageScript({
    type: 'configure',
    isAnnotationOn: true,
  })
  expect(runInNewContext(script, { window: {} })).toBe(true)
})
