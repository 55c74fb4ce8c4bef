import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode } from '@/types/generated';
import { client } from '@/types/generated/client.gen';

export const TEST_API_URL = 'http://localhost';

export interface StubRequest {
  /** As in `POST /requests`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
  headers: InternalAxiosRequestConfig['headers'];
}

class StubResponse {
  constructor(
    readonly status: number,
    readonly data: unknown,
  ) {}
}

/** A response body, an `errorResponse`, or a function that returns either or a promise of one. */
type Stub = object | null | ((request: StubRequest) => unknown);

let stubs: Record<string, Stub> = {};
let requests: StubRequest[] = [];

export function errorResponse(status: number, code: ErrorCode, fields?: unknown) {
  return new StubResponse(status, { code, message: code, fields });
}

/** A page of a cursor-paginated list. */
export function pageOf<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

/**
 * Answers API calls by route, as in `{ 'GET /threads': pageOf([]) }`. A later call adds to or
 * replaces earlier stubs, and a route without a stub stays pending. Returns the request log.
 */
export function stubApi(routes: Record<string, Stub>): StubRequest[] {
  Object.assign(stubs, routes);
  return requests;
}

async function handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const url = new URL(client.instance.getUri(config), TEST_API_URL);
  const request = {
    route: `${config.method?.toUpperCase()} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    headers: config.headers,
  };
  requests.push(request);
  const stub = stubs[request.route];
  if (stub === undefined) return new Promise(() => undefined);

  const result: unknown = typeof stub === 'function' ? await stub(request) : stub;
  const { status, data } = result instanceof StubResponse ? result : { status: 200, data: result };
  const response = { status, data, config, statusText: '', headers: {} };
  if (status < 400) return response;
  throw new AxiosError(`HTTP ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

/** The bodies that have been sent to `route`, oldest first. */
export function getSentBodies(route: string): unknown[] {
  return requests.filter((request) => request.route === route).map(({ body }) => body);
}

export function resetApiStubs(): void {
  stubs = {};
  requests = [];
  client.setConfig({ adapter: handleRequest });
}
