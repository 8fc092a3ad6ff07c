const { availableParallelism } = require('node:os');

/** Packages that publish JSX, Flow or ES modules. Each is the start of a name. */
const UNCOMPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'color',
  '@exodus/bytes',
];

const everyProject = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
};

function phoneProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...everyProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{screens,platform}/**/*.test.{ts,tsx}'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  };
}

module.exports = {
  testTimeout: 60_000,
  // Jest's default leaves one core idle, which halves the speed on two cores. The cap limits concurrent JVMs.
  maxWorkers: Math.min(availableParallelism(), 4),
  // Each screen test file loads the whole app, and a worker retains part of every load.
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    { ...everyProject, displayName: 'core', testMatch: ['<rootDir>/test/core/**/*.test.ts'] },
    {
      ...everyProject,
      displayName: 'integration',
      testMatch: ['<rootDir>/test/{data,server,fuzz,dev}/**/*.test.ts'],
      globalSetup: '<rootDir>/test/support/jest/start-shared-stack.ts',
      globalTeardown: '<rootDir>/test/support/jest/stop-shared-stack.ts',
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
