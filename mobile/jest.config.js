const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/__tests__/phoneParts.ts'],
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  transformIgnorePatterns: [
    'node_modules/(?!(jest-)?react-native|@react-native|@?expo|@react-navigation|standard-navigation|nativewind)',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), maxWorkers: 2, testTimeout: 120_000 };
