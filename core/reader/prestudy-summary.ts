import type { PrestudyModel } from './build-prestudy'

const LEVEL_BAR_ORDER = [1, 2, 3, 4, 5, 6, 7, 0]

/** Rounds down, so that 100% means that no word is unknown. */
export function getKnownRatio(model: PrestudyModel): number {
  return Math.floor((100 * model.knownTokenCount) / model.tokenCount) / 100
}

/** The segments of the level bar, easiest first. */
export function listLevelSegments(
  model: PrestudyModel,
): { level: number; tokenCount: number }[] {
  return LEVEL_BAR_ORDER.filter((level) => level in model.levelTokenCounts).map(
    (level) => ({ level, tokenCount: model.levelTokenCounts[level] }),
  )
}
