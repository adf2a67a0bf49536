const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** Directories of src/, highest layer first. A directory imports only from lower layers. */
const LAYERS = [
  ['shell'],
  ['check', 'analyzer', 'recording', 'training', 'tools', 'settings'],
  ['billing', 'audio-ui'],
  ['audio', 'storage', 'components'],
  ['theme', 'dsp'],
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((directory) => ({
    target: `./src/${directory}`,
    from: LAYERS.slice(0, layerIndex + 1)
      .flat()
      .filter((otherDirectory) => otherDirectory !== directory)
      .map((otherDirectory) => `./src/${otherDirectory}`),
    message: `src/${directory} may import only from lower layers.`,
  })),
);

const entryZones = [
  {
    target: ['./src', './app', './modules', './index.tsx'],
    from: ['./dev', './e2e'],
    message: 'Production code must not import dev/ or e2e/.',
  },
  { target: './src', from: './app', message: 'src/ must not import routes.' },
  {
    target: ['./src', './app'],
    from: './src/services/createDeviceServices.ts',
    message: 'Only an entry point creates services.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'dev/public']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...entryZones] }],
    },
  },
  {
    // The store's billing library is the app's only network use.
    files: ['src/**', 'app/**', 'modules/**'],
    rules: { 'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'] },
  },
  {
    files: ['src/dsp/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  prettierConfig,
]);
