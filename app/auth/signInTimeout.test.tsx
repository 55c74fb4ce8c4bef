import { screen } from '@testing-library/react-native';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { fillField, flushEffects, pressButton } from '@/tests/interactions';
import { renderScreen } from '@/tests/render';
import { client } from '@/types/generated/client.gen';

import { EmailScreen } from './EmailScreen';
import './routes';

/** An unresponsive server: the request fails as axios fails it, after its configured timeout. */
const adapter = jest.fn(
  ({ timeout }: InternalAxiosRequestConfig) =>
    new Promise<never>((_resolve, reject) => {
      setTimeout(reject, timeout, new AxiosError('timeout', AxiosError.ECONNABORTED));
    }),
);

beforeEach(async () => {
  adapter.mockClear();
  client.setConfig({ adapter });
  renderScreen(EmailScreen, undefined, { user: null });
  await fillField('Email', 'elif@example.com');
  await pressButton('Send code');
});

test('shows a spinner until the timeout', async () => {
  await flushEffects(9900);

  expect(screen.getByRole('button', { name: 'Send code' })).toBeBusy();
});

test('shows an error after 10 seconds', async () => {
  await flushEffects(10_100);

  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
});

test('the retry button sends the same address again', async () => {
  await flushEffects(10_100);

  await pressButton('Try again');

  const expectedBody = JSON.stringify({ email: 'elif@example.com' });
  expect(adapter.mock.calls.map(([{ data }]) => data)).toEqual([expectedBody, expectedBody]);
});
