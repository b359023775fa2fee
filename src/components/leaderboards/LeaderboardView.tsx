import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Leaderboard } from '@/api/leaderboards';
import { Icon, ListCell, QueryState, Skeleton, SkeletonList } from '@/components/base';
import { usePullToRefresh, useRefetchOnFocus, useSession } from '@/hooks';
import { createStyles, useTheme } from '@/styles';

import { LeaderboardRow } from './LeaderboardRow';
import { getListRows } from './leaderboardRows';
import { OwnStanding } from './OwnStanding';
import { Podium, usePodiumSize } from './Podium';

interface LeaderboardViewProps {
  query: UseQueryResult<Leaderboard>;
  /** Formats a score with its unit. */
  formatScore: (score: number) => string;
  empty: ReactNode;
  /** Shown above the podium. */
  notice?: ReactNode;
  /** Shown below the podium, when the board has entries but none of the user's. */
  unrankedNotice?: ReactNode;
}

export function LeaderboardView({
  query,
  formatScore,
  empty,
  notice,
  unrankedNotice,
}: LeaderboardViewProps) {
  const styles = useStyles();
  const { user } = useSession();
  const { isRefreshing, onRefresh } = usePullToRefresh(query.refetch);
  useRefetchOnFocus(query.refetch);
  // A board on which nobody has scored has no winners to show.
  const leaderboard = query.data?.topEntries.some((entry) => entry.score > 0)
    ? query.data
    : undefined;

  return (
    <>
      <FlashList
        data={leaderboard && getListRows(leaderboard)}
        keyExtractor={(row) => row.entry.user.id}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        ListHeaderComponentStyle={!leaderboard && styles.fill}
        ListHeaderComponent={
          <View style={[styles.header, !leaderboard && styles.fill]}>
            {notice}
            <QueryState
              query={query}
              skeleton={<LeaderboardSkeleton />}
              isEmpty={() => !leaderboard}
              empty={empty}
            >
              {({ topEntries, ownEntry }) => (
                <>
                  <Podium entries={topEntries} formatScore={formatScore} />
                  {!ownEntry && unrankedNotice}
                </>
              )}
            </QueryState>
          </View>
        }
        renderItem={({ item: { entry, startsGroup, endsGroup }, index }) => (
          <>
            {startsGroup && index > 0 && (
              <View style={styles.gap}>
                <Icon name="dots-vertical" color="muted" />
              </View>
            )}
            <ListCell
              isFirst={startsGroup}
              isLast={endsGroup}
              isHighlighted={entry.user.id === user.id}
            >
              <LeaderboardRow entry={entry} formatScore={formatScore} />
            </ListCell>
          </>
        )}
      />
      {leaderboard && <OwnStanding leaderboard={leaderboard} formatScore={formatScore} />}
    </>
  );
}

function LeaderboardSkeleton() {
  const { radii } = useTheme();
  const { height } = usePodiumSize();
  return (
    <>
      <Skeleton height={height} radius={radii.card} />
      <SkeletonList rowCount={4} rowHeight={52} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  header: { gap: spacing.ms, paddingBottom: spacing.ms },
  fill: { flexGrow: 1 },
  gap: { alignItems: 'center', paddingVertical: spacing.xs },
}));
