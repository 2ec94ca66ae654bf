import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

// Tests and tool configuration are linted without type information, because they are not type-checked.
const UNTYPED_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', '**/*.config.{ts,mts}', '**/*.{js,cjs,mjs}'];

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/evaluation/**', '@expense-tracker/*/test'],
  message: 'Production source must not import development or test code.',
};
const OTHER_APP_IMPORTS = {
  group: ['@expense-tracker/*', '!@expense-tracker/domain', '**/apps/**'],
  message: 'Apps share code only through @expense-tracker/domain.',
};
const FEATURE_IMPORTS = { group: ['**/features/**'], message: 'Shared layers must not import a feature.' };
const ICON_ROOT_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the package root bundles every icon.',
};

const INTL_MEMBERS_MISSING_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const METHODS_MISSING_IN_HERMES = ['formatToParts', 'toHuman', 'toSorted'];

function restrictImports(files, patterns) {
  return { files, ignores: UNTYPED_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.data/', '**/expo-env.d.ts', 'apps/mobile/{android,ios}/']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: UNTYPED_FILES,
    extends: [typescript.configs.strictTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNullish: false, allowAny: false }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['apps/mobile/**/*.{js,cjs}'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', process: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/src/**', 'packages/domain/src/**'],
    ignores: UNTYPED_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...INTL_MEMBERS_MISSING_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
        ...METHODS_MISSING_IN_HERMES.map((property) => ({ property, message: 'Hermes lacks it.' })),
      ],
    },
  },
  restrictImports(['{apps,packages}/*/src/**'], [DEVELOPMENT_IMPORTS, OTHER_APP_IMPORTS, ICON_ROOT_IMPORT]),
  restrictImports(
    ['apps/mobile/src/{api,device,sync,ui}/**'],
    [DEVELOPMENT_IMPORTS, OTHER_APP_IMPORTS, ICON_ROOT_IMPORT, FEATURE_IMPORTS],
  ),
);
