// Lets this file import other TypeScript modules.
import 'tsx/cjs'

import type { ExpoConfig } from 'expo/config'

import releaseConfig from '../app.config'

const { name, slug, scheme, version, userInterfaceStyle } = releaseConfig

/** Only JavaScript is served from here; native builds use the root project. */
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: releaseConfig.ios?.bundleIdentifier },
  android: { package: releaseConfig.android?.package },
}

export default config
