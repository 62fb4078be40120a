module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/app/**/*.test.ts?(x)'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', './test/app/setup.ts'],
  testTimeout: 60000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@rnmapbox|@notifee|react-redux|@reduxjs|immer|d3-|internmap|uuid))',
  ],
};
