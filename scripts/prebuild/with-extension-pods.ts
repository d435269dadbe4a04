import { writeFileSync } from 'node:fs'

import { PBXNativeTarget, XcodeProject } from '@bacons/xcode'
import { build } from '@bacons/xcode/json'
import {
  type ConfigPlugin,
  IOSConfig,
  withFinalizedMod,
} from 'expo/config-plugins'

export function findTarget(
  project: XcodeProject,
  name: string,
): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(
    ({ props }) => props.name === name,
  )
  if (!PBXNativeTarget.is(target))
    throw new Error(`The Xcode project has no target named ${name}`)
  return target
}

/**
 * @bacons/apple-targets sets the Safari target's OTHER_LDFLAGS without
 * `$(inherited)`, which drops the flags by which CocoaPods links MMKV.
 */
const withExtensionPods: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    (modConfig) => {
      const projectPath = IOSConfig.Paths.getPBXProjectPath(
        modConfig.modRequest.projectRoot,
      )
      const project = XcodeProject.open(projectPath)
      findTarget(project, 'safari').setBuildSetting('OTHER_LDFLAGS', [
        '$(inherited)',
        '-framework',
        'SafariServices',
      ])
      writeFileSync(projectPath, build(project.toJSON()))
      return modConfig
    },
  ])

export default withExtensionPods
