import { ZodError } from 'zod';

import { ApiError, isRefusal } from '@/api/errors';
import type { ConnectionType } from '@/services/network';

import { MediaFileMissingError } from './itemRequests';
import type { SendError } from './queueItem';

/** A reverse proxy sends these, with its own page, while the API is down. */
const GATEWAY_STATUSES = [502, 503, 504];

function getErrorType(error: ApiError, connectionType: ConnectionType): SendError['type'] {
  const { kind, code, status } = error;
  if (status === null) return connectionType === 'offline' ? 'offline' : 'transient';
  if (GATEWAY_STATUSES.includes(status)) return 'transient';
  if (kind === 'foreignResponse') return 'offline';
  if (status === 401) return 'unauthorised';
  if (code === 'MEDIA_KEY_UNAVAILABLE') return 'mediaKeyUnavailable';
  return isRefusal(error) ? 'refused' : 'transient';
}

/**
 * Returns null for an error that sending is not expected to raise. `connectionType` must be read
 * after the failure: it distinguishes a dropped connection from an unreachable network.
 */
export function classifySendError(
  error: unknown,
  connectionType: ConnectionType,
): SendError | null {
  if (error instanceof ApiError) {
    const { code, message, status } = error;
    return { type: getErrorType(error, connectionType), code, message, status };
  }
  if (error instanceof MediaFileMissingError) {
    return { type: 'refused', code: 'MEDIA_FILE_MISSING', message: error.message, status: null };
  }
  if (error instanceof ZodError) {
    const message = 'The response body does not match the API schema';
    return { type: 'offline', code: 'UNEXPECTED_REPLY', message, status: null };
  }
  return null;
}
