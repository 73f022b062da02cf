const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const layers = require('./tools/eslint/layers');
const {
  RAW_STYLE_VALUES,
  STRAY_SPACE,
  UNSUPPORTED_INTL,
} = require('./tools/eslint/restrictedSyntax');

const TEST_AND_STORY_FILES = ['**/*.test.*', '**/*.stories.*'];

const DRIZZLE_IMPORTS = {
  group: ['drizzle-orm', '@/storage/schema', '@/storage/repositories'],
  allowTypeImports: true,
  message: 'Use the `db` of a read or write. A static import loads Drizzle at start-up.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'build', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@/',
      'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } },
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks these, and the rules parse every imported package to do it again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{app,src,platform,modules,dev}/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_AND_STORY_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', layers],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-syntax': ['error', ...RAW_STYLE_VALUES, ...UNSUPPORTED_INTL, STRAY_SPACE],
    },
  },
  {
    files: ['{app,src,platform}/**/*.{ts,tsx}'],
    ignores: ['src/storage/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DRIZZLE_IMPORTS] }],
    },
  },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': ['error', ...UNSUPPORTED_INTL] } },
  { files: ['**/*.web.*'], rules: { 'no-restricted-syntax': ['error', ...RAW_STYLE_VALUES] } },
]);
