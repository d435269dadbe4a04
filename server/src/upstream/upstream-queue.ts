import {
  GatewayTimeoutException,
  ServiceUnavailableException,
} from '@nestjs/common'
import PQueue from 'p-queue'

interface UpstreamQueueOptions {
  engineName: string
  concurrency: number
  maxQueueLength: number
  /** Covers the wait in the queue as well as the task. */
  timeoutMs: number
}

/** Bounds the concurrency, backlog and duration of the calls to one engine. */
export class UpstreamQueue {
  private readonly queue: PQueue

  constructor(private readonly options: UpstreamQueueOptions) {
    this.queue = new PQueue({ concurrency: options.concurrency })
  }

  async runTask<Value>(
    task: (signal: AbortSignal) => Promise<Value>,
    callerSignal?: AbortSignal,
  ): Promise<Value> {
    const { engineName, maxQueueLength, timeoutMs } = this.options
    if (this.queue.size >= maxQueueLength) {
      throw new ServiceUnavailableException(
        `Engine ${engineName} is overloaded: its queue of ${maxQueueLength} is full`,
      )
    }
    const timeoutSignal = AbortSignal.timeout(timeoutMs)
    const signal = callerSignal
      ? AbortSignal.any([timeoutSignal, callerSignal])
      : timeoutSignal
    try {
      return await this.queue.add(() => task(signal), { signal })
    } catch (error) {
      if (!timeoutSignal.aborted) throw error
      throw new GatewayTimeoutException(
        `Engine ${engineName} timed out after ${timeoutMs} ms`,
      )
    }
  }
}
