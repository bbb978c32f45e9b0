const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** The directories of src/ that each directory of src/ may import, besides itself. */
const ALLOWED_IMPORTS = {
  screens: ['components', 'hooks', 'stores', 'services', 'logic', 'data', 'i18n', 'theme'],
  components: ['hooks', 'stores', 'services', 'logic', 'data', 'i18n', 'theme'],
  hooks: ['stores', 'services', 'logic', 'data', 'i18n', 'theme'],
  stores: ['storage', 'services', 'logic', 'data', 'i18n'],
  storage: ['services', 'logic'],
  device: ['services', 'logic', 'theme'],
  services: ['logic'],
  logic: [],
  data: ['logic'],
  i18n: ['logic'],
  theme: ['logic'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
  message: 'See the import direction in docs/architecture.md.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  expoConfig,
  { ignores: ['dist/', 'ios/', 'android/', '**/.expo/', '**/expo-env.d.ts'] },
  {
    settings: { 'import/resolver': { typescript: true } },
    // The type check covers these rules, which parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './app', from: './src', except: ['./screens'] },
            { target: ['./app', './src', './index.ts'], from: ['./dev', './tests'] },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Alert'], message: 'Use stores.dialogs.' },
        { name: 'date-fns', message: 'Import date-fns/<function>; Metro bundles whole modules.' },
      ],
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        { object: 'router', property: 'push', message: 'A double tap pushes twice; use navigate.' },
        { property: 'toSorted', message: HERMES_MESSAGE },
        ...['RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
