import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import { createApiClient } from './client';

const TOKEN = 'secret-token';

function replyWith(status: number, data: unknown): AxiosAdapter {
  return async (config) => {
    const response = { status, statusText: '', headers: {}, config, data };
    if (status >= 400) throw new AxiosError('Request failed', undefined, config, null, response);
    return response;
  };
}

function failWith(code: string): AxiosAdapter {
  return (config) => Promise.reject(new AxiosError('No response', code, config));
}

function createClient(adapter: AxiosAdapter) {
  const callbacks = { onUnauthorized: jest.fn(), onServerError: jest.fn() };
  const baseUrl = 'https://api.example.org';
  return {
    client: createApiClient({ baseUrl, adapter, getToken: () => TOKEN, ...callbacks }),
    ...callbacks,
  };
}

const buildErrorBody = (code: string) => ({ code, message: 'Refused', requestId: 'a1b2' });

it('sends the token as a bearer header', async () => {
  const { config } = await createClient(replyWith(204, '')).client.get('/me');
  expect((config as InternalAxiosRequestConfig).headers.Authorization).toBe(`Bearer ${TOKEN}`);
});

it('repeats the key of a list parameter', () => {
  const { client } = createClient(replyWith(204, ''));
  expect(client.getUri({ url: '/map', params: { type: ['tree', 'report'] } })).toMatch(
    /\?type=tree&type=report$/,
  );
});

it('rejects with the code and status of an API error', async () => {
  const { client } = createClient(replyWith(409, buildErrorBody('ALREADY_GUARDED')));
  await expect(client.get('/me')).rejects.toMatchObject({
    kind: 'api',
    status: 409,
    code: 'ALREADY_GUARDED',
  });
});

it.each([
  [AxiosError.ECONNABORTED, 'timeout'],
  [AxiosError.ETIMEDOUT, 'timeout'],
  [AxiosError.ERR_NETWORK, 'network'],
])('maps the axios code %s to the kind %s', async (code, kind) => {
  await expect(createClient(failWith(code)).client.get('/me')).rejects.toMatchObject({
    kind,
    status: null,
  });
});

it.each([200, 403, 502])(
  'treats an HTML page with status %d as a foreign response',
  async (status) => {
    const { client } = createClient(replyWith(status, '<html>Log in to the Wi-Fi</html>'));
    await expect(client.get('/me')).rejects.toMatchObject({ kind: 'foreignResponse', status });
  },
);

it('calls onUnauthorized for a 401 from the API', async () => {
  const { client, onUnauthorized } = createClient(replyWith(401, buildErrorBody('UNAUTHORISED')));
  await expect(client.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it('does not call onUnauthorized for a 401 from a captive portal', async () => {
  const { client, onUnauthorized } = createClient(replyWith(401, '<html></html>'));
  await expect(client.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('passes a server error to onServerError without the URL or the token', async () => {
  const { client, onServerError } = createClient(replyWith(500, buildErrorBody('INTERNAL_ERROR')));
  await expect(client.get('/map?bbox=16.37')).rejects.toMatchObject({ status: 500 });
  const report = JSON.stringify(onServerError.mock.calls);
  expect(report).toContain('INTERNAL_ERROR');
  expect(report).not.toMatch(new RegExp(`bbox|${TOKEN}`));
});
