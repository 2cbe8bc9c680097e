const { defineConfig } = require('eslint/config');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of `src/`, highest first. A layer imports only from the layers after it. */
const LAYERS = [
  'app',
  'features',
  'components',
  'state',
  'services',
  'widgets',
  'theme',
  'data',
  'content',
  'domain',
];

const upwardImportZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
}));

module.exports = defineConfig([
  { ignores: ['build/', 'ios/', 'android/', '**/.expo/', '**/dist/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: { 'no-nested-ternary': 'error', 'simple-import-sort/imports': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['*.ts', '{src,dev,modules,plugins,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...upwardImportZones,
            {
              target: './src/components',
              from: './src/state',
              message: 'A shared component reads no store.',
            },
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement Array.prototype.toSorted.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes does not implement Object.groupBy.' },
      ],
    },
  },
  {
    files: ['src/*/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name=/^Date(Time)?$/][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Read the time from the injected clock.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|@expo)($|[-/])' }] }] },
  },
]);
