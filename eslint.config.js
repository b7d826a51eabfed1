const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

// Each directory may import only from those before it.
const LAYERS = [
  'domain',
  'content',
  'database',
  'theme',
  'locales',
  'services',
  'store',
  'hooks',
  'components',
  'screens',
];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(index + 1).map(higherLayer => `src/${higherLayer}`),
}));

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
// The members of expo-file-system and expo-notifications that reach a server.
const NETWORK_MEMBERS = [
  'DownloadTask',
  'UploadTask',
  'createDownloadTask',
  'createUploadTask',
  'downloadFileAsync',
  'upload',
  'getDevicePushTokenAsync',
  'getExpoPushTokenAsync',
  'subscribeToTopicAsync',
];
const NETWORK_MESSAGE = 'Footing makes no network calls.';

const BROWSER_GLOBALS = [
  'document',
  'window',
  'navigator',
  'location',
  'localStorage',
];

const RESTRICTED_IMPORTS = [
  ...['expo/fetch', 'expo-file-system/legacy'].map(name => ({
    name,
    message: NETWORK_MESSAGE,
  })),
  { name: '@expo/vector-icons', message: 'Import Ionicons by subpath.' },
  { name: 'date-fns', message: 'Import each function by subpath.' },
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Iterator' },
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map(
    property => ({ object: 'Intl', property })
  ),
].map(restriction => ({ ...restriction, message: 'Hermes does not have it.' }));

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', '**/.expo', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    // tsc checks these, and they parse every imported library.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(png|wasm)$'] },
      ],
    },
  },
  {
    // These hooks return a TanStack form, whose type has twelve inferred parameters.
    files: ['src/screens/**/use*{Editor,Form}.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['src', 'index.ts'],
              from: ['dev', 'test', 'e2e', 'benchmark'],
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
        ...BROWSER_GLOBALS,
        '__DEV__',
      ],
      'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES,
        ...[...NETWORK_GLOBALS, ...NETWORK_MEMBERS].map(property => ({
          property,
          message: NETWORK_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        ...NETWORK_MEMBERS.map(name => ({
          selector: `ImportSpecifier[imported.name="${name}"]`,
          message: NETWORK_MESSAGE,
        })),
        {
          selector: 'ImportExpression',
          message:
            'Use a static import, which no-restricted-imports can check.',
        },
        {
          selector: 'Literal[regex.flags=/v/]',
          message: 'Hermes does not have the v flag.',
        },
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
          message: 'Hermes does not have iterator helpers.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: RESTRICTED_IMPORTS,
          patterns: ['react*', 'expo', 'expo-*', '@*'],
        },
      ],
    },
  },
]);
