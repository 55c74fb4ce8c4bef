import { applicationId } from 'expo-application';
import { ActivityAction, ResultCode, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import type { ExactAlarms } from '@/types/localNotifications';

/** Android 14, from which a new installation starts without `SCHEDULE_EXACT_ALARM`. */
const FIRST_RESTRICTED_API_LEVEL = 34;

export const exactAlarms: ExactAlarms = {
  isPermissionRequired: () =>
    Platform.OS === 'android' && Platform.Version >= FIRST_RESTRICTED_API_LEVEL,
  async requestPermission() {
    const { resultCode } = await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${applicationId}`,
    });
    return resultCode === ResultCode.Success ? 'granted' : 'denied';
  },
};
