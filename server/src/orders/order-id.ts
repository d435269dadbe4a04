import { z } from 'zod'

function normalizeOrderId(input: string): string {
  return (
    input
      .normalize('NFKC')
      // Receipts carry invisible format characters and typographic dashes.
      .replace(/[\s\p{Format}]/gu, '')
      .replace(/\p{Dash}/gu, '-')
      .toUpperCase()
      // Google Play appends ..0, ..1 and so on to the ID of each renewal.
      .replace(/\.\.\d+$/, '')
  )
}

/** Accepts an order ID as typed or pasted, and outputs its stored form. */
export const orderIdSchema = z
  .string()
  .max(256)
  .transform(normalizeOrderId)
  .pipe(
    z
      .string()
      .regex(
        /^[A-Z0-9.-]{2,64}$/,
        'Expected 2 to 64 ASCII letters, digits, dots or hyphens',
      ),
  )

/** Throws an error that quotes `input`, so it is for the command line only. */
export function parseOrderId(input: string): string {
  const result = orderIdSchema.safeParse(input)
  if (!result.success) {
    throw new Error(
      `Invalid order ID ${JSON.stringify(input.slice(0, 80))}: ${result.error.issues[0]?.message}`,
    )
  }
  return result.data
}
