import AsyncStorage from '@react-native-async-storage/async-storage';
import failOnConsole from 'jest-fail-on-console';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);

const DEPRECATION_PATTERN = /^InteractionManager has been deprecated/;

// React Navigation's stack and react-native-modal use InteractionManager, whose
// deprecation notice would otherwise be printed once per test file.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!DEPRECATION_PATTERN.test(message)) printWarning(message, ...details);
};

setUpTests();
failOnConsole({ silenceMessage: message => DEPRECATION_PATTERN.test(message) });

beforeEach(() => AsyncStorage.clear());
