const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const DEVICE_ONLY_MODULES = [
  '@op-engineering/op-sqlite',
  '@react-native-community/datetimepicker',
  'react-native-quick-*',
  'expo-camera',
  'expo-clipboard',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-local-authentication',
  'expo-localization',
  'expo-notifications',
  'expo-screen-capture',
  'expo-secure-store',
  'expo-sharing',
  'expo-video',
];
const UI_FRAMEWORK_MODULES = ['react', 'react-*', 'expo', 'expo-*', '@expo/*'];

/** Restricts the code in `src/<layer>` to the listed sibling layers and forbids `bannedModules`. */
function restrictLayer(layer, allowedPaths, bannedModules) {
  const zone = {
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedPaths].map((allowedPath) => `./${allowedPath}`),
  };
  const developmentZone = { target: './src', from: ['./dev', './test', './bench', './scripts'] };
  const patterns = [
    { group: ['node:*', ...bannedModules], message: `Not available in src/${layer}; use a port.` },
    { regex: '^(lucide-react-native|date-fns)$', allowTypeImports: true, message: 'Import the subpath.' },
  ];
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [zone, developmentZone] }],
      'no-restricted-imports': ['error', { patterns }],
    },
  };
}

const HERMES_MESSAGE = 'Hermes or React Native does not implement this.';
const hermesBans = {
  'no-restricted-globals': [
    'error',
    ...['WebAssembly', 'Buffer', 'crypto'].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'throwIfAborted' },
      { property: 'isWellFormed' },
      { property: 'toWellFormed' },
      { property: 'isSubsetOf' },
      { object: 'Promise', property: 'withResolvers' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Uint8Array', property: 'fromBase64' },
      { object: 'Uint8Array', property: 'fromHex' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'Segmenter' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'DisplayNames' },
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
    { property: 'localeCompare', message: 'Slow on Hermes; sort on a precomputed key.' },
    { object: 'Math', property: 'random', message: 'Use CryptoPort.getRandomBytes.' },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: "NewExpression[callee.name='TextDecoder'][arguments.length>0][arguments.0.value!='utf-8']",
      message: 'TextDecoder supports only UTF-8 on Hermes.',
    },
    {
      selector:
        'CallExpression[callee.property.name=/^(map|filter|some|every|find|reduce|flatMap|forEach|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]',
      message: 'Hermes has no iterator helpers; spread the iterator first.',
    },
    {
      selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
      message: 'Preview behaviour belongs in dev/.',
    },
  ],
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results', 'screenshots']),
  expoConfig,
  {
    // These rules parse every imported package; tsc reports the same errors.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{src,dev,modules,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  { files: ['src/**'], ignores: TEST_FILES, rules: { ...hermesBans, 'no-console': 'error' } },
  restrictLayer('core', [], [...UI_FRAMEWORK_MODULES, ...DEVICE_ONLY_MODULES]),
  restrictLayer('adapters', ['core/ports'], []),
  restrictLayer('i18n', [], DEVICE_ONLY_MODULES),
  restrictLayer('ui', [], DEVICE_ONLY_MODULES),
  restrictLayer('features', ['ui', 'i18n', 'core'], DEVICE_ONLY_MODULES),
  restrictLayer('app', ['features'], DEVICE_ONLY_MODULES),
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    // jest.mock factories are hoisted above imports, so they must use require().
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // bench/ installs its own packages on its first run.
  {
    files: ['bench/**'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^(better-sqlite3|kdbxweb|esbuild)$'] }] },
  },
  // Playwright fixtures receive a callback named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
