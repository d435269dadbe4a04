const APP_GROUPS_KEY = 'com.apple.security.application-groups'

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'safari',
  // `name` stays unset: the Podfile finds the target by this directory's name.
  displayName: config.name,
  // The CSS Highlight API needs iOS 17.2.
  deploymentTarget: '17.2',
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
})
