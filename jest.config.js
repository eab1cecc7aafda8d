// A time zone with daylight saving, whose date differs from the UTC date every evening.
process.env.TZ = 'America/New_York';

/** The packages that ship untranspiled or ES module source. */
const TRANSFORMED_PACKAGE_PATTERNS = [
  '[^/]*react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@notifee',
  '@reduxjs',
  'immer',
  'react-redux',
  'react-error-boundary',
  'culori',
  'd3-',
];

function createProject(platform, testPatterns) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testPatterns.map(pattern => `<rootDir>/test/${pattern}.test.{ts,tsx}`),
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setUp.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PATTERNS.join('|')})`],
    clearMocks: true,
  };
}

module.exports = {
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['acceptance/*', 'app/**/*']),
    createProject('android', ['acceptance/*', 'app/services/native/*']),
  ],
};
