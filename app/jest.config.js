const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/device.ts'],
  moduleNameMapper: {
    // The tests talk to a real server, so axios needs its Node transport.
    '^axios$': require.resolve('axios'),
    '^@react-native-vector-icons/': '<rootDir>/src/components/PaperGlyph.tsx',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@reduxjs|@noble|immer|react-redux|fflate))',
  ],
});

module.exports = { projects: [project('android'), project('ios')], testTimeout: 120_000, maxWorkers: 2 };
