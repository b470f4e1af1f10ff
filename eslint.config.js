import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { declaredNames } from './scripts/declared-names.js';
import { importBoundaries } from './scripts/import-boundaries.js';

const readonly = (names) => Object.fromEntries(names.map((name) => [name, 'readonly']));

// What both Hermes under React Native and Node provide, beyond the language itself.
const portableGlobals = readonly([
  'AbortController',
  'FormData',
  'TextEncoder',
  'clearInterval',
  'clearTimeout',
  'queueMicrotask',
  'setInterval',
  'setTimeout',
]);

const reactNativeGlobals = {
  ...portableGlobals,
  ...readonly([
    '__DEV__',
    'Blob',
    'FileReader',
    'URL',
    'URLSearchParams',
    'XMLHttpRequest',
    'atob',
    'btoa',
    'cancelAnimationFrame',
    'console',
    'fetch',
    'performance',
    'process',
    'requestAnimationFrame',
    'require',
  ]),
};

const missingFromHermes = [
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { property: 'toSorted' },
].map((entry) => ({ ...entry, message: 'Hermes lacks it.' }));

const PORTABLE = ['core/src/**', 'device/src/**'];
const APP = ['app/index.js', 'app/src/**'];
const APP_TESTS = [
  'app/**/*.test.{js,jsx}',
  'app/**/{__tests__,__mocks__,test,tests,jest}/**',
  'app/jest*',
];

export default [
  { ignores: ['**/dist/', '**/.expo/', 'app/android/', 'app/ios/'] },
  js.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    plugins: { project: { rules: { 'import-boundaries': importBoundaries } } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-expressions': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': ['error', { destructuring: 'all' }],
    },
  },
  { ignores: [...PORTABLE, ...APP], languageOptions: { globals: globals.node } },
  {
    files: [...PORTABLE, ...APP, 'server/src/**'].map((glob) => [glob, '**/*.{js,jsx}']),
    ignores: APP_TESTS,
    rules: { 'project/import-boundaries': 'error' },
  },
  {
    files: PORTABLE,
    languageOptions: { globals: portableGlobals },
    rules: { 'no-restricted-properties': ['error', ...missingFromHermes] },
  },
  {
    files: ['app/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off', // React 19 ignores them
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: APP,
    languageOptions: { globals: reactNativeGlobals },
    rules: {
      'no-restricted-properties': ['error', ...missingFromHermes],
      'no-restricted-syntax': ['error', ...declaredNames],
    },
  },
  { files: APP_TESTS, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    // Outside the app, these hand functions to the page under test.
    files: [
      'app/**/*.web.{js,jsx}',
      'app/test/**',
      'tests/browser/**',
      'tests/support/**',
      'bench/**',
      'app/public/recover.js',
    ],
    languageOptions: { globals: globals.browser },
  },
  { files: ['app/**/service-worker.js'], languageOptions: { globals: globals.serviceworker } },
];
