import type { Settings } from '../settings/settings-schema'

/** Whether `settings` change anything on a page. */
export function isAnnotationOn(settings: Settings): boolean {
  return (
    settings.pinyinOn ||
    settings.colorMode !== 'off' ||
    settings.underlineOn ||
    settings.scriptConversionOn
  )
}

/** Whether annotations depend on the target level and on known words. */
function dependsOnKnownWords(settings: Settings): boolean {
  const hasFilteredAnnotation =
    settings.pinyinOn || settings.colorMode !== 'off'
  return (
    settings.underlineOn || (settings.aboveLevelOnly && hasFilteredAnnotation)
  )
}

/** A string that changes exactly when a setting outdates drawn annotations. */
export function getAnnotationKey(settings: Settings): string {
  const usesTargetLevel = dependsOnKnownWords(settings)
  return JSON.stringify([
    settings.pinyinOn && (settings.zhuyinOn ? 'zhuyin' : 'pinyin'),
    settings.colorMode,
    settings.underlineOn,
    dependsOnKnownWords({ ...settings, underlineOn: false }),
    usesTargetLevel && settings.targetLevel,
    (usesTargetLevel || settings.colorMode === 'hsk') && settings.hskScheme,
    settings.scriptConversionOn && settings.script,
  ])
}
