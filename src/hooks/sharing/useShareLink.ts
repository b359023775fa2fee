import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/hooks';
import { useServices } from '@/services';
import type { SharedLink } from '@/services/sharing';

/** Returns a function that opens the system sheet with a text and a link, and shows any failure. */
export function useShareLink(): (link: SharedLink) => void {
  const { t } = useTranslation('sharing');
  const { sharing } = useServices();
  const { showError } = useFeedback();
  return (link) => {
    sharing.shareLink(link).catch(() => showError(t('failed')));
  };
}
