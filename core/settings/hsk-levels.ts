import type { HskScheme, Settings } from './settings-schema'

/** New HSK level 7 stands for levels 7 to 9. */
export const MAX_HSK_LEVEL: Record<HskScheme, number> = { new: 7, old: 6 }

export function listHskLevels(scheme: HskScheme): number[] {
  return Array.from({ length: MAX_HSK_LEVEL[scheme] }, (_, index) => index + 1)
}

type HskLevels = { hskNew: number | null; hskOld: number | null }

export function getHskLevel(word: HskLevels, scheme: HskScheme): number | null {
  return scheme === 'new' ? word.hskNew : word.hskOld
}

/** A word with no level counts as above the target. */
export function isAboveTarget(
  word: HskLevels,
  settings: Pick<Settings, 'hskScheme' | 'targetLevel'>,
): boolean {
  const level = getHskLevel(word, settings.hskScheme)
  return level === null || level > settings.targetLevel
}

export function formatHskLevel(level: number): string {
  return level === MAX_HSK_LEVEL.new ? '7–9' : String(level)
}
