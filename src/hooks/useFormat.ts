import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '@/i18n/formatters';
import { type Language, resolveLanguage } from '@/i18n/languages';
import { useServices } from '@/services';

export function useLanguage(): Language {
  return resolveLanguage([useTranslation().i18n.language]);
}

export function useFormat(): Formatters {
  const { clock } = useServices();
  const language = useLanguage();
  return useMemo(() => createFormatters(language, clock.now), [clock, language]);
}
