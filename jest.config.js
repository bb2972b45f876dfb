/** Name prefixes of the packages whose JavaScript needs Babel. TypeScript always gets it. */
const BABEL_PACKAGES = [
  '@expo',
  '@react-native/',
  'expo',
  'react-native/',
  'react-native-awesome-slider',
];

/** Name prefixes of the packages that only ship ES modules or JSX. Babel is too slow for them. */
const ES_MODULE_PACKAGES = [
  '@gorhom',
  '@react-navigation',
  'immer',
  'lucide-react-native',
  'react-native-reanimated',
  'react-native-toast-message',
  'react-native-worklets',
  'standard-navigation',
];

/** Slow tests of features that have no platform-specific code. */
const IOS_ONLY_TEST_PATTERNS = [
  '/grid/Grid',
  '/acceptance/(backup|doubleTaps|export|grid|import|projectActions|trim)',
];

/** Jest's sandbox makes each lookup of a global slow. These become variables of each module. */
const sandboxInjectedGlobals = [
  'Array',
  'Error',
  'Float32Array',
  'Int16Array',
  'Map',
  'Math',
  'Number',
  'Object',
  'Promise',
  'Set',
  'Uint8Array',
];

/** Compiles as Metro does for Hermes, which needs fewer Babel plugins than the default. */
function createBabelTransform(platform) {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  return { '\\.[jt]sx?$': ['babel-jest', { caller }] };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/ui/setUpUiLibraries.ts'],
    transform: {
      [`/node_modules/(${ES_MODULE_PACKAGES.join('|')}).*\\.m?js$`]:
        '<rootDir>/test/transformEsModule.js',
      ...createBabelTransform(platform),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...BABEL_PACKAGES, ...ES_MODULE_PACKAGES].join('|')}).*\\.js$`,
    ],
    sandboxInjectedGlobals,
  };
}

/** `*.test.ts` files run on plain Node. `*.test.tsx` files render under a phone's preset. */
module.exports = {
  // The default leaves a core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  // The first render in a file also loads React Native's lazy modules.
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
      transform: createBabelTransform('ios'),
      sandboxInjectedGlobals,
    },
    createPhoneProject('ios'),
    { ...createPhoneProject('android'), testPathIgnorePatterns: IOS_ONLY_TEST_PATTERNS },
  ],
};
