const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'heroui-native',
  'uniwind',
  'lucide-react-native',
  '@shopify/flash-list',
  '@lodev09',
  'immer',
  'react-redux',
  '@reduxjs',
];

module.exports = {
  testTimeout: 60000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test', '<rootDir>/plugins'],
    testMatch: ['**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/test/setup/environment.js',
    setupFiles: ['<rootDir>/test/setup/nativeMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/lifecycle.js'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      // supportsReactCompiler makes the tests run the same compiled components as the app.
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
      '\\.mjs$': 'babel-jest',
    },
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/setup/emptyModule.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
      // The CommonJS build captures the whole react-native module in worklet closures.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
