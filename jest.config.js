/** Packages that publish JSX, Flow or ES modules. Each is the start of a name. */
const UNCOMPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'color',
];

function phoneProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/{screens,platform}/**/*.test.{ts,tsx}'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  };
}

const nodeProject = { testEnvironment: 'node', roots: ['<rootDir>/src', '<rootDir>/test'] };

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...nodeProject, displayName: 'core', testMatch: ['<rootDir>/test/core/**/*.test.ts'] },
    {
      ...nodeProject,
      displayName: 'integration',
      testMatch: ['<rootDir>/test/{data,server,fuzz,dev}/**/*.test.ts'],
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
