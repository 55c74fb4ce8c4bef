import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { DeviceState } from '@/dev/device/deviceState';
import { createFakeDeviceServices } from '@/tests/fakeDeviceServices';
import { renderWithProviders } from '@/tests/render';

import { ExactAlarmNotice } from './ExactAlarmNotice';

const TITLE = 'Reminders may be late';

async function renderNotice({ permissions, ...state }: Partial<DeviceState> = {}) {
  const deviceServices = createFakeDeviceServices({
    isExactAlarmPermissionRequired: true,
    permissions: { notifications: 'granted', ...permissions },
    ...state,
  });
  const { queryClient } = renderWithProviders(<ExactAlarmNotice />, { deviceServices });
  const waitUntilIdle = () =>
    waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
  await waitUntilIdle();
  return { waitUntilIdle };
}

test('is hidden on a phone that needs no permission', async () => {
  await renderNotice({ isExactAlarmPermissionRequired: false });

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('disappears once the setting is allowed', async () => {
  await renderNotice();

  fireEvent.press(await screen.findByText('Open settings'));

  await waitFor(() => expect(screen.queryByText(TITLE)).not.toBeOnTheScreen());
});

test('stays when the user returns without allowing the setting', async () => {
  const { waitUntilIdle } = await renderNotice({ permissions: { exactAlarms: 'denied' } });

  fireEvent.press(await screen.findByText('Open settings'));
  await waitUntilIdle();

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});
