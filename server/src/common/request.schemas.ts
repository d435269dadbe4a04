import { z } from 'zod'

export const INVALID_BODY_MESSAGE =
  'body: Expected a JSON object with Content-Type application/json'

export const requestTextSchema = z
  .string()
  .min(1, { abort: true })
  .max(2000)
  .regex(/\S/, 'Expected at least one character that is not whitespace')
