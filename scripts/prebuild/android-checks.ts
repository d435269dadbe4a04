import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'

import { AndroidConfig } from 'expo/config-plugins'

import { listLibraryFiles } from './native-libraries'

const { getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml'
const RELEASE_MANIFEST_PATTERN =
  /\/src\/(main|release)\/AndroidManifest\w*\.xml$/

const EXPECTED_PERMISSIONS = [
  // The offline state.
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  // expo-audio routes speech to the speaker.
  'android.permission.MODIFY_AUDIO_SETTINGS',
]

async function readPermissions(
  manifestPath: string,
): Promise<{ name: string; isRemoved: boolean }[]> {
  const { manifest } = await readAndroidManifestAsync(manifestPath)
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'],
    isRemoved: attributes['tools:node'] === 'remove',
  }))
}

async function readApplicationAttribute(
  name: string,
): Promise<string | undefined> {
  const manifest = await readAndroidManifestAsync(APP_MANIFEST_PATH)
  return getMainApplicationOrThrow(manifest).$[name]
}

/** Each check reads the prebuilt project in the working directory. */
export const ANDROID_CHECKS: Record<string, () => Promise<void>> = {
  'Android backup is off': async () => {
    assert.equal(await readApplicationAttribute('android:allowBackup'), 'false')
  },

  'Android can open http pages': async () => {
    assert.equal(
      await readApplicationAttribute('android:usesCleartextTraffic'),
      'true',
    )
  },

  // Applies the rule of Gradle's manifest merger, which needs the Android SDK.
  'the merged Android manifest requests only the permissions in use':
    async () => {
      const libraryPaths = listLibraryFiles(RELEASE_MANIFEST_PATTERN).filter(
        (manifestPath) =>
          readFileSync(manifestPath, 'utf8').includes('<uses-permission'),
      )
      const appPermissions = await readPermissions(APP_MANIFEST_PATH)
      const libraryPermissions = await Promise.all(
        libraryPaths.map(readPermissions),
      )
      const names = new Set(
        [...appPermissions, ...libraryPermissions.flat()].map(
          ({ name }) => name,
        ),
      )
      for (const { name, isRemoved } of appPermissions) {
        if (isRemoved) names.delete(name)
      }
      assert.deepEqual([...names].sort(), EXPECTED_PERMISSIONS)
    },
}
