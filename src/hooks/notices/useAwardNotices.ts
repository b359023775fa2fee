import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { LedgerEntry } from '@/api/progress';
import { takeUnseenAwards } from '@/feedback/unseenAwards';
import { useFeedback, useSession } from '@/hooks';
import { useLiveEvent } from '@/hooks/live/useLiveEvent';
import { PROGRESS_QUERY_KEY, useLatestLedgerEntriesQuery } from '@/hooks/progress/progressQueries';
import { useAwardDescription } from '@/hooks/progress/useAwardDescription';
import { useServices } from '@/services';
import { CURRENT_USER_QUERY_KEY } from '@/session/contexts';

function sumAmounts(awards: readonly LedgerEntry[]): number {
  return awards.reduce((total, award) => total + award.amount, 0);
}

/**
 * Keeps the balance current and announces each award. Notices come from the ledger, not from the
 * live event, so that an award that arrived while the app was closed or offline is announced too.
 */
export function useAwardNotices(): void {
  const { t } = useTranslation('progress');
  const { clock, crashReporter, storage } = useServices();
  const queryClient = useQueryClient();
  const userId = useSession().user.id;
  const { showAward } = useFeedback();
  const describeAward = useAwardDescription();
  const { data: entries } = useLatestLedgerEntriesQuery();

  function refetchBalance() {
    void queryClient.invalidateQueries({ queryKey: CURRENT_USER_QUERY_KEY });
    void queryClient.invalidateQueries({ queryKey: PROGRESS_QUERY_KEY });
  }
  useLiveEvent('balanceChanged', refetchBalance);
  useLiveEvent('ready', refetchBalance);

  const announceAwards = useEffectEvent((awards: LedgerEntry[]) => {
    const dailyRewards = awards.filter((award) => award.reason === 'dailyTop5');
    if (dailyRewards.length > 0) {
      showAward({ amount: sumAmounts(dailyRewards), message: t('notices.dailyReward') });
    }

    const itemAwards = awards.filter((award) => award.reason !== 'dailyTop5');
    if (!itemAwards[0]) return;
    const { title, explanation } = describeAward(itemAwards[0]);
    const count = itemAwards.length;
    const singleMessage = itemAwards[0].boostPct > 0 ? `${title} · ${explanation}` : title;
    showAward({
      amount: sumAmounts(itemAwards),
      message: count === 1 ? singleMessage : t('notices.severalAwards', { total: count }),
    });
  });

  useEffect(() => {
    if (!entries) return;
    takeUnseenAwards(storage, userId, entries, clock.now()).then(
      (awards) => announceAwards(awards),
      crashReporter.reportError,
    );
  }, [clock, crashReporter, entries, storage, userId]);
}
