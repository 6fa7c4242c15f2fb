const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Workers inherit the variable. Set TZ to run the suite in another time zone.
process.env.TZ ??= 'UTC';

// Rendering allocates short-lived objects fast, so workers get a larger young generation.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

const esmPackagePrefixes = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-',
  'expo',
  'internmap',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
  'tinybase',
  'uuid',
];

const sharedOptions = {
  // A global lookup in Jest's vm context calls into Node. These become local variables instead.
  sandboxInjectedGlobals: [
    'Array',
    'Error',
    'JSON',
    'Math',
    'Number',
    'Object',
    'String',
    'Uint8Array',
  ],
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [
    `/node_modules/(?!${esmPackagePrefixes.join('|')})`,
    // Babel loads these two itself, so transforming them would be re-entrant.
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createScriptTransform(platform) {
  const babelOptions = {
    configFile: require.resolve('./test/support/setup/babel-config'),
    // With `engine`, Babel applies only the few transforms that the phone's bundle needs.
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
  };
  return { '\\.m?[jt]sx?$': ['babel-jest', babelOptions] };
}

function createPhoneProject(platform, preset, screenTestPattern) {
  // Watch plugins are a global option, which a project must not set.
  const { watchPlugins: _watchPlugins, ...presetOptions } = preset;
  return {
    ...presetOptions,
    ...sharedOptions,
    displayName: platform,
    testMatch: [screenTestPattern, '<rootDir>/test/platform/phone/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['<rootDir>/test/browser/'],
    transform: { ...createScriptTransform(platform), ...preset.transform },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setup/all-projects.ts',
      '<rootDir>/test/support/setup/native-mocks.ts',
      '<rootDir>/test/support/setup/rendering.ts',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which halves the speed on two.
  maxWorkers: '100%',
  // A worker that grows to 2 GB needs more than Jest's 500 ms to exit, which it reports as a leak.
  workerIdleMemoryLimit: '800MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/browser/', '<rootDir>/test/platform/phone/'],
      transform: createScriptTransform('ios'),
      setupFilesAfterEnv: ['<rootDir>/test/support/setup/all-projects.ts'],
    },
    // Screens and components have no platform branches, so their detailed tests run on one preset.
    createPhoneProject('ios', iosPreset, '<rootDir>/test/{acceptance,ui}/*.test.tsx'),
    createPhoneProject('android', androidPreset, '<rootDir>/test/**/*.test.tsx'),
  ],
};
