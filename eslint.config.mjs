// The rules that need types, the module graph or React Compiler are in .oxlintrc.json.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { appLayers } from './app/layers.mjs';
import { serverLayers } from './server/layers.mjs';
import { tableOwners } from './server/tableOwners.mjs';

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

/**
 * Lets a module of `workspace` import only modules with a lower number in `layerByModule`. Outside
 * src/modules, only `compositionPaths` (entries of src) may import a module or each other.
 */
function enforceLayers(workspace, layerByModule, compositionPaths) {
  const basePath = path.join(import.meta.dirname, workspace, 'src');
  const moduleNames = Object.keys(layerByModule);
  const sharedPaths = readdirSync(basePath).filter(
    (name) => name !== 'modules' && !compositionPaths.includes(name),
  );

  const zones = [
    ...moduleNames.map((name) => ({
      target: `modules/${name}`,
      from: 'modules',
      except: [name, ...moduleNames.filter((other) => layerByModule[other] < layerByModule[name])],
      message: `A module imports only lower layers of ${workspace}/layers.mjs.`,
    })),
    { target: sharedPaths, from: 'modules', message: 'Shared code imports no module.' },
    {
      target: ['modules', ...sharedPaths],
      from: compositionPaths,
      message: 'The composition root is above all layers.',
    },
  ];

  return [
    {
      files: [`${workspace}/src/**/*.{ts,tsx}`],
      rules: { 'import-x/no-restricted-paths': ['error', { basePath, zones }] },
    },
    {
      files: [`${workspace}/src/modules/*/**/*.{ts,tsx}`],
      ignores: moduleNames.map((name) => `${workspace}/src/modules/${name}/**`),
      rules: {
        'no-restricted-syntax': [
          'error',
          { selector: 'Program', message: `Add this module to ${workspace}/layers.mjs.` },
        ],
      },
    },
  ];
}

/** Lets the server module `moduleName` write only the tables that it owns. */
function restrictTableWrites(moduleName) {
  const ownedTables = Object.keys(tableOwners).filter((table) => tableOwners[table] === moduleName);
  const ownedTablePattern = `/^(${ownedTables.join('|')})$/`;
  const message = `server/tableOwners.mjs does not assign this table to ${moduleName}.`;

  const drizzleCall =
    'CallExpression[callee.property.name=/^(insert|update|delete)$/]' +
    ':matches([callee.object.name=database], [callee.object.property.name=database])';
  const batchCall = 'CallExpression[callee.name=/^(insert|update|patch|delete)Rows$/]';

  return {
    files: [`server/src/modules/${moduleName}/**/*.ts`],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `${drizzleCall}[arguments.0.name!=${ownedTablePattern}]`, message },
        { selector: `${batchCall}[arguments.1.name!=${ownedTablePattern}]`, message },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.data/', '**/test-results/', 'app/{android,ios}/']),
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
    files: ['app/*.js', 'app/scripts/*.js', 'tests/phone/support/*.cjs'],
    languageOptions: { globals: globals.jest },
    // React Native's tools load their configuration as CommonJS.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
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
  {
    files: ['app/src/modules/*/{screens,components}/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: [
                '**/services/*',
                '**/api/use*',
                '**/sync/useEnqueueOperation',
                '@domkrat/core/*/endpoints',
                '@tanstack/react-query',
              ],
              allowTypeImports: true,
              message: "Screens and components call a module's hooks, and hooks call services.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name="method"][value.value=/^(get|post|put|patch|delete)$/]',
          message: 'Build the request from its endpoint with buildRequest.',
        },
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
  enforceLayers('server', serverLayers, [
    'cli',
    'createServer.ts',
    'main.ts',
    'moduleRegistry.ts',
    'productionDependencies.ts',
  ]),
  Object.keys(serverLayers).map(restrictTableWrites),
  enforceLayers('app', appLayers, ['App.tsx', 'root']),
);
