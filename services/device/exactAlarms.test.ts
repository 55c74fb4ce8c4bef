import { ResultCode, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { exactAlarms } from './exactAlarms';

jest.mock('expo-application', () => ({ applicationId: 'health.esen.app' }));
jest.mock('expo-intent-launcher/build/ExpoIntentLauncher', () => ({}));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(),
}));

test.each([
  [33, false],
  [34, Platform.OS === 'android'],
])('at API level %i, whether the permission is required is %s', (apiLevel, expected) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  expect(exactAlarms.isPermissionRequired()).toBe(expected);
});

test.each([
  [ResultCode.Success, 'granted'],
  [ResultCode.Canceled, 'denied'],
])('maps result code %i of the settings page to %s', async (resultCode, expected) => {
  jest.mocked(startActivityAsync).mockResolvedValue({ resultCode });
  expect(await exactAlarms.requestPermission()).toBe(expected);
  expect(startActivityAsync).toHaveBeenLastCalledWith(
    'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    { data: 'package:health.esen.app' },
  );
});
