import { createPartCollector } from '@/core/reader/part-collector'

jest.useFakeTimers()

it('joins the parts of its own request only', async () => {
  const collector = createPartCollector()
  const pendingParts = collector.collectParts(1)

  collector.addPart({ requestId: 1, isLastPart: false })
  collector.addPart({ requestId: 2, isLastPart: true })
  collector.addPart({ requestId: 1, isLastPart: true })

  expect(await pendingParts).toMatchObject([{ requestId: 1 }, { requestId: 1 }])
})

it('resolves to null after the timeout', async () => {
  const pendingParts = createPartCollector().collectParts(1)

  jest.runAllTimers()

  expect(await pendingParts).toBeNull()
})

it('resolves to null when a page sends parts without end', async () => {
  const collector = createPartCollector()
  const pendingParts = collector.collectParts(1)

  for (let index = 0; index < 1_000; index++) {
    collector.addPart({ requestId: 1, isLastPart: false })
  }

  expect(await pendingParts).toBeNull()
})
