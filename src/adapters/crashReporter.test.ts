import * as Sentry from '@sentry/react-native';

import { createCrashReporter, redactEvent } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureMessage: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it('does not start Sentry without a DSN', () => {
  createCrashReporter(undefined);
  expect(Sentry.init).not.toHaveBeenCalled();
});

it('starts Sentry with no breadcrumbs and with redaction', () => {
  createCrashReporter('https://key@sentry.example/1');
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0, beforeSend: redactEvent }),
  );
});

it('reports a server error by its code and request ID', () => {
  createCrashReporter(undefined).reportServerError({ code: 'INTERNAL_ERROR', requestId: 'abc' });
  expect(Sentry.captureMessage).toHaveBeenCalledWith('Server error INTERNAL_ERROR', {
    level: 'error',
    tags: { requestId: 'abc' },
  });
});

it('drops the breadcrumbs, request, extra data and user of an event', () => {
  const event = redactEvent({
    type: undefined,
    release: '1.0.0',
    breadcrumbs: [{ message: 'GET /map?bbox=16,48,17,49' }],
    request: { url: '/trees/nearby?lat=48.2' },
    extra: { lat: 48.2 },
    user: { email: 'robin@example.org' },
  });
  expect(event).toEqual({ release: '1.0.0' });
});

it.each([
  ['No tree at 48.20817, -16.37382', 'No tree at [redacted], [redacted]'],
  ['GET /map?bbox=16,48,17,49 failed', 'GET /map[redacted] failed'],
  ['Cannot read file:///cache/photo.jpg', 'Cannot read [redacted]'],
  ['Cannot load data:image/jpeg;base64,AAAA', 'Cannot load [redacted]'],
])('redacts the exception message "%s"', (value, expectedValue) => {
  const event = redactEvent({ type: undefined, exception: { values: [{ value }] } });
  expect(event.exception?.values).toEqual([{ value: expectedValue }]);
});
