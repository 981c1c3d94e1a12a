const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const UI_LAYERS = ['screens', 'components', 'hooks', 'stores', 'contexts', 'i18n', 'theme'];

/** Maps each directory of src/ to the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  domain: [...UI_LAYERS, 'services', 'db', 'adapters'],
  adapters: ['screens', 'components', 'hooks', 'stores', 'contexts', 'services', 'db'],
  db: [...UI_LAYERS, 'services'],
  services: UI_LAYERS,
  stores: ['screens', 'components', 'hooks', 'contexts'],
  hooks: ['screens', 'components'],
  components: ['screens', 'db'],
  screens: ['db'],
};

const layerZones = Object.entries(FORBIDDEN_IMPORTS).map(([layer, forbiddenLayers]) => ({
  target: `./src/${layer}`,
  from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
}));
const releaseZone = {
  target: ['./src', './app', './modules', './index.tsx'],
  from: ['./dev', './test', './e2e', './scripts'],
};

module.exports = defineConfig([
  { ignores: ['**/.expo/', 'android/', 'ios/', 'dist/', 'test-results/', 'playwright-report/'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
    },
  },
  {
    files: ['src/{domain,db,services}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)([-/]|$)' }] }],
    },
  },
]);
