process.env.TZ = 'Asia/Tokyo';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/dev/package.json', '<rootDir>/(dev/)?dist/'];

function createLogicProject(timeZone, directories) {
  return {
    displayName: timeZone,
    testEnvironment: '<rootDir>/test/setup/TimeZoneEnvironment.js',
    testEnvironmentOptions: { timeZone },
    testMatch: [`<rootDir>/{${directories.join(',')}}/**/*.test.ts`],
    testPathIgnorePatterns: ['<rootDir>/services/device/'],
    moduleNameMapper,
    modulePathIgnorePatterns,
  };
}

function createPhoneProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      ...testMatch,
      '<rootDir>/test/acceptance/*.test.tsx',
      '<rootDir>/services/device/**/*.test.{ts,tsx}',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/nativeModuleMocks.js', '<rootDir>/test/setup/consoleGuard.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@gorhom|react-error-boundary))',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      ...moduleNameMapper,
      // The library's jestSetup mocks the files under src/, which is its `react-native` entry.
      '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src/index.ts',
    },
    modulePathIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createLogicProject('Asia/Tokyo', [
      'constants',
      'utils',
      'domain',
      'database',
      'services',
      'i18n',
      'plugins',
      'dev',
    ]),
    createLogicProject('America/New_York', ['utils', 'domain', 'database']),
    createPhoneProject('ios', ['<rootDir>/{app,components,hooks,contexts}/**/*.test.{ts,tsx}']),
    createPhoneProject('android', []),
  ],
};
