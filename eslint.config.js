import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const SOURCE = ['{apps,packages,dev,scripts}/**/*.{ts,tsx}'];
const APP = 'apps/mobile';

/** Imports run one way: routes, views, hooks and stores, core. */
const ZONES = [
  { target: ['apps', 'packages'], from: ['dev', 'test', 'bench', 'scripts'] },
  { target: 'dev', from: ['test', 'bench'] },
  { target: 'packages', from: 'apps' },
  { target: `${APP}/src`, from: `${APP}/app` },
  { target: `${APP}/app`, from: `${APP}/src`, except: ['components'] },
  { target: `${APP}/src/!(components|*.tsx)/**`, from: `${APP}/src/components` },
  { target: [`${APP}/src/!(device)/**`, `${APP}/src/*.{ts,tsx}`], from: `${APP}/src/device` },
];

export default defineConfig(
  globalIgnores(['**/{dist,.expo}', `${APP}/{android,ios}`, '**/expo-env.d.ts']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      ...importX.flatConfigs.typescript.settings,
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: ZONES }],
      curly: ['error', 'multi-line'],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: SOURCE,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['packages/core', APP, 'dev', '.'].map((folder) => `${folder}/tsconfig.json`),
      },
    },
    rules: {
      'max-lines': ['error', 250],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      // `async` is how an adapter turns a synchronous throw into a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  { files: ['{apps,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['packages/**/*.ts', `${APP}/{app,src}/**/*.{ts,tsx}`],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'Tuckbox is offline.',
        })),
        ...[
          'Buffer',
          'WebAssembly',
          'crypto',
          'document',
          'localStorage',
          'location',
          'navigator',
          'window',
        ].map((name) => ({ name, message: 'A phone does not have it.' })),
        { name: '__DEV__', message: 'Stand-ins come in through the dev entry.' },
      ],
    },
  },
  {
    files: ['packages/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|@expo|node:)' }] }],
    },
  },
  {
    files: [`${APP}/src/**/*.{ts,tsx}`],
    ignores: [`${APP}/src/theme/tokens.ts`],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Text', 'Modal', 'Alert'], message: 'Use the kit.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/#[0-9a-f]{3,8}\\b|rgba?\\(/i]',
          message: 'Colours come from the tokens.',
        },
        { selector: 'JSXText[value=/\\w/]', message: 'Text comes from the catalogue.' },
      ],
    },
  },
);
