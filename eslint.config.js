const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** A layer imports only from the layers after it. */
const LAYERS = [
  'root',
  'features',
  'components',
  'store',
  'ui',
  'navigation',
  'services',
  'i18n',
  'database',
  'protocol',
  'formats',
  'platform',
  'domain',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `src/${upperLayer}`),
  message: 'A layer imports only from the layers below it.',
}));

const featureZones = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
  message: 'Features meet through navigation. Move shared code to a lower layer.',
}));

const DEVICE_MODULES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  'expo-contacts',
  'expo-crypto',
  'expo-device',
  'expo-document-picker',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-linking',
  'expo-localization',
  'expo-mail-composer',
  'expo-network',
  'expo-notifications',
  'expo-print',
  'expo-sharing',
  'expo-sms',
  'expo-sqlite',
  'react-native-ble-plx',
  'react-native-multi-ble-peripheral',
  'react-native-tcp-socket',
  'react-native-webview',
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['build', 'dev/dist', 'coverage', 'ios', 'android', '**/.expo']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      // The type check covers these rules, which parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{src,dev,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, { target: 'src', from: ['dev', 'test', 'e2e', 'bench'] }] },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'Buffer', message: HERMES_MESSAGE },
        { name: 'crypto', message: HERMES_MESSAGE },
        { name: 'TextDecoder', message: 'The global decodes only UTF-8 on a phone. Use @exodus/bytes.' },
        { name: '__DEV__', message: 'The entry point chooses implementations.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: HERMES_MESSAGE })),
        ...['Segmenter', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
          message: 'Hermes does not implement iterator helpers. Spread the iterator into an array first.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/platform/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: DEVICE_MODULES, message: 'Only src/platform/native imports device modules.' }] },
      ],
    },
  },
]);
