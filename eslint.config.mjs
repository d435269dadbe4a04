import { defineConfig, globalIgnores } from 'eslint/config'
import expoConfig from 'eslint-config-expo/flat.js'
import prettierConfig from 'eslint-config-prettier'
import simpleImportSort from 'eslint-plugin-simple-import-sort'
import unusedImports from 'eslint-plugin-unused-imports'

const SHARED_LAYERS = ['assets', 'constants', 'i18n', 'utils']

/** The top-level directories that each directory may import from. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', ...SHARED_LAYERS],
  components: ['core', ...SHARED_LAYERS],
  hooks: ['services', 'controllers', 'core', ...SHARED_LAYERS],
  controllers: ['core', ...SHARED_LAYERS],
  services: ['core', 'modules', ...SHARED_LAYERS],
  modules: [],
  core: [],
  'content-script': ['core', ...SHARED_LAYERS],
  extension: ['core', 'content-script', ...SHARED_LAYERS],
  scripts: ['core', 'data', 'extension', ...SHARED_LAYERS],
  constants: ['core', 'data', ...SHARED_LAYERS],
  i18n: ['core', ...SHARED_LAYERS],
  utils: ['core', ...SHARED_LAYERS],
}

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  target: layer,
  from: '.',
  except: [...new Set([layer, 'node_modules', 'package.json', ...allowed])],
  message: `See ALLOWED_IMPORTS in eslint.config.mjs for ${layer}/.`,
}))

export default defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    'android',
    'assets/generated',
    'core/api/schema.generated.ts',
    'ios',
    'server',
    'targets/safari/assets',
  ]),
  expoConfig,
  prettierConfig,
  {
    plugins: {
      'simple-import-sort': simpleImportSort,
      'unused-imports': unusedImports,
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': 'error',
      'unused-imports/no-unused-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|zod$|openapi-fetch$)',
              message: 'core/ may import only itself, zod and openapi-fetch.',
            },
          ],
        },
      ],
    },
  },
  {
    // Playwright reads a fixture's dependencies from its first parameter.
    files: ['e2e/**'],
    rules: {
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
])
