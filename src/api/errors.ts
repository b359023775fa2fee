import { AxiosError, type AxiosResponse, isAxiosError } from 'axios';
import { z } from 'zod';

/**
 * - `api`: the API answered with its error body.
 * - `timeout`, `network`: no response arrived.
 * - `foreignResponse`: something else answered, such as a captive portal or a reverse proxy.
 */
export type ApiErrorKind = 'api' | 'timeout' | 'network' | 'foreignResponse';

interface ApiErrorFields {
  kind: ApiErrorKind;
  code: string;
  message: string;
  status?: number;
  requestId?: string;
}

/** The only error of an API call. Unlike an AxiosError, it holds no URL, request body or token. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  readonly code: string;
  readonly status: number | null;
  readonly requestId: string | undefined;

  constructor({ kind, code, message, status, requestId }: ApiErrorFields) {
    super(message);
    this.kind = kind;
    this.code = code;
    this.status = status ?? null;
    this.requestId = requestId;
  }
}

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  requestId: z.string().optional(),
});

const TRANSIENT_CLIENT_STATUSES = [408, 429];
const TIMEOUT_CODES: (string | undefined)[] = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

export function createForeignResponseError({ status }: AxiosResponse): ApiError {
  const message = `Response with status ${status} does not have the API's JSON body`;
  return new ApiError({ kind: 'foreignResponse', code: 'UNEXPECTED_REPLY', message, status });
}

export function toApiError(error: unknown): ApiError {
  if (isAxiosError(error) && error.response) {
    const body = errorBodySchema.safeParse(error.response.data);
    return body.success
      ? new ApiError({ ...body.data, kind: 'api', status: error.response.status })
      : createForeignResponseError(error.response);
  }
  if (isAxiosError(error) && TIMEOUT_CODES.includes(error.code)) {
    return new ApiError({ kind: 'timeout', code: 'TIMEOUT', message: 'Request timed out' });
  }
  return new ApiError({ kind: 'network', code: 'NO_CONNECTION', message: 'Connection failed' });
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** True when the API answered with a 4xx status that a repeat of the request would not change. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.kind !== 'api' || error.status === null) return false;
  return error.status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(error.status);
}
