const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/.emulators', '<rootDir>/dist'],
};

/** Packages that ship only ES modules, which Jest needs transformed. */
const SERVER_ES_MODULES = ['jose', 'kdbush', 'geojson-vt', 'commander'];
const PLAIN_ES_MODULES = [...SERVER_ES_MODULES, '@?firebase'];
const PHONE_ES_MODULES = [
  '@?(jest-)?react-native[^/]*',
  '@?expo[^/]*',
  '@react-navigation',
  '@shopify',
  'standard-navigation',
];

const SCRIPTS = '\\.[jt]sx?$';

const SWC_WITH_JSX = [
  '@swc/jest',
  {
    jsc: {
      parser: { syntax: 'typescript', tsx: true },
      transform: { react: { runtime: 'automatic' } },
    },
  },
];

const transforming = (packages) => [`/node_modules/(?!(${packages.join('|')})/)`];

const onNode = (displayName, testMatch) => ({
  ...shared,
  displayName,
  testMatch,
  transform: { '\\.m?[jt]s$': '@swc/jest' },
  transformIgnorePatterns: transforming(SERVER_ES_MODULES),
});

/** The preset's Babel, compiling for Hermes as Metro does, and not for the slower default. */
function babelForHermes(platform) {
  const [babel, options] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPTS];
  return [babel, { ...options, caller: { ...options.caller, engine: 'hermes' } }];
}

const onPhone = (platform, testMatch) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  resolver: '<rootDir>/__tests__/support/phoneResolver.js',
  setupFiles: ['<rootDir>/__tests__/support/phoneSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/indexes/watchPhoneQueries.ts'],
  // SWC is many times faster than Babel, which only React Native code needs.
  transform: {
    [`/node_modules/(${PLAIN_ES_MODULES.join('|')})/.+\\.m?js$`]: '@swc/jest',
    '<rootDir>/(core|dev|functions|scripts)/.+\\.ts$': '@swc/jest',
    [`/node_modules/(react-native-reanimated|@react-navigation|@shopify)/.+${SCRIPTS}`]:
      SWC_WITH_JSX,
    [SCRIPTS]: babelForHermes(platform),
  },
  transformIgnorePatterns: transforming([...PLAIN_ES_MODULES, ...PHONE_ES_MODULES]),
});

const NEED_EMULATORS = ['<rootDir>/functions/', '<rootDir>/__tests__/'];

// Expo's own fetch is native code, which Jest can't run.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  testTimeout: 90_000,
  // A test mostly waits for the emulators, so three at once pay off even on two cores.
  maxWorkers: 3,
  testSequencer: '<rootDir>/__tests__/support/sequencer.js',
  workerIdleMemoryLimit: '1500MB',
  // The Firestore SDK leaves a 45-second timer behind when it is terminated.
  forceExit: true,
  projects: [
    {
      ...onNode('unit', ['**/*.test.ts']),
      testPathIgnorePatterns: ['/node_modules/', ...NEED_EMULATORS],
    },
    {
      ...onNode(
        'server',
        NEED_EMULATORS.map((folder) => `${folder}**/*.test.ts`),
      ),
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/indexes/watchServerQueries.ts'],
    },
    onPhone('ios', ['**/*.test.tsx']),
    // The acceptance checks, and the parts that behave differently on Android.
    onPhone('android', ['<rootDir>/{__tests__/acceptance,components/ui,services}/**/*.test.tsx']),
  ],
};
