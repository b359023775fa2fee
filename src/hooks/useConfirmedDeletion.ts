import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { invalidateServerData } from '@/api/invalidateServerData';

import { useConfirm, useFeedback } from './useFeedback';
import type { MenuAction } from './useActionMenu';

interface DeletionOptions {
  texts: { action: string; title: string; message: string; done: string };
  deleteItem: () => Promise<void>;
  onDeleted?: () => void;
}

/** Returns a menu action that asks, deletes on the server and reports the result. */
export function useConfirmedDeletion({
  texts,
  deleteItem,
  onDeleted,
}: DeletionOptions): MenuAction {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const { showError, showSuccess } = useFeedback();
  const { mutate } = useMutation({
    mutationFn: deleteItem,
    onSuccess: () => {
      showSuccess(texts.done);
      void invalidateServerData(queryClient);
    },
    onError: (error) => showError(error),
  });

  async function confirmAndDelete() {
    const { title, message } = texts;
    if (await confirm({ title, message, confirmLabel: t('delete'), isDestructive: true })) {
      mutate(undefined, { onSuccess: () => onDeleted?.() });
    }
  }

  return {
    label: texts.action,
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: confirmAndDelete,
  };
}
