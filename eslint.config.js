const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only the layers listed after it.
const LAYERS = [
  'app',
  'components',
  'hooks',
  'contexts',
  'services',
  'database',
  'domain',
  'utils',
  'constants',
];
const TEST_FILES = ['**/__tests__/**', '**/*.test.{ts,tsx}', '**/*.spec.ts'];

const layerZones = LAYERS.map((layer, layerIndex) => ({
  target: `./${layer}`,
  from: [...LAYERS.slice(0, layerIndex), 'dev', 'test'].map((directory) => `./${directory}`),
}));

const deviceServiceZone = {
  target: [
    './app',
    './components',
    './hooks',
    './contexts',
    './dev',
    './services/*.ts',
    './services/!(device)/**',
  ],
  from: './services/device',
  message: 'Only index.tsx imports services/device; read the interface from useServices().',
};

const restrictedPaths = [
  { name: 'date-fns', message: 'Metro does not tree-shake; import from date-fns/<function>.' },
  { name: 'date-fns/locale', message: 'Metro does not tree-shake; import from date-fns/locale/<code>.' },
  {
    name: 'react-native',
    importNames: ['Alert', 'Modal'],
    message: 'Native dialogs cover the lock screen; use Sheet or ConfirmSheet.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  { ignores: ['**/dist/**', '**/.expo/**', '.cache/**', 'ios/**', 'android/**'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // tsc reports the same errors without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      curly: ['error', 'multi-line'],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.tsx', `{${LAYERS.join(',')},i18n}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            deviceServiceZone,
            { target: ['./index.tsx', './i18n'], from: ['./dev', './test'] },
          ],
        },
      ],
      'no-restricted-imports': ['error', { paths: restrictedPaths }],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'WebAssembly', 'Iterator', 'Buffer'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|reduce|flatMap|forEach|find|some|every|take|drop|toArray)$/]' +
            '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
          message: 'Hermes does not implement iterator helpers; spread the iterator into an array.',
        },
      ],
    },
  },
  {
    files: ['{database,domain,utils}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: restrictedPaths,
          patterns: [{ regex: '^@?(react|expo)', message: 'This layer must run without React and Expo.' }],
        },
      ],
    },
  },
]);
