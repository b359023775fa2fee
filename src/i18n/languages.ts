export const LANGUAGES = ['en', 'de'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

function isLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first supported entry of `languageCodes`, or the default language. */
export function resolveLanguage(languageCodes: readonly string[]): Language {
  return languageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}
