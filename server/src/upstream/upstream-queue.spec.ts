import { describe, expect, it, vi } from 'vitest'

import { UpstreamQueue } from './upstream-queue.js'

/** Returns a queue whose only worker is busy until `releaseWorker` is called. */
function createBusyQueue() {
  const queue = new UpstreamQueue({
    engineName: 'kokoro',
    concurrency: 1,
    maxQueueLength: 1,
    timeoutMs: 60_000,
  })
  const controller = new AbortController()
  queue.runTask(() => new Promise(() => {}), controller.signal).catch(() => {})
  return { queue, releaseWorker: () => controller.abort() }
}

describe('UpstreamQueue', () => {
  it('starts a queued task only when a worker is free', async () => {
    const { queue, releaseWorker } = createBusyQueue()
    const task = vi.fn<() => Promise<string>>().mockResolvedValue('result')

    const result = queue.runTask(task)
    expect(task).not.toHaveBeenCalled()
    releaseWorker()

    expect(await result).toBe('result')
  })

  it('frees the queue slot of a caller that aborts while waiting', async () => {
    const { queue, releaseWorker } = createBusyQueue()
    const controller = new AbortController()
    const abortedResult = queue.runTask(
      () => Promise.resolve('first'),
      controller.signal,
    )

    controller.abort(new Error('Client disconnected'))
    const result = queue.runTask(() => Promise.resolve('second'))
    releaseWorker()

    await expect(abortedResult).rejects.toThrow('Client disconnected')
    expect(await result).toBe('second')
  })
})
