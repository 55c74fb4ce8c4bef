import { useMutation } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui';
import { useConsentSheet } from '@/context/consentSheetStore';
import { errorResponse, stubApi } from '@/tests/api';
import { createFakeDeviceServices } from '@/tests/fakeDeviceServices';
import { pressButton } from '@/tests/interactions';
import { renderWithProviders } from '@/tests/render';
import { registerPushTokenMutation } from '@/types/generated/@tanstack/react-query.gen';

import { useErrorToast } from './useErrorToast';

function SaveButton() {
  const mutation = useMutation({ ...registerPushTokenMutation(), onError: useErrorToast() });
  return <Button label="Save" onPress={() => mutation.mutate({ body: { token: 'token' } })} />;
}

test('an action taken offline says so at once', async () => {
  const deviceServices = createFakeDeviceServices();
  deviceServices.controls.setIsOnline(false);
  renderWithProviders(<SaveButton />, { deviceServices });

  await pressButton('Save');

  expect(await screen.findByText('You’re offline. Reconnect and try again.')).toBeOnTheScreen();
});

test('an action that needs consent opens the consent sheet', async () => {
  stubApi({ 'PUT /me/push-token': errorResponse(403, 'consent_required') });
  renderWithProviders(<SaveButton />);

  await pressButton('Save');

  await waitFor(() => expect(useConsentSheet.getState().isOpen).toBe(true));
});
