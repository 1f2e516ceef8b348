// Packages that ship ES modules or Flow, which Node cannot load as they are.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@?expo',
  'escape-string-regexp',
  'latinize',
  'lucide-react-native',
  'nanoid',
  'p-limit',
  'react-error-boundary',
  'standard-navigation',
  'yocto-queue',
];

// Tests under these directories render the app; the rest need only Node.
const UI_DIRECTORIES =
  '(acceptance|components|hooks|navigation|platform|screens)';

const sharedConfig = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?build/'],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/__tests__/@${UI_DIRECTORIES}/**/*.test.ts?(x)`],
    // A file named NAME.android.test.ts runs only on Android.
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.'] : [],
    transform: { '\\.mjs$': 'babel-jest' },
    resolver: '<rootDir>/__tests__/support/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: [`<rootDir>/__tests__/!${UI_DIRECTORIES}/**/*.test.ts`],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
