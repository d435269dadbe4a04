import { KNOWN_WORD_KEY_PREFIX } from '../saved-words/schemas'
import { listEntryIds } from '../saved-words/word-records'
import { ENTITLEMENT_KEY, readEntitlement } from '../settings/entitlement'
import { getEffectiveSettings } from '../settings/premium-gating'
import { readSettings, SETTING_KEY_PREFIX } from '../settings/settings-records'
import type { Settings } from '../settings/settings-schema'
import type { RecordStorage } from '../storage/record-storage'

/** Everything stored that decides how a page and the popup look. */
export type Preferences = {
  /** The effective settings, with Premium gating applied. */
  settings: Settings
  isPremium: boolean
  knownEntryIds: ReadonlySet<number>
}

/** A change to a key with one of these prefixes outdates `Preferences`. */
export const PREFERENCE_KEY_PREFIXES = [
  SETTING_KEY_PREFIX,
  ENTITLEMENT_KEY,
  KNOWN_WORD_KEY_PREFIX,
]

export async function readPreferences(
  storage: RecordStorage,
): Promise<Preferences> {
  const [settings, entitlement, knownEntryIds] = await Promise.all([
    readSettings(storage),
    readEntitlement(storage),
    listEntryIds(storage, KNOWN_WORD_KEY_PREFIX),
  ])
  return {
    settings: getEffectiveSettings(settings, entitlement),
    isPremium: entitlement.premium,
    knownEntryIds: new Set(knownEntryIds),
  }
}
