const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const { readdirSync } = require('node:fs');
const typescriptEslint = require('typescript-eslint');

// Lowest first. A layer imports only from itself and from the layers before it.
const LAYERS = [
  ['domain'],
  ['adapters', 'theme'],
  ['database', 'api'],
  ['services'],
  ['store'],
  ['components'],
  ['screens'],
  ['startup'],
].map((names) => names.map((name) => `./src/${name}`));

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(index + 1).flat(),
  message:
    'Imports run downward: screens, components, store, services, database, adapters, domain.',
}));

const featureNames = readdirSync(`${__dirname}/src/screens`);
const featureZones = featureNames.map((featureName) => ({
  target: featureNames
    .filter((name) => name !== featureName)
    .map((name) => `./src/screens/${name}`),
  from: `./src/screens/${featureName}`,
  except: ['./index.ts'],
  message: 'Import another feature through its index.ts.',
}));

const boundaryZones = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './server', './bench', './e2e'] },
  {
    target: LAYERS.flat().filter((directory) => directory !== './src/adapters'),
    from: './src/adapters/expo',
    message: 'Only entry points choose adapter implementations.',
  },
];

const restrictedImports = [
  { name: 'date-fns', message: 'Import each function from its own path, such as date-fns/format.' },
  { name: 'react-native', importNames: ['Alert', 'Modal'], message: 'They draw above the lock.' },
];

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', '.cache', 'android', 'ios', '**/*.generated.ts'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      // The type checker covers these, much faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...boundaryZones] },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: restrictedImports }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'Buffer'],
      'no-restricted-syntax': [
        'error',
        { selector: 'TSEnumDeclaration', message: 'Use a union of string literals.' },
        {
          selector: "BinaryExpression > Literal[value='web']",
          message: 'Browser code belongs in dev/.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: restrictedImports, patterns: ['react', 'react-*', 'expo', 'expo-*', '@react-*'] },
      ],
    },
  },
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
