require('react-native-gesture-handler/jestSetup');

// React reads this clock for every component that it renders, and captures up to 10,000 stacks for
// each second that passes on it. The preset's mock also records every call.
performance.now = () => 0;

// The library's mock finishes each animation at once. It lacks useReducedMotion, and its clamp is empty.
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  clamp: jest.requireActual('react-native-reanimated').clamp,
  useReducedMotion: () => false,
}));

// Each export renders as a host element of that name, without the library's native view mocks.
jest.mock('react-native-svg', () => {
  const names = [
    'Circle',
    'Defs',
    'Ellipse',
    'G',
    'Line',
    'LinearGradient',
    'Path',
    'Polygon',
    'Polyline',
    'Rect',
    'Stop',
    'Svg',
    'SvgXml',
  ];
  return {
    __esModule: true,
    default: 'Svg',
    ...Object.fromEntries(names.map((name) => [name, name])),
  };
});

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@lodev09/react-native-true-sheet', () =>
  require('@lodev09/react-native-true-sheet/mock'),
);
jest.mock('@lodev09/react-native-true-sheet/reanimated', () => ({
  ...require('@lodev09/react-native-true-sheet/reanimated/mock'),
  ReanimatedTrueSheet: require('./MockTrueSheet').MockTrueSheet,
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// Jest does not compile global.css, so colour variables have no value without this mock.
jest.mock('uniwind', () => {
  const getValue = (name) => (name.startsWith('--color-') ? '#808080' : undefined);
  return {
    ...jest.requireActual('uniwind'),
    useCSSVariable: (names) => (Array.isArray(names) ? names.map(getValue) : getValue(names)),
  };
});

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [
    { uses24hourClock: true, timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone },
  ],
}));

// The native module provides the config that the build embedded.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('../../app.json').expo },
}));
