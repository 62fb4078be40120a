const reactNativeConfig = require('@react-native/eslint-config/flat');
const { configs: typescriptConfigs } = require('typescript-eslint');

module.exports = [
  {
    ignores: ['android/', 'ios/', 'server/', 'App/Models/Generated/', '**/build/', 'test-results/'],
  },
  // The project has no Flow code, and the Flow plugin does not support ESLint 9.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptConfigs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  { rules: { curly: 'error' } },
  {
    files: ['App/**', 'dev/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['App/**', 'index.js'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**'] }],
    },
  },
  {
    files: ['test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Playwright's fixture callback `use` is not a React hook.
    files: ['test/e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
];
