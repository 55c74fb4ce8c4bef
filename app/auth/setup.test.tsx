import { screen, waitFor } from '@testing-library/react-native';

import { errorResponse, stubApi } from '@/tests/api';
import { fillField, pressButton, pressControl } from '@/tests/interactions';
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

async function fillDetails() {
  await fillField('Your name', 'Jonas');
  await pressButton('City');
  await fillField('Search cities', 'Berlin');
  await pressButton(/Use “Berlin”/);
}

test('the staff role leads to the invite', async () => {
  const { onNavigate } = renderScreen(RoleScreen, undefined, { user });

  await pressControl('radio', /I work at a health centre/);
  await pressButton('Continue');

  expect(onNavigate.mock.lastCall?.[0].payload).toMatchObject({ name: 'Invite' });
});

test('a refused invite keeps what was typed', async () => {
  stubApi({ 'POST /me/invite': errorResponse(422, 'invite_invalid') });
  renderScreen<'Invite'>(InviteScreen, undefined, { user });
  await fillField('Your name', 'Derya');
  await fillField('Invite code', 'ABCD');

  await pressButton('Join centre');

  await screen.findByText(/That invite code is wrong/);
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ABCD');
});

test('onboarding sends no consent unless the box is ticked', async () => {
  const requests = stubApi({});
  renderScreen<'Onboarding'>(OnboardingScreen, undefined, { user });
  await fillDetails();

  await pressButton('Get started');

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
    await fillField('Birth year (optional)', year);

    await pressButton('Get started');

    expect(await screen.findByText(/Enter a year from 1900/)).toBeOnTheScreen();
  },
);
