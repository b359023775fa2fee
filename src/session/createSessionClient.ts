import { type ApiClient, createApiClient } from '@/api/client';
import type { Services } from '@/services';

/** Creates the client of one token, or the anonymous client for a null `token`. */
export function createSessionClient(
  { config, crashReporter, transport }: Pick<Services, 'config' | 'crashReporter' | 'transport'>,
  token: string | null,
  onUnauthorized?: () => void,
): ApiClient {
  return createApiClient({
    baseUrl: config.apiUrl,
    adapter: transport.httpAdapter,
    getToken: () => token,
    onUnauthorized,
    onServerError: ({ code, requestId }) => crashReporter.reportServerError({ code, requestId }),
  });
}
