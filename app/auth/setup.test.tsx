import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { errorResponse, stubApi } from '@/tests/api';
import { renderScreen } from '@/tests/render';
import { createPatient } from '@/tests/users';

import { InviteScreen } from './InviteScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { RoleScreen } from './RoleScreen';

const user = createPatient({
  role: null,
  displayName: '',
  city: '',
  birthYear: null,
  consentAt: null,
});

const pressButton = (name: string | RegExp) =>
  fireEvent.press(screen.getByRole('button', { name }));

async function fillDetails() {
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Jonas');
  pressButton('City');
  fireEvent.changeText(await screen.findByLabelText('Search cities'), 'Berlin');
  pressButton(/Use “Berlin”/);
}

test('the staff role leads to the invite', () => {
  const { onNavigate } = renderScreen(RoleScreen, undefined, { user });

  fireEvent.press(screen.getByRole('radio', { name: /I work at a health centre/ }));
  pressButton('Continue');

  expect(onNavigate.mock.lastCall?.[0].payload).toMatchObject({ name: 'Invite' });
});

test('a refused invite keeps what was typed', async () => {
  stubApi({ 'POST /me/invite': errorResponse(422, 'invite_invalid') });
  renderScreen<'Invite'>(InviteScreen, undefined, { user });
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Derya');
  fireEvent.changeText(screen.getByLabelText('Invite code'), 'ABCD');

  pressButton('Join centre');

  await screen.findByText(/That invite code is wrong/);
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ABCD');
});

test('onboarding sends no consent unless the box is ticked', async () => {
  const requests = stubApi({});
  renderScreen<'Onboarding'>(OnboardingScreen, undefined, { user });
  await fillDetails();

  pressButton('Get started');

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({
      displayName: 'Jonas',
      birthYear: null,
      city: 'Berlin',
      consentVersion: null,
    }),
  );
});

test.each(['92', '2999', 'abcd'])(
  'the birth year "%s" is refused beside the field',
  async (year) => {
    renderScreen<'Onboarding'>(OnboardingScreen, undefined, { user });
    fireEvent.changeText(screen.getByLabelText('Birth year (optional)'), year);

    pressButton('Get started');

    expect(await screen.findByText(/Enter a year from 1900/)).toBeOnTheScreen();
  },
);
