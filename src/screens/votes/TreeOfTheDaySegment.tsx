import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';

import { EmptyState, QueryState, SectionHeader, Skeleton, SkeletonList } from '@/components/base';
import { CandidateRow } from '@/components/votes/CandidateRow';
import { NoWinnerCard, WINNER_PICTURE_HEIGHT, WinnerCard } from '@/components/votes/WinnerCard';
import { useFormat, usePullToRefresh, useRefetchOnFocus, useScanAction } from '@/hooks';
import { useTreeOfTheDayQuery } from '@/hooks/votes/useVotes';
import { createStyles, useTheme } from '@/styles';

export function TreeOfTheDaySegment() {
  const { t } = useTranslation('votes');
  const { colors, radii } = useTheme();
  const styles = useStyles();
  const scanAction = useScanAction();
  const { formatTime } = useFormat();
  const query = useTreeOfTheDayQuery();
  const { isRefreshing, onRefresh } = usePullToRefresh(query.refetch);
  useRefetchOnFocus(query.refetch);

  return (
    <ScrollView
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.primary}
        />
      }
    >
      <QueryState
        query={query}
        skeleton={
          <>
            <Skeleton height={WINNER_PICTURE_HEIGHT} radius={radii.card} />
            <SkeletonList rowCount={4} rowHeight={82} />
          </>
        }
        isEmpty={({ winner, candidates }) => !winner && candidates.length === 0}
        empty={
          <EmptyState
            illustration="votes"
            title={t('empty.title')}
            message={t('empty.message')}
            action={scanAction}
          />
        }
      >
        {({ winner, candidates, votedTreeId, resetsAt }) => (
          <>
            {winner ? <WinnerCard winner={winner} /> : <NoWinnerCard />}
            <View style={styles.candidates}>
              <SectionHeader
                title={t('candidates')}
                detail={votedTreeId ? t('nextVote', { time: formatTime(resetsAt) }) : t('oneVote')}
              />
              {candidates.map((candidate) => (
                <CandidateRow
                  key={candidate.treeId}
                  candidate={candidate}
                  isVoted={candidate.treeId === votedTreeId}
                />
              ))}
              {candidates.length === 0 && (
                <EmptyState
                  isCompact
                  illustration="votes"
                  title={t('empty.title')}
                  message={t('empty.message')}
                />
              )}
            </View>
          </>
        )}
      </QueryState>
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  candidates: { gap: spacing.sm },
}));
