import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const sourceFiles = ['{app,core,server}/src/**/*.{ts,tsx}', 'dev/{server,preview}/**/*.{ts,tsx}'];
const testFiles = ['**/*.test.{ts,tsx}'];

/** Forbids the files of `workspace` to import from `forbiddenWorkspaces`. */
function restrictImports(workspace, forbiddenWorkspaces, paths = []) {
  const group = forbiddenWorkspaces.flatMap((name) => [`@domkrat/${name}`, `**/../${name}/**`]);
  const message = 'Imports point one way: tests, dev, app or server, core.';

  return {
    files: [`${workspace}/**/*.{js,ts,tsx}`],
    rules: { 'no-restricted-imports': ['error', { paths, patterns: [{ group, message }] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.data/', '**/test-results/', 'app/{android,ios}/']),
  {
    extends: [js.configs.recommended, tseslint.configs.recommended],
    plugins: { 'import-x': importX },
    languageOptions: { globals: globals.node },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // Playwright requires a fixture without dependencies to destructure an empty object.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['app/*.js', 'tests/phone/support/*.cjs'],
    languageOptions: { globals: globals.jest },
    // React Native's tools load their configuration as CommonJS.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: sourceFiles,
    ignores: testFiles,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}', 'dev/preview/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['{app,core}/src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property, message: 'Hermes does not implement it.' }),
        ),
      ],
    },
  },
  restrictImports('core', ['app', 'server', 'dev', 'tests']),
  restrictImports('server', ['app', 'dev', 'tests']),
  restrictImports(
    'app',
    ['server', 'dev', 'tests'],
    [{ name: 'phosphor-react-native', message: 'Import phosphor-react-native/src/icons/<Name>.' }],
  ),
  restrictImports('dev', ['tests']),
);
