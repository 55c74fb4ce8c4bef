import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { ConsentSheet } from '@/components/consent/ConsentSheet';
import { useSessionStore } from '@/context/sessionStore';
import { useReportUnsyncedRecords } from '@/hooks/useUnsyncedRecords';
import { errorResponse, pageOf, stubApi } from '@/tests/api';
import { fillField, pressButton, pressControl } from '@/tests/interactions';
import { renderScreen, renderWithProviders } from '@/tests/render';
import { createPatient, createStaff } from '@/tests/users';

import { AccessLogScreen } from './AccessLogScreen';
import { AccountScreen } from './AccountScreen';
import { ConsentScreen } from './ConsentScreen';
import { PersonalDetailsScreen } from './PersonalDetailsScreen';

async function saveWaterGoal(text: string) {
  await pressButton(/Daily water goal/);
  await fillField('Millilitres a day', text);
  await pressButton('Save');
}

function UnsyncedRecords({ children }: PropsWithChildren) {
  useReportUnsyncedRecords(true);
  return children;
}

test('staff see no patient settings', () => {
  renderScreen(AccountScreen, undefined, { user: createStaff() });

  expect(screen.queryByText(/water goal|Medication reminders|Who saw my data/)).toBeNull();
});

test('a water goal with a thousands separator is saved as a number', async () => {
  const requests = stubApi({});
  renderScreen(AccountScreen, undefined);

  await saveWaterGoal('2.500');

  await waitFor(() => expect(requests[0]?.body).toEqual({ waterGoalMl: 2500 }));
});

test('a switch moves back when its save fails', async () => {
  stubApi({ 'PATCH /me': errorResponse(500, 'internal_error') });
  renderScreen(AccountScreen, undefined);

  await pressControl('switch', 'Medication reminders');

  await screen.findByText(/Something went wrong/);
  expect(
    await screen.findByRole('switch', { name: 'Medication reminders', checked: true }),
  ).toBeOnTheScreen();
});

test('sign-out warns of unsynced records', async () => {
  renderScreen(AccountScreen, undefined, { wrapper: UnsyncedRecords });

  await pressButton('Sign out');

  expect(await screen.findByText('Some changes are only on this phone')).toBeOnTheScreen();
});

test('a failed deletion keeps the session', async () => {
  stubApi({ 'DELETE /me': errorResponse(500, 'internal_error') });
  renderScreen(AccountScreen, undefined);
  await pressButton('Delete account');
  fireEvent.press(await screen.findByRole('checkbox'));

  await pressButton('Delete my account');

  await screen.findByText(/Something went wrong/);
  expect(useSessionStore.getState().session).not.toBeNull();
});

test('saved details close the screen without a discard question', async () => {
  stubApi({ 'PATCH /me': createPatient({ displayName: 'Elif' }) });
  const { onNavigate } = renderScreen(PersonalDetailsScreen, undefined);
  await fillField('Your name', 'Elif');

  await pressButton('Save');

  await waitFor(() => expect(onNavigate.mock.lastCall?.[0].type).toBe('GO_BACK'));
});

test('consent cannot be given before the box is ticked', async () => {
  const user = createPatient({ consentAt: null });
  renderWithProviders(
    <>
      <ConsentScreen />
      <ConsentSheet />
    </>,
    { user },
  );

  await pressButton('Give consent');

  await screen.findByRole('checkbox', { checked: false });
  expect(screen.getByRole('button', { name: 'Give consent' })).toBeDisabled();
});

test('ending a centre’s access names its request and centre to the server', async () => {
  const grant = {
    id: 'r:c',
    requestId: 'r',
    centreId: 'c',
    centreName: 'Ada Klinik',
    areaId: 'dental',
  };
  const requests = stubApi({
    'GET /me/access-grants': pageOf([{ ...grant, accessEndsAt: '2027-03-01T00:00:00Z' }]),
  });
  renderWithProviders(<AccessLogScreen />);
  await pressControl('tab', 'Who has access');
  await pressButton('End access for Ada Klinik');

  await pressButton('End access');

  await waitFor(() =>
    expect(requests.map(({ route }) => route)).toContain('POST /requests/r/centres/c/revoke'),
  );
});
