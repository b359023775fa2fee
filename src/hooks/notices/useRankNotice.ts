import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/hooks';
import { useProgressQuery } from '@/hooks/progress/progressQueries';

/** Announces a rank that is higher than any seen since the app started. */
export function useRankNotice(): void {
  const { t } = useTranslation('progress');
  const { showSuccess } = useFeedback();
  const rank = useProgressQuery().data?.rank;
  const highestRankNumberRef = useRef<number>(undefined);

  useEffect(() => {
    if (!rank) return;
    highestRankNumberRef.current ??= rank.number;
    if (rank.number <= highestRankNumberRef.current) return;
    highestRankNumberRef.current = rank.number;
    showSuccess(t('notices.newRankMessage'), t('notices.newRank', { rank: t(`ranks.${rank.id}`) }));
  }, [rank, showSuccess, t]);
}
