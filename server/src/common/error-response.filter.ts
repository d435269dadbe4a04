import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common'
import type { Response } from 'express'

import { createErrorResponse, type ErrorResponse } from './error-response.js'

/** Omits the message, which a library may have built from request data. */
function formatUnexpectedError(error: unknown): string {
  if (!(error instanceof Error)) return `Thrown ${typeof error}`
  const title =
    'code' in error ? `${error.name} ${String(error.code)}` : error.name
  const messageLineCount = error.message.split('\n').length
  const stackFrames = error.stack?.split('\n').slice(messageLineCount) ?? []
  return [title, ...stackFrames].join('\n')
}

/** Gives every failure the same body, and logs server-side failures. */
@Catch()
export class ErrorResponseFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorResponseFilter.name)

  catch(exception: unknown, host: ArgumentsHost): void {
    const body = this.reportException(exception)
    const response = host.switchToHttp().getResponse<Response>()
    if (response.headersSent) {
      response.destroy()
      return
    }
    // A failed file transfer has already set the file's Content-Type.
    response.status(body.statusCode).type('json').json(body)
  }

  private reportException(exception: unknown): ErrorResponse {
    if (!(exception instanceof HttpException)) {
      this.logger.error(formatUnexpectedError(exception))
      return createErrorResponse(500, 'Unexpected server error')
    }
    if (exception.getStatus() >= 500) this.logger.warn(exception.message)
    return createErrorResponse(exception.getStatus(), exception.message)
  }
}
