import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type ConfirmOptions, OverlayContext } from '@/feedback/overlayStore';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { useServices } from '@/services';
import { useRequiredContext } from '@/utils/useRequiredContext';

interface Feedback {
  showSuccess: (text: string, title?: string) => void;
  showInfo: (text: string, title?: string) => void;
  /** Takes a thrown value or a translated text. The card stays until it is dismissed. */
  showError: (error: unknown) => void;
  showAward: (award: { amount: number; message?: string }) => void;
}

/** Shows the status card. */
export function useFeedback(): Feedback {
  const { showMessage } = useRequiredContext(OverlayContext, 'AppProviders');
  const { haptics } = useServices();
  const { i18n } = useTranslation();
  return useMemo<Feedback>(
    () => ({
      showSuccess: (text, title) => showMessage({ kind: 'success', title, text }),
      showInfo: (text, title) => showMessage({ kind: 'info', title, text }),
      showError: (error) => {
        haptics.play('refusal');
        const text = typeof error === 'string' ? error : getErrorMessage(i18n, error);
        showMessage({ kind: 'error', text });
      },
      showAward: ({ amount, message }) => {
        haptics.play('reward');
        showMessage({ kind: 'award', title: i18n.t('eitGain', { amount }), text: message });
      },
    }),
    [haptics, i18n, showMessage],
  );
}

/** Returns a function that opens the confirmation dialog and resolves with the answer. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  return useRequiredContext(OverlayContext, 'AppProviders').requestConfirmation;
}
