import { createContext, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveLanguage } from '@/i18n/languages';
import { useServices } from '@/services';

import { DEFAULT_SETTINGS, loadSettings, saveSettings, type Settings } from './settingsStorage';

export interface SettingsState {
  settings: Settings;
  /** Takes effect once it is stored, since the background task reads the stored settings. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export const SettingsContext = createContext<SettingsState | null>(null);

/** Renders nothing until the stored settings are read, and keeps i18next on their language. */
export function SettingsProvider({ children }: { children: ReactNode }) {
  const { crashReporter, locale, storage } = useServices();
  const { i18n } = useTranslation();
  const [settings, setSettings] = useState<Settings>();

  useEffect(() => {
    loadSettings(storage).then(setSettings, (error: unknown) => {
      crashReporter.reportError(error);
      setSettings(DEFAULT_SETTINGS);
    });
  }, [crashReporter, storage]);

  const language = settings?.language ?? resolveLanguage(locale.getLanguageCodes());
  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  const state = useMemo(
    () =>
      settings && {
        settings,
        updateSettings: async (changes: Partial<Settings>) => {
          const nextSettings = { ...settings, ...changes };
          await saveSettings(storage, nextSettings);
          setSettings(nextSettings);
        },
      },
    [settings, storage],
  );

  return state ? <SettingsContext value={state}>{children}</SettingsContext> : null;
}
