import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { i18n } from '@/services/i18n';
import { errorResponse, stubApi, TEST_API_URL } from '@/tests/api';
import { getMe } from '@/types/generated';

import { configureApi } from './client';
import { toApiError } from './errors';
import { uploadFile } from './uploads';

const file = { uri: 'file:///a.pdf', name: 'a.pdf', mime: 'application/pdf', sizeBytes: 1 };
const onUnauthorized = jest.fn();
let token = '';

beforeEach(() => {
  token = 'first';
  onUnauthorized.mockClear();
  configureApi({ baseUrl: TEST_API_URL, getToken: () => token, onUnauthorized });
});

test('sends the token and the language on screen', async () => {
  const requests = stubApi({ 'GET /me': {} });
  await i18n.changeLanguage('tr');

  await getMe();

  expect(requests[0]?.headers).toMatchObject({
    Authorization: 'Bearer first',
    'Accept-Language': 'tr',
  });
});

test('gives up on a request after 10 seconds', async () => {
  stubApi({ 'GET /me': {} });

  expect((await getMe()).config.timeout).toBe(10_000);
});

test('ends the session on a 401', async () => {
  stubApi({ 'GET /me': errorResponse(401, 'unauthorized') });

  await expect(getMe()).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('ignores a 401 for the token of an earlier session', async () => {
  stubApi({
    'GET /me': () => {
      token = 'second';
      return errorResponse(401, 'unauthorized');
    },
  });

  await expect(getMe()).rejects.toThrow();

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('fails without a request while offline', async () => {
  const requests = stubApi({ 'GET /me': {} });
  onlineManager.setOnline(false);

  expect(await getMe().catch(toApiError)).toMatchObject({ code: 'offline' });
  expect(requests).toEqual([]);
});

test.each([
  [AxiosError.ECONNABORTED, 'timeout'],
  [AxiosError.ERR_NETWORK, 'unreachable'],
])('maps the axios code %s to %s', (axiosCode, expected) => {
  expect(toApiError(new AxiosError('failed', axiosCode)).code).toBe(expected);
});

test.each([
  [415, '{"code":"unsupported_file","message":""}', 'unsupported_file'],
  [413, '<html>Request Entity Too Large</html>', 'payload_too_large'],
  [502, '<html>Bad Gateway</html>', 'unexpected'],
])('maps the upload response %i %s to %s', async (status, body, code) => {
  const uploader = { uploadFile: async () => ({ status, body }) };

  await expect(uploadFile(uploader, '/attachments', { file })).rejects.toMatchObject({ code });
});
