/** These packages ship ES modules, Flow or JSX. Each entry is a name prefix. */
const transformedPackages = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  'expo',
  'immer',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/ui/setUpUiLibraries.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${transformedPackages.join('|')})`],
  };
}

/** `*.test.ts` files run on plain Node. `*.test.tsx` files render, once per phone platform. */
module.exports = {
  // The first render in a file also loads React Native's lazy modules.
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
