import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/test/**'];
const HERMES_MESSAGE = 'Hermes lacks this API on at least one platform.';

export default defineConfig(
  globalIgnores(['**/.cache/', '**/build/', 'screenshots/', 'apps/mobile/{android,ios,vendor}/']),
  eslint.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '*.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExpressionStatement > CallExpression[callee.object.name="fc"][callee.property.name="assert"]',
          message: 'fc.assert returns a promise. Without await, the test passes whatever the property finds.',
        },
      ],
    },
  },
  { files: ['**/*.cjs', 'apps/mobile/*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['apps/mobile/{src,dev}/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    // Node and Chromium have these APIs, so no test would notice their use.
    files: ['apps/mobile/src/**', 'packages/domain/src/**'],
    rules: {
      'no-restricted-globals': ['error', 'Buffer', 'crypto', 'document', 'window', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts', 'formatRange'].map((property) => ({ property, message: HERMES_MESSAGE })),
        ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        ...[
          'toRelative',
          'toRelativeCalendar',
          'toHuman',
          'monthShort',
          'monthLong',
          'weekdayShort',
          'weekdayLong',
        ].map((property) => ({
          property,
          message: 'Luxon implements this with an Intl API that Hermes lacks.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: HERMES_MESSAGE },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Metro does not tree-shake. Import lucide-react-native/icons/<name>.',
        },
      ],
    },
  },
);
