const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Maps each layer to the directories that it must not import. */
const forbiddenImportsByLayer = {
  'src/domain': ['src/services', 'src/state', 'src/screens', 'src/ui', 'src/i18n'],
  'src/api': ['src/state', 'src/screens', 'src/ui'],
  'src/services': ['src/state', 'src/screens'],
  'src/state': ['src/screens', 'src/ui'],
  'src/ui': ['src/state', 'src/screens', 'src/api'],
  src: ['app', 'dev'],
  app: ['dev'],
  'index.ts': ['dev'],
};

module.exports = defineConfig([
  {
    ignores: [
      '**/dist',
      '**/.expo',
      '.cache',
      'server/.venv',
      'server/var',
      'e2e/results',
      'e2e/scratch',
      'src/api/schema.d.ts',
    ],
  },
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    // TypeScript already checks imported names, and these rules parse every dependency to repeat that check.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'app/**', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: Object.entries(forbiddenImportsByLayer).map(([target, from]) => ({ target, from })) },
      ],
    },
  },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  { files: ['server/**/*.js'], languageOptions: { globals: globals.browser } },
  { files: ['jest.setup.js'], languageOptions: { globals: globals.jest } },
]);
