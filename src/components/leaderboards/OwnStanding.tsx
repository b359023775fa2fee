import { useTranslation } from 'react-i18next';

import type { Leaderboard } from '@/api/leaderboards';
import { Card } from '@/components/base';
import { useFormat } from '@/hooks';
import { createStyles } from '@/styles';

import { LeaderboardRow } from './LeaderboardRow';
import { findEntryAbove } from './leaderboardRows';

interface OwnStandingProps {
  leaderboard: Leaderboard;
  formatScore: (score: number) => string;
}

/** The user's own row, pinned below the list, with the distance to the next position. */
export function OwnStanding({ leaderboard, formatScore }: OwnStandingProps) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const { formatOrdinal } = useFormat();
  const { ownEntry } = leaderboard;
  if (!ownEntry) return null;

  function describeGap(ownScore: number): string {
    const entryAbove = findEntryAbove(leaderboard);
    if (!entryAbove) return t('leaderboards.leading');
    const { position } = entryAbove;
    const ordinal = formatOrdinal(position);
    const gap = entryAbove.score - ownScore;
    return gap === 0
      ? t('leaderboards.level', { position, ordinal })
      : t('leaderboards.behind', { gap: formatScore(gap), position, ordinal });
  }

  return (
    <Card padding="none" style={styles.card}>
      <LeaderboardRow
        entry={ownEntry}
        formatScore={formatScore}
        detail={describeGap(ownEntry.score)}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: {
    marginHorizontal: spacing.md,
    marginVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.inset,
  },
}));
