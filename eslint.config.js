const fs = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each directory of src/ may import only those after it.
const LAYERS = [
  'navigation',
  'features',
  'components',
  'store',
  'services',
  'theme',
  'i18n',
  'domain',
];
const FEATURES = fs.readdirSync(`${__dirname}/src/features`);
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const importZones = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './scripts'] },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  })),
  ...FEATURES.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
    message: 'A feature imports no other feature. Compose them in src/navigation.',
  })),
  {
    target: './src/store/*.ts',
    from: './src/store',
    message: 'A store imports no other store. Connect them in src/store/composition.',
  },
];

module.exports = defineConfig([
  { ignores: ['build', 'android', 'ios', '**/.expo', '**/dist'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'window',
        'document',
        'navigator',
        'Intl',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\(/i]',
          message: 'Colour literals belong in src/theme.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo*', '@expo*', '@react*', '**/assets/**'] },
      ],
    },
  },
]);
