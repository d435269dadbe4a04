const ESBUILD_TRANSFORMER = '<rootDir>/__tests__/support/esbuild-transformer.js'

/** Prefixes of the packages that publish plain TypeScript or ES modules. */
const ESBUILD_PACKAGES = [
  '@formatjs',
  '@gluestack',
  '@legendapp',
  '@react-native-aria',
  '@shopify/flash-list',
  'react-native-reanimated',
  'react-native-svg',
  'standard-navigation',
].join('|')

/** Prefixes of the packages that need React Native's Babel preset. */
const BABEL_PACKAGES = '@?expo|@?react-native'

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${ESBUILD_PACKAGES}|${BABEL_PACKAGES})`,
  ],
}

/** `*.test.ts` files test plain TypeScript, in Node. */
const coreProject = {
  ...sharedOptions,
  displayName: 'core',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
  transform: { '\\.[jt]s$': ESBUILD_TRANSFORMER },
}

/** `*.test.tsx` files test screens, once for each platform. */
function createScreenProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    clearMocks: true,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/native-mocks.tsx'],
    transform: {
      [`/node_modules/(${ESBUILD_PACKAGES}).*\\.[jt]sx?$`]: ESBUILD_TRANSFORMER,
    },
  }
}

module.exports = {
  // A screen test's first render also compiles the whole app.
  testTimeout: 240_000,
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  projects: [coreProject, ...['ios', 'android'].map(createScreenProject)],
}
