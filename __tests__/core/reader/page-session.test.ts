import { createQuery, createTestReader } from '@/__tests__/support/reader'
import { createPageSession } from '@/core/reader/page-session'
import { createPopupSession } from '@/core/reader/popup-session'
import { createPrestudySession } from '@/core/reader/prestudy-session'

const CLEAR_MESSAGE = { type: 'clearHighlight', kind: 'lookup' }
const GESTURE = { hasUserGesture: true }

/** A page on which Prestudy is open and has highlighted a word. */
async function revealPrestudyWord() {
  const { controller } = await createTestReader()
  const onNotice = jest.fn()
  const sendMessage = jest.fn(({ type, requestId }) => {
    if (type !== 'extractContent') return
    page.handleMessage(
      { type: 'content', requestId, text: '夜市很大', isLastPart: true },
      GESTURE,
    )
  })
  const port = {
    sendMessage,
    loadArticleScript: async () => {},
    getSourceUrl: () => null,
  }
  const popup = createPopupSession(controller, onNotice)
  const page = createPageSession({ controller, popup, port })
  const prestudy = createPrestudySession({ controller, page, onNotice })
  await prestudy.open()
  prestudy.revealWord(prestudy.getState().model.words[0])
  const tapWord = () =>
    page.handleMessage(
      { type: 'lookup', requestId: 1, ...createQuery('夜市[很]大') },
      GESTURE,
    )
  return { popup, prestudy, sendMessage, tapWord }
}

it.each(['close', 'open'])(
  'clears the highlight of Prestudy on its %s',
  async (methodName) => {
    const { prestudy, sendMessage } = await revealPrestudyWord()

    await prestudy[methodName]()

    expect(sendMessage).toHaveBeenCalledWith(CLEAR_MESSAGE)
  },
)

it('keeps the highlight of an open popup when Prestudy closes', async () => {
  const { prestudy, sendMessage, tapWord } = await revealPrestudyWord()
  await tapWord()

  prestudy.close()

  expect(sendMessage).not.toHaveBeenCalledWith(CLEAR_MESSAGE)
})

it('clears the highlight of the popup when it closes', async () => {
  const { popup, sendMessage, tapWord } = await revealPrestudyWord()
  await tapWord()

  popup.close()

  expect(sendMessage).toHaveBeenLastCalledWith(CLEAR_MESSAGE)
})
