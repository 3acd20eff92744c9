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

// These directories import no React Native module, so their tests need no phone preset.
const NODE_ROOTS = ['src/lib', 'src/store', 'test/faults', 'plugins'].map(
  (path) => `<rootDir>/${path}/`,
);

const PATH_ALIASES = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
};

// With these options, the tests run the syntax and the compiled components that the app runs.
const BABEL_CALLER = {
  name: 'metro',
  bundler: 'jest',
  engine: 'hermes',
  supportsReactCompiler: true,
};

const COMMON_CONFIG = {
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/lifecycle.js'],
  // Reading a global is slow inside Jest's sandbox. Date is absent, because fake timers replace it.
  sandboxInjectedGlobals: [
    'Array',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Set',
    'String',
    'Symbol',
  ],
};

const nodeProject = {
  ...COMMON_CONFIG,
  displayName: 'Node',
  roots: NODE_ROOTS,
  testEnvironment: '<rootDir>/test/setup/nodeEnvironment.js',
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: BABEL_CALLER }] },
  moduleNameMapper: PATH_ALIASES,
};

const phoneProjects = ['ios', 'android'].map((platform) => ({
  ...COMMON_CONFIG,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testPathIgnorePatterns: NODE_ROOTS,
  testEnvironment: '<rootDir>/test/setup/phoneEnvironment.js',
  setupFiles: ['<rootDir>/test/setup/nativeMocks.js'],
  resolver: 'react-native-worklets/jest/resolver',
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { ...BABEL_CALLER, platform }, configFile: './test/setup/babel.config.js' },
    ],
    '\\.mjs$': 'babel-jest',
  },
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/setup/emptyModule.js',
    ...PATH_ALIASES,
    // The CommonJS build captures the whole react-native module in worklet closures.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
}));

module.exports = {
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/setup/ColdCacheSequencer.js',
  testTimeout: 60000,
  projects: [nodeProject, ...phoneProjects],
};
