import { onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

import { getLanguage } from '@/services/i18n';
import { client } from '@/types/generated/client.gen';

import { ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 10_000;

interface ApiOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  onUnauthorized: () => void;
}

let options: ApiOptions | undefined;

function getOptions(): ApiOptions {
  if (!options) throw new Error('configureApi must be called before the first request');
  return options;
}

export function configureApi(apiOptions: ApiOptions): void {
  options = apiOptions;
  client.setConfig({
    baseURL: apiOptions.baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    auth: apiOptions.getToken,
  });
}

/** Resolves a server `path` against the API's address, and leaves an absolute URL as it is. */
export function resolveApiUrl(path: string): string {
  return path.startsWith('/') ? getOptions().baseUrl + path : path;
}

/** The headers of a request that does not go through the generated client. */
export function getRequestHeaders() {
  return { Authorization: `Bearer ${getOptions().getToken()}`, 'Accept-Language': getLanguage() };
}

export function assertOnline(): void {
  if (!onlineManager.isOnline()) throw new ApiError('offline', 'The device is offline');
}

/** Ends the session on a 401, unless `authorization` belongs to an earlier session. */
export function handleResponseStatus(status: number, authorization: unknown): void {
  if (status === 401 && authorization === getRequestHeaders().Authorization) {
    getOptions().onUnauthorized();
  }
}

client.instance.interceptors.request.use((config) => {
  assertOnline();
  config.headers.set('Accept-Language', getLanguage());
  return config;
});

client.instance.interceptors.response.use(undefined, (error: unknown) => {
  if (isAxiosError(error) && error.response) {
    handleResponseStatus(error.response.status, error.config?.headers.get('Authorization'));
  }
  throw error;
});
