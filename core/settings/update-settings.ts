import { createFailure, createSuccess, type Result } from '../result'
import type { RecordStorage } from '../storage/record-storage'
import { type Entitlement, readEntitlement } from './entitlement'
import { MAX_HSK_LEVEL } from './hsk-levels'
import { requiresPremium } from './premium-gating'
import { createSettingWrites, readSettings } from './settings-records'
import type { Settings } from './settings-schema'

/** The settings that change as a consequence of `patch`. */
function getDependentSettings(
  current: Settings,
  patch: Partial<Settings>,
  entitlement: Entitlement,
): Partial<Settings> {
  const { hskScheme, targetLevel } = { ...current, ...patch }
  const dependent: Partial<Settings> = {}
  if (targetLevel > MAX_HSK_LEVEL[hskScheme]) {
    dependent.targetLevel = MAX_HSK_LEVEL[hskScheme]
  }
  if (patch.colorMode && patch.colorMode !== 'off') {
    dependent.lastColorMode = patch.colorMode
  }
  if (patch.script && entitlement.premium) {
    dependent.scriptConversionOn = true
  }
  return dependent
}

/** Writes only the changed keys, so the app and the extension never collide. */
export async function updateSettings(
  storage: RecordStorage,
  patch: Partial<Settings>,
): Promise<Result<void, 'premiumRequired'>> {
  const [current, entitlement] = await Promise.all([
    readSettings(storage),
    readEntitlement(storage),
  ])
  if (!entitlement.premium && requiresPremium(patch)) {
    return createFailure('premiumRequired')
  }
  const dependent = getDependentSettings(current, patch, entitlement)
  await storage.applyChanges(createSettingWrites({ ...patch, ...dependent }))
  return createSuccess(undefined)
}
