import type { MethodName } from '../protocol/background-api'

/** Annotation and settings are gated by the effective settings instead. */
const PREMIUM_METHODS: MethodName[] = [
  'translateWord',
  'buildPrestudy',
  'saveEntries',
  'synthesizeSpeech',
  'downloadAudio',
]

export function assertEntitlement(
  method: MethodName,
  { isPremium }: { isPremium: boolean },
): void {
  if (!isPremium && PREMIUM_METHODS.includes(method)) {
    throw new Error(`Method ${method} requires Premium`)
  }
}
