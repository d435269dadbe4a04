import { createParamDecorator, HttpException } from '@nestjs/common'
import type { Response } from 'express'

/** The status that nginx logs for this case. No client receives it. */
const CLIENT_CLOSED_REQUEST = 499

/** An `AbortSignal` that aborts if the client disconnects before the response. */
export const DisconnectSignal = createParamDecorator(
  (_data, context): AbortSignal => {
    const response = context.switchToHttp().getResponse<Response>()
    const controller = new AbortController()
    const handleClose = (): void => {
      if (response.writableEnded) return
      controller.abort(
        new HttpException('Client disconnected', CLIENT_CLOSED_REQUEST),
      )
    }
    if (response.closed) handleClose()
    else response.once('close', handleClose)
    return controller.signal
  },
)
