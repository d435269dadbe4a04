// Lets this file import other TypeScript modules.
import 'tsx/cjs'

import type { ExpoConfig } from 'expo/config'

import {
  APP_GROUP,
  APP_NAME,
  APP_SCHEME,
  BUNDLE_IDENTIFIER,
} from './constants/app'
import { PALETTES } from './constants/design-tokens'
import { version } from './package.json'

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'diandu',
  scheme: APP_SCHEME,
  version,
  platforms: ['ios', 'android'],
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
    infoPlist: {
      // react-native-mmkv keeps its files in this group's container.
      AppGroupIdentifier: APP_GROUP,
      // Many Chinese sites still use http. The API stays on https.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoadsInWebContent: true,
        NSAllowsLocalNetworking: true,
      },
    },
    config: { usesNonExemptEncryption: false },
    // `pod install` adds the libraries' reasons for the APIs that they call.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    allowBackup: false,
    // The template and libraries request these for features that we do not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: PALETTES.light.colors.accent,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-localization',
    '@bacons/apple-targets',
    './scripts/prebuild/with-extension-pods.ts',
    [
      'expo-splash-screen',
      {
        image: './assets/images/logo.png',
        imageWidth: 104,
        backgroundColor: PALETTES.light.colors.grouped,
        dark: { backgroundColor: PALETTES.dark.colors.grouped },
      },
    ],
    [
      'expo-build-properties',
      {
        // The CSS Highlight API needs iOS 17.2.
        ios: { deploymentTarget: '17.2' },
        android: { usesCleartextTraffic: true },
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
  ],
}

export default config
