const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['dist', 'dev/dist', '**/.expo', 'ios', 'android', 'test-results', 'coverage']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './constants', from: ['./lib', './components', './app'] },
            { target: './lib', from: ['./components', './app'] },
            { target: './components', from: ['./app', './lib/data/stores'] },
            { target: './lib/handicap', from: '.', except: ['./lib/handicap'] },
            {
              target: ['./index.ts', './app', './components', './constants', './lib'],
              from: ['./dev', './test', './e2e'],
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass a service from dev/index.ts.' }],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy'].map((property) => ({
          property,
          message: 'Hermes may not implement this method.',
        })),
        { property: 'localeCompare', message: 'Slow on Android. Reuse one Intl.Collator.' },
      ],
    },
  },
]);
