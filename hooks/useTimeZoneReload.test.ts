import { focusManager } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { useTimeZoneReload } from './useTimeZoneReload';

let mockTimeZone: string;

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: mockTimeZone }] }));

function returnToForeground(timeZone: string) {
  focusManager.setFocused(false);
  mockTimeZone = timeZone;
  focusManager.setFocused(true);
  jest.runOnlyPendingTimers();
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  mockTimeZone = 'Europe/London';
  renderHook(useTimeZoneReload);
});
afterEach(() => jest.useRealTimers());

test('reloads on foreground in another time zone', () => {
  returnToForeground('Europe/Istanbul');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('does not reload on foreground in the same time zone', () => {
  returnToForeground('Europe/London');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
