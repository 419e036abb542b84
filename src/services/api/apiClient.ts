import { type Client, createClient } from '@rondel/api-client/client';
import axios, { AxiosError, type AxiosResponse } from 'axios';
import type { Adapters } from '@/platform/adapters';

export const REQUEST_TIMEOUT_MS = 30_000;

/** A captive portal answers every request with 200 and a web page. */
function assertJsonResponse(response: AxiosResponse): AxiosResponse {
  if (response.status !== 204 && (typeof response.data !== 'object' || response.data === null)) {
    throw new AxiosError(
      `Expected a JSON response: status=${response.status}`,
      AxiosError.ERR_BAD_RESPONSE,
      response.config,
    );
  }
  return response;
}

/** Returns a client that sends no token. Pass it as `client` to the generated functions. */
export function createApiClient({
  apiUrl,
  httpAdapter,
}: Pick<Adapters, 'apiUrl' | 'httpAdapter'>): Client {
  const instance = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  instance.interceptors.response.use(assertJsonResponse);
  return createClient({ axios: instance, baseURL: apiUrl, throwOnError: true });
}
