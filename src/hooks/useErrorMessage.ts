import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/i18n/getErrorMessage';

export function useErrorMessage(): (error: unknown) => string {
  const { i18n } = useTranslation();
  return useCallback((error) => getErrorMessage(i18n, error), [i18n]);
}
