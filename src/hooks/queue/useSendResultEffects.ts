import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidateServerData } from '@/api/invalidateServerData';
import { useErrorMessage, useFeedback, useSession } from '@/hooks';
import type { SendResult } from '@/queue';

import { useUploadQueue } from './useUploadQueue';

/** Items that are sent within this time share one refetch. */
const INVALIDATION_DELAY_MS = 300;

/** Refreshes server data after a send, and reports results. Awards arrive as live events. */
export function useSendResultEffects(): void {
  const { t } = useTranslation('queue');
  const queue = useUploadQueue();
  const queryClient = useQueryClient();
  const { signOut } = useSession();
  const { showError, showInfo } = useFeedback();
  const getErrorMessage = useErrorMessage();

  const reportResult = useEffectEvent(({ item, record, error }: SendResult) => {
    const outcome = record?.award?.outcome;
    if (outcome === 'dailyLimit' || outcome === 'photoReused') {
      showInfo(t(`unrewarded.${outcome}`), t(`sentTitle.${item.kind}`));
    } else if (error?.type === 'unauthorised') {
      void signOut();
    } else if (item.state === 'failed') {
      showError(t(`failedNotice.${item.kind}`, { reason: getErrorMessage(error) }));
    }
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = queue.subscribeToResults((result) => {
      reportResult(result);
      if (!result.record) return;
      timer ??= setTimeout(() => {
        timer = undefined;
        void invalidateServerData(queryClient);
      }, INVALIDATION_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [queue, queryClient]);
}
