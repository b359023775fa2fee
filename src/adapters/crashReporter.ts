import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '@/services';

/** File and data URIs, query strings, and numbers as precise as a coordinate. */
const PRIVATE_TEXT = /\b(file|content|data):\S+|\?\S+=\S*|-?\d+\.\d{3,}/g;

function redactText(text: string | undefined): string | undefined {
  return text?.replace(PRIVATE_TEXT, '[redacted]');
}

/** Removes every part of `event` that can hold a photo, a position or a token. */
export function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { breadcrumbs, request, extra, user, ...keptFields } = event;
  const values = event.exception?.values?.map((exception) => ({
    ...exception,
    value: redactText(exception.value),
  }));
  return { ...keptFields, message: redactText(event.message), exception: values && { values } };
}

/** Without `dsn`, Sentry is not started and its capture calls do nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    // Breadcrumbs hold request URLs with coordinates. Native crashes bypass `beforeSend`, and
    // `maxBreadcrumbs` is the one filter that reaches the native SDKs.
    Sentry.init({ dsn, maxBreadcrumbs: 0, sendDefaultPii: false, beforeSend: redactEvent });
  }
  return {
    reportError: (error) => void Sentry.captureException(error),
    reportServerError: ({ code, requestId }) =>
      void Sentry.captureMessage(`Server error ${code}`, { level: 'error', tags: { requestId } }),
  };
}
