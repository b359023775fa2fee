import { type AxiosAdapter, type AxiosInstance, type AxiosResponse, create } from 'axios';

import { type ApiError, createForeignResponseError, toApiError } from './errors';

export type ApiClient = AxiosInstance;

/** An upload passes a longer `timeout` with its request. */
export const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  baseUrl: string;
  adapter: AxiosAdapter;
  getToken: () => string | null;
  /** Called for a 401 from the API, before the request rejects. */
  onUnauthorized?: () => void;
  /** Called for any 5xx status, before the request rejects. */
  onServerError?: (error: ApiError) => void;
}

function isApiResponse({ status, data }: AxiosResponse): boolean {
  return status === 204 || (typeof data === 'object' && data !== null);
}

/** Creates an axios instance whose requests reject only with `ApiError`. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const client = create({
    baseURL: options.baseUrl,
    adapter: options.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    // FastAPI reads a list from a repeated key: `type=tree&type=report`.
    paramsSerializer: { indexes: null },
  });

  client.interceptors.request.use((request) => {
    const token = options.getToken();
    if (token) request.headers.setAuthorization(`Bearer ${token}`);
    return request;
  });

  client.interceptors.response.use(
    (response) => {
      if (!isApiResponse(response)) throw createForeignResponseError(response);
      return response;
    },
    (cause: unknown) => {
      const error = toApiError(cause);
      if (error.kind === 'api' && error.status === 401) options.onUnauthorized?.();
      if (error.status !== null && error.status >= 500) options.onServerError?.(error);
      throw error;
    },
  );

  return client;
}
