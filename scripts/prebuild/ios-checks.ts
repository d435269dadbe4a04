import assert from 'node:assert/strict'
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { type PBXNativeTarget, XcodeProject } from '@bacons/xcode'
import plist from '@expo/plist'

import { APP_GROUP, APP_NAME, APP_SCHEME } from '@/constants/app'
import { FILE_NAMES, getStringsFileName } from '@/extension/file-names'

import { listLibraryFiles } from './native-libraries'
import { findTarget } from './with-extension-pods'

const APP_INFO_PATH = `ios/${APP_NAME}/Info.plist`
const EXTENSION_INFO_PATH = 'targets/safari/Info.plist'

function readPlist(filePath: string): ReturnType<typeof plist.parse> {
  return plist.parse(readFileSync(filePath, 'utf8'))
}

function readTargets(): Record<'app' | 'extension', PBXNativeTarget> {
  const project = XcodeProject.open(`ios/${APP_NAME}.xcodeproj/project.pbxproj`)
  return {
    app: findTarget(project, APP_NAME),
    extension: findTarget(project, 'safari'),
  }
}

function readPodVersion(filePath: string, podName: string): string | undefined {
  return new RegExp(`'${podName}', '(.+?)'`).exec(
    readFileSync(filePath, 'utf8'),
  )?.[1]
}

/** Each check reads the prebuilt project in the working directory. */
export const IOS_CHECKS: Record<string, () => void> = {
  'the app embeds the Safari extension': () => {
    const { app, extension } = readTargets()
    const embeddedIds = app.props.buildPhases
      .flatMap(({ props }) => props.files ?? [])
      .map(({ props }) => props.fileRef?.uuid)
    const productId = extension.props.productReference?.uuid
    assert.ok(productId && embeddedIds.includes(productId))
    assert.equal(
      readPlist(EXTENSION_INFO_PATH).NSExtension.NSExtensionPointIdentifier,
      'com.apple.Safari.web-extension',
    )
  },

  'the extension target holds its built assets': () => {
    const [group] =
      readTargets().extension.props.fileSystemSynchronizedGroups ?? []
    const fileNames = [
      ...Object.values(FILE_NAMES),
      getStringsFileName('en'),
      '_locales/en/messages.json',
      'manifest.json',
    ]
    for (const fileName of fileNames) {
      assert.ok(
        existsSync(`targets/${group.props.path}/assets/${fileName}`),
        `Missing ${fileName}`,
      )
      // Xcode flattens every directory that is not an explicit folder.
      const [directory, nestedName] = fileName.split('/')
      if (!nestedName) continue
      assert.ok(
        group.props.explicitFolders?.includes(`assets/${directory}`),
        `Flattened ${directory}`,
      )
    }
  },

  'both targets have the app group': () => {
    for (const target of Object.values(readTargets())) {
      const entitlementsPath = target.getDefaultBuildSetting(
        'CODE_SIGN_ENTITLEMENTS',
      )
      const entitlements = readPlist(path.join('ios', String(entitlementsPath)))
      assert.deepEqual(entitlements['com.apple.security.application-groups'], [
        APP_GROUP,
      ])
    }
    for (const infoPath of [APP_INFO_PATH, EXTENSION_INFO_PATH]) {
      assert.equal(readPlist(infoPath).AppGroupIdentifier, APP_GROUP)
    }
  },

  'the extension links the MMKV version of the app': () => {
    const { buildSettings } =
      readTargets().extension.getDefaultConfiguration().props
    assert.ok(buildSettings.OTHER_LDFLAGS?.includes('$(inherited)'))
    assert.match(readFileSync('ios/Podfile', 'utf8'), /pods\.rb/)
    const appVersion = readPodVersion(
      'node_modules/react-native-mmkv/NitroMmkv.podspec',
      'MMKVCore',
    )
    assert.ok(appVersion)
    assert.equal(
      readPodVersion('targets/safari/pods.rb', 'MMKVAppExtension'),
      appVersion,
    )
  },

  'both targets require iOS 17.2': () => {
    for (const target of Object.values(readTargets())) {
      assert.equal(
        String(target.getDefaultBuildSetting('IPHONEOS_DEPLOYMENT_TARGET')),
        '17.2',
      )
    }
  },

  'only web content may use http': () => {
    const { NSAppTransportSecurity: security } = readPlist(APP_INFO_PATH)
    assert.equal(security.NSAllowsArbitraryLoadsInWebContent, true)
    assert.ok(!security.NSAllowsArbitraryLoads)
  },

  'the app handles the deep link of the extension': () => {
    const urlTypes: { CFBundleURLSchemes: string[] }[] =
      readPlist(APP_INFO_PATH).CFBundleURLTypes
    assert.ok(
      urlTypes.some((type) => type.CFBundleURLSchemes.includes(APP_SCHEME)),
    )
  },

  'an iOS release has no usage description and no background mode': () => {
    const keys = [APP_INFO_PATH, EXTENSION_INFO_PATH]
      .flatMap((infoPath) => Object.keys(readPlist(infoPath)))
      .filter((key) => /UsageDescription$|^UIBackgroundModes$/.test(key))
    // The development client adds this key, and a phase that strips it.
    assert.deepEqual(keys, ['NSLocalNetworkUsageDescription'])
    const phaseNames = readTargets().app.props.buildPhases.map((phase) =>
      phase.getDisplayName(),
    )
    assert.match(phaseNames.join(), /Strip Local Network Keys for Release/)
  },

  'no privacy manifest declares tracking or collected data': () => {
    const appManifestPath = `ios/${APP_NAME}/PrivacyInfo.xcprivacy`
    for (const filePath of [
      appManifestPath,
      ...listLibraryFiles(/\.xcprivacy$/),
    ]) {
      const manifest = readPlist(filePath)
      assert.deepEqual(manifest.NSPrivacyCollectedDataTypes ?? [], [], filePath)
      assert.ok(!manifest.NSPrivacyTracking, filePath)
    }
  },
}
