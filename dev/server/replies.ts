import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

/** Thrown by a handler of the in-memory server to answer with the API's error body. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message = `The request was refused with ${code}`,
  ) {
    super(message);
  }
}

/** Resolves or rejects as an axios adapter does when a response arrives. */
export async function settleResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data: unknown,
  contentType = 'application/json',
): Promise<AxiosResponse> {
  const headers = status === 204 ? {} : { 'content-type': contentType };
  const response = { config, status, statusText: '', headers, data };
  if (config.validateStatus?.(status) ?? true) return response;
  const code = status >= 500 ? AxiosError.ERR_BAD_RESPONSE : AxiosError.ERR_BAD_REQUEST;
  throw new AxiosError(`Request failed with status code ${status}`, code, config, {}, response);
}

export function settleRefusal(
  config: InternalAxiosRequestConfig,
  { status, code, message }: Refusal,
): Promise<AxiosResponse> {
  return settleResponse(config, status, { code, message, requestId: 'simulated' });
}

export function getRequestPath(config: InternalAxiosRequestConfig): string {
  return new URL(config.url ?? '', 'http://localhost').pathname;
}
