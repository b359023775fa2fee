import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightStatusBar, ListGroup, ListRow, QueryState, SkeletonList } from '@/components/base';
import { MissionsCard } from '@/components/progress/MissionsCard';
import { ProgressTiles } from '@/components/progress/ProgressTiles';
import { RankHeader } from '@/components/progress/RankHeader';
import { RanksSheet } from '@/components/progress/RanksSheet';
import { useFormat, usePullToRefresh, useRefetchOnFocus } from '@/hooks';
import { useProgressQuery } from '@/hooks/progress/progressQueries';
import { usePendingCount } from '@/hooks/queue';
import type { TabScreenProps } from '@/navigation/types';
import { createStyles, useTheme } from '@/styles';

export function MeScreen({ navigation }: TabScreenProps<'Me'>) {
  const { t } = useTranslation(['progress', 'friends', 'settings']);
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { formatNumber } = useFormat();
  const pendingCount = usePendingCount();
  const progressQuery = useProgressQuery();
  const { isRefreshing, onRefresh } = usePullToRefresh(progressQuery.refetch);
  const [areRanksVisible, setAreRanksVisible] = useState(false);
  const progress = progressQuery.data;
  useRefetchOnFocus(progressQuery.refetch);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <LightStatusBar />
      <View style={styles.topBackground} />
      <ScrollView
        contentContainerStyle={styles.scrollContent}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            tintColor={colors.onDeep}
          />
        }
      >
        <RankHeader progress={progress} onRankPress={() => setAreRanksVisible(true)} />
        <View style={styles.content}>
          <QueryState
            query={progressQuery}
            isCompact
            skeleton={<SkeletonList rowCount={3} rowHeight={84} />}
          >
            {(loadedProgress) => (
              <>
                <ProgressTiles progress={loadedProgress} />
                <MissionsCard missions={loadedProgress.missions} />
                <RanksSheet
                  progress={loadedProgress}
                  isVisible={areRanksVisible}
                  onClose={() => setAreRanksVisible(false)}
                />
              </>
            )}
          </QueryState>
          <ListGroup>
            <ListRow
              icon="cards-outline"
              title={t('rows.cards')}
              value={progress && formatNumber(progress.cardCount)}
              onPress={() => navigation.navigate('Cards')}
            />
            <ListRow
              icon="tree-outline"
              title={t('rows.trees')}
              value={progress && formatNumber(progress.treeCount)}
              onPress={() => navigation.navigate('MyTrees')}
            />
            <ListRow
              icon="account-multiple-outline"
              title={t('friends:title')}
              value={progress && formatNumber(progress.friendCount)}
              onPress={() => navigation.navigate('Friends')}
            />
            <ListRow
              icon="cloud-upload-outline"
              title={t('rows.queue')}
              badgeCount={pendingCount}
              onPress={() => navigation.navigate('WaitingToSend')}
            />
            <ListRow
              icon="cog-outline"
              title={t('settings:title')}
              onPress={() => navigation.navigate('Settings')}
            />
          </ListGroup>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1, backgroundColor: colors.background },
  /** Shows behind the status bar, and above the header while the user pulls to refresh. */
  topBackground: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: '50%',
    backgroundColor: colors.deepGreen,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.ms },
}));
