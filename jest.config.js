const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/'],
}

/** `*.test.ts` files test plain TypeScript, in Node. */
const coreProject = {
  ...sharedOptions,
  displayName: 'core',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      { configFile: false, presets: ['babel-preset-expo'] },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!@formatjs)'],
}

/** Packages that publish untranspiled or ES module code. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@expo',
  '@formatjs',
  '@gluestack',
  '@legendapp',
  '@react-native',
  '@shopify/flash-list',
  'expo',
  'standard-navigation',
]

/** `*.test.tsx` files test screens, once for each platform. */
function createScreenProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    clearMocks: true,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/native-mocks.tsx'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ],
  }
}

module.exports = {
  // A screen test's first render also compiles the whole app.
  testTimeout: 240_000,
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  projects: [coreProject, ...['ios', 'android'].map(createScreenProject)],
}
