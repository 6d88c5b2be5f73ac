/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports. */
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { TextDecoder } from 'node:util';

// Expo's preset installs a UTF-8 decoder that @exodus/bytes, which sees Node here, mistakes for Node's own.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder, configurable: true, writable: true });

configure({ asyncUtilTimeout: 20_000 });

// Cache expiry timers must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

// The whole app runs on real timers, so it also renders between a test's steps, outside of `act`.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

// These come from the stack navigator's import, and from the bottom sheet looking for a native view.
const LIBRARY_WARNING_PATTERN = /^InteractionManager has been deprecated|^Couldn't find the scrollable node handle/;
const printWarning = console.warn;
console.warn = (...values) => {
  if (!LIBRARY_WARNING_PATTERN.test(String(values[0]))) printWarning(...values);
};

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1400 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1400 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 50 }),
}));
