import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { configureApi } from '@/services/api/client';
import { i18n } from '@/services/i18n';

import { resetApiStubs, TEST_API_URL } from './api';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own setup file replaces the list with an export that no longer exists.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

setUpTests();

// The preset reports version 1000.0, for which React Navigation loads a deprecated module.
const { major, minor, patch } = jest.requireActual('react-native').ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

const SCREEN_TEST_TIME = new Date('2027-01-11T12:00:00Z');
const isScreenTest = expect.getState().testPath?.endsWith('.tsx');

// A cache's garbage collection timers would otherwise keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// As in the app, icon fonts load before the first render. An icon would otherwise update later.
beforeAll(async () => {
  if (isScreenTest) await Promise.all([Ionicons.loadFont(), MaterialCommunityIcons.loadFont()]);
});

beforeEach(async () => {
  // `findBy` and `waitFor` advance a fake clock, so their timeout does not depend on machine load.
  if (isScreenTest) jest.useFakeTimers({ now: SCREEN_TEST_TIME });
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
  configureApi({ baseUrl: TEST_API_URL, getToken: () => 'token', onUnauthorized: jest.fn() });
  resetApiStubs();
  onlineManager.setOnline(true);
  await i18n.changeLanguage('en');
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
