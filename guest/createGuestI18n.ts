import { createInstance, type i18n as I18n } from 'i18next';

import { DEFAULT_LANGUAGE, type Language } from '@/i18n/languages';
import deCommon from '@/i18n/locales/de/common.json';
import deGames from '@/i18n/locales/de/games.json';
import deQuiz from '@/i18n/locales/de/quiz.json';
import enCommon from '@/i18n/locales/en/common.json';
import enGames from '@/i18n/locales/en/games.json';
import enQuiz from '@/i18n/locales/en/quiz.json';

/** Bundles only the namespaces that the games use. */
export function createGuestI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources: {
      en: { common: enCommon, games: enGames, quiz: enQuiz },
      de: { common: deCommon, games: deGames, quiz: deQuiz },
    },
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
