import type { i18n as I18n } from 'i18next';
import { z } from 'zod';

import { resolveLanguage } from './languages';
import { en } from './locales/en';

/** An `ApiError`, or a stored copy of one. */
const codedErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  status: z.number().nullish(),
});

/** Each namespace translates the codes of its own area, under its `errors` key. */
function findTranslation(i18n: I18n, code: string): string | undefined {
  const language = resolveLanguage([i18n.language]);
  return Object.keys(en)
    .map((namespace): unknown => i18n.getResource(language, namespace, `errors.${code}`))
    .find((translation) => typeof translation === 'string');
}

/** Describes any thrown value in the user's language. A server failure ends in a short code. */
export function getErrorMessage(i18n: I18n, error: unknown): string {
  const { data: codedError } = codedErrorSchema.safeParse(error);
  if (!codedError) return i18n.t('unexpectedError');

  const { code, message, status } = codedError;
  if (status && status >= 500) return i18n.t('serverError', { status });
  // Only the API writes `message` for users. A native module's error has a code but no status.
  return findTranslation(i18n, code) ?? (status ? message : i18n.t('unexpectedError'));
}
