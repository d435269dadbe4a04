const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' }

/** Plain TypeScript, tested in Node without the React Native environment. */
const coreProject = {
  displayName: 'core',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
  transform: {
    '\\.ts$': [
      'babel-jest',
      { configFile: false, presets: ['babel-preset-expo'] },
    ],
  },
  moduleNameMapper,
  modulePathIgnorePatterns: ['<rootDir>/server/'],
}

module.exports = { projects: [coreProject] }
