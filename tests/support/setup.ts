import failOnConsole from 'jest-fail-on-console';

failOnConsole();

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Reanimated's own mock, which expo-router's test library installs, omits useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
// With no phrases to join, rendered Japanese equals its source text, which text queries rely on.
jest.mock('budoux', () => ({ loadDefaultJapaneseParser: () => ({ parse: (text) => [...text] }) }));
