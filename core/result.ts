/** The outcome of an operation whose failures are expected and have a code. */
export type Result<Value, Code extends string> =
  { ok: true; value: Value } | { ok: false; error: Code }

export function createSuccess<Value>(value: Value): Result<Value, never> {
  return { ok: true, value }
}

export function createFailure<Code extends string>(
  error: Code,
): Result<never, Code> {
  return { ok: false, error }
}
