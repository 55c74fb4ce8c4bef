import { act } from '@testing-library/react-native';

import { useSessionStore } from '@/context/sessionStore';
import { createEncryptedStorage } from '@/services/storage/encryptedStorage';
import { errorResponse, pageOf, stubApi, type StubRequest } from '@/tests/api';
import { createAppointment } from '@/tests/appointments';
import { createFakeDeviceServices, type FakeDeviceServices } from '@/tests/fakeDeviceServices';
import { renderHookWithProviders } from '@/tests/render';

import { useDeleteAccount } from './useAccount';

const EVENT_IDS = ['upcoming', 'past-page-1', 'past-page-2', 'other-installation'];

let deviceServices: FakeDeviceServices;

const getEventIds = () => deviceServices.controls.getState().calendarEvents.map(({ id }) => id);

async function deleteAccount() {
  const { result } = renderHookWithProviders(useDeleteAccount, { deviceServices });
  await act(() => Promise.allSettled([result.current.mutateAsync()]));
}

beforeEach(async () => {
  deviceServices = createFakeDeviceServices({
    permissions: { calendar: 'granted' },
    calendarEvents: EVENT_IDS.map((id) => ({
      id,
      title: '',
      location: '',
      startsAt: '',
      endsAt: '',
    })),
  });
  const installationId = await createEncryptedStorage(deviceServices).getInstallationId();
  const linkEvent = (calendarEventId: string, calendarInstallationId = installationId) =>
    createAppointment({ calendarEventId, calendarInstallationId });
  stubApi({
    'DELETE /me': null,
    'GET /appointments': ({ query }: StubRequest) => {
      if (query.segment === 'upcoming') {
        return pageOf([linkEvent('upcoming'), linkEvent('other-installation', 'phone-2')]);
      }
      return query.cursor
        ? pageOf([linkEvent('past-page-2')])
        : pageOf([linkEvent('past-page-1')], 'next');
    },
  });
});

test('deletion removes the calendar events of this installation only', async () => {
  await deleteAccount();

  expect(getEventIds()).toEqual(['other-installation']);
});

test('a failed deletion keeps the calendar events', async () => {
  stubApi({ 'DELETE /me': errorResponse(500, 'internal_error') });

  await deleteAccount();

  expect(getEventIds()).toEqual(EVENT_IDS);
});

test('deletion ends the session although the calendar fails', async () => {
  deviceServices.calendar.deleteEvent = () =>
    Promise.reject(new Error('The calendar is read-only'));

  await deleteAccount();

  expect(useSessionStore.getState().session).toBeNull();
});
