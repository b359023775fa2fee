import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/hooks';
import { useLiveEvent } from '@/hooks/live/useLiveEvent';

/** Prompts the user to check the species that the server has filled in for one of their scans. */
export function useRecognitionNotice(): void {
  const { t } = useTranslation('trees');
  const { showInfo } = useFeedback();
  useLiveEvent('speciesRecognised', () => showInfo(t('species.recognisedNotice')));
}
