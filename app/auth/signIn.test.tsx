import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/context/sessionStore';
import { errorResponse, stubApi } from '@/tests/api';
import { fillField, pressButton } from '@/tests/interactions';
import { renderScreen } from '@/tests/render';
import { createPatient } from '@/tests/users';

import { CodeScreen } from './CodeScreen';
import { EmailScreen } from './EmailScreen';
import './routes';
import { WelcomeScreen } from './WelcomeScreen';

const email = 'elif@example.com';

async function submitEmail(text: string) {
  await fillField('Email', text);
  await pressButton('Send code');
}

function renderCodeScreen(resendAfterSeconds = 0) {
  renderScreen(CodeScreen, { email, resendAfterSeconds }, { user: null });
  return screen.getByLabelText('Code');
}

test('Welcome shows the intermediary disclaimer', () => {
  renderScreen(WelcomeScreen, undefined, { user: null });

  expect(screen.getByText(/gives no medical advice/)).toBeOnTheScreen();
});

test('an address typed on a Turkish keyboard is normalised', async () => {
  const requests = stubApi({});
  renderScreen(EmailScreen, undefined, { user: null });

  await submitEmail(' ELİF@Example.com ');

  await waitFor(() => expect(requests[0]?.body).toEqual({ email }));
});

test('a malformed address is refused beside the field', async () => {
  renderScreen(EmailScreen, undefined, { user: null });

  await submitEmail('elif@example');

  expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
});

test('a rate-limited user can still enter an earlier code', async () => {
  stubApi({ 'POST /auth/code': errorResponse(429, 'rate_limited') });
  const { onNavigate } = renderScreen(EmailScreen, undefined, { user: null });
  await submitEmail(email);

  await pressButton('I already have a code');

  await waitFor(() =>
    expect(onNavigate.mock.lastCall?.[0].payload).toMatchObject({ name: 'Code' }),
  );
});

test('a pasted code signs in without a further tap', async () => {
  stubApi({ 'POST /auth/verify': { token: 'new-token', user: createPatient() } });

  fireEvent.changeText(renderCodeScreen(), '123 456');

  await waitFor(() => expect(useSessionStore.getState().session?.token).toBe('new-token'));
});

test('a wrong code is cleared for retyping', async () => {
  stubApi({ 'POST /auth/verify': errorResponse(422, 'code_invalid') });
  const codeInput = renderCodeScreen();

  fireEvent.changeText(codeInput, '123456');

  await screen.findByText(/That code isn’t right/);
  expect(codeInput).toHaveDisplayValue('');
});

test('a server error keeps the code for a retry', async () => {
  stubApi({ 'POST /auth/verify': errorResponse(503, 'service_unavailable') });
  const codeInput = renderCodeScreen();

  fireEvent.changeText(codeInput, '123456');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
  expect(codeInput).toHaveDisplayValue('123456');
});

test('resending unlocks by the clock, after time in the background too', () => {
  renderCodeScreen(60);
  expect(screen.getByRole('button', { name: 'New code in 1:00' })).toBeDisabled();

  jest.setSystemTime(Date.now() + 59_000);
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});
