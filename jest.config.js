const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Packages that are published as ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  '@noble',
  '@scure',
  'uuid',
  'uqr',
  'yaml',
  'pbf',
  'htmlparser2',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
  'entities',
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`];
/** Selects the Babel profile that Metro uses for the phone. */
const HERMES_CALLER = { name: 'metro', bundler: 'jest', platform: 'ios', engine: 'hermes' };
const roots = ['<rootDir>/src', '<rootDir>/test'];

function createPhoneProject(displayName, { watchPlugins, ...preset }) {
  const [transformer, options] = preset.transform['\\.[jt]sx?$'];
  const babelTransform = [transformer, { ...options, caller: { ...options.caller, engine: 'hermes' } }];
  return {
    ...preset,
    displayName,
    roots,
    testMatch: ['**/*.test.tsx', '**/src/adapters/**/*.test.ts'],
    transform: { ...preset.transform, '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/test/setUpPhonePreset.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      roots,
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/src/adapters/'],
      transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller: HERMES_CALLER }] },
      transformIgnorePatterns,
      setupFilesAfterEnv: ['<rootDir>/test/setUpPropertyTests.ts'],
    },
    createPhoneProject('ios', iosPreset),
    createPhoneProject('android', androidPreset),
  ],
};
