import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useFeedback } from '@/hooks';
import { useServices } from '@/services';
import type { SharedLink, ShareTarget } from '@/services/sharing';

interface ShareCardRequest {
  target: ShareTarget;
  cardView: View;
}

/** Captures the card, passes it to the target, and shows any failure. */
export function useShareCardMutation(link: SharedLink, onShared: () => void) {
  const { t } = useTranslation('sharing');
  const { crashReporter, sharing } = useServices();
  const { showError } = useFeedback();
  return useMutation({
    mutationFn: async ({ target, cardView }: ShareCardRequest) =>
      sharing.shareCard(target, { ...link, cardUri: await sharing.captureCard(cardView) }),
    onSuccess: (result) => (result === 'appMissing' ? showError(t('appMissing')) : onShared()),
    onError: (error) => {
      crashReporter.reportError(error);
      showError(t('failed'));
    },
  });
}
