import { act, waitFor } from '@testing-library/react-native';

import { i18n } from '@/services/i18n';
import { stubApi, type StubRequest } from '@/tests/api';
import { createFakeDeviceServices } from '@/tests/fakeDeviceServices';
import { flushEffects } from '@/tests/interactions';
import { renderHookWithProviders } from '@/tests/render';
import { createPatient } from '@/tests/users';

import { useDeviceRegistration } from './useDeviceRegistration';

const PUSH_TOKEN_ROUTE = 'PUT /me/push-token';

let requests: StubRequest[];

async function renderRegistration({ pushToken = null as string | null, isOnline = true } = {}) {
  const deviceServices = createFakeDeviceServices();
  deviceServices.notificationScheduler.getPushToken = async () => pushToken;
  deviceServices.controls.setIsOnline(isOnline);
  renderHookWithProviders(useDeviceRegistration, { deviceServices });
  await flushEffects();
  return deviceServices.controls;
}

beforeEach(() => {
  requests = stubApi({ [PUSH_TOKEN_ROUTE]: null, 'PATCH /me': createPatient({ language: 'tr' }) });
});

test('registers the push token', async () => {
  await renderRegistration({ pushToken: 'push-token' });

  expect(requests).toMatchObject([{ route: PUSH_TOKEN_ROUTE, body: { token: 'push-token' } }]);
});

test('sends nothing without a push token or a language change', async () => {
  await renderRegistration();

  expect(requests).toEqual([]);
});

test('registers the push token when the network returns', async () => {
  const { setIsOnline } = await renderRegistration({ pushToken: 'push-token', isOnline: false });
  expect(requests).toEqual([]);

  await act(async () => setIsOnline(true));

  await waitFor(() => expect(requests).toMatchObject([{ route: PUSH_TOKEN_ROUTE }]));
});

test('saves a changed language once', async () => {
  await renderRegistration();

  await act(() => i18n.changeLanguage('tr'));

  expect(requests).toMatchObject([{ route: 'PATCH /me', body: { language: 'tr' } }]);
});

test('saves a language that changed offline when the network returns', async () => {
  const { setIsOnline } = await renderRegistration({ isOnline: false });
  await act(() => i18n.changeLanguage('tr'));

  await act(async () => setIsOnline(true));

  expect(requests).toMatchObject([{ route: 'PATCH /me', body: { language: 'tr' } }]);
});
