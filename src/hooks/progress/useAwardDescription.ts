import { useTranslation } from 'react-i18next';

import type { LedgerEntry } from '@/api/progress';

interface AwardDescription {
  title: string;
  /** How the amount came about, such as "5 EIT + 90% boost". */
  explanation: string;
}

export function useAwardDescription(): (entry: LedgerEntry) => AwardDescription {
  const { t } = useTranslation('progress');

  function explainAmount({ reason, outcome, amount, baseAmount, boostPct }: LedgerEntry): string {
    if (reason === 'reversal') return t('history.reversal');
    if (reason === 'dailyTop5') return t('history.neverBoosted');
    if (outcome !== 'granted' && amount === 0) return t(`history.${outcome}`);
    return t(boostPct > 0 ? 'history.boosted' : 'history.unboosted', { baseAmount, boostPct });
  }

  return (entry) => ({
    title: t(`history.activities.${entry.activity}`),
    explanation: explainAmount(entry),
  });
}
