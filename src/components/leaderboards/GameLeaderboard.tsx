import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, Notice, Text } from '@/components/base';
import type { GameId } from '@/games/frame/types';
import { useFormat } from '@/hooks';
import { useDailyLeaderboardQuery } from '@/hooks/games/useDailyLeaderboardQuery';
import { useGamesSummaryQuery } from '@/hooks/games/useGamesSummaryQuery';

import { LeaderboardView } from './LeaderboardView';

export function GameLeaderboard({ game }: { game: GameId }) {
  const { t } = useTranslation(['community', 'games']);
  const navigation = useNavigation();
  const { formatTime } = useFormat();
  const query = useDailyLeaderboardQuery(game);
  const resetsAt = useGamesSummaryQuery().data?.resetsAt;
  const playAction = {
    label: t('leaderboards.play'),
    icon: 'play',
    onPress: () => navigation.navigate('Game', { game }),
  } as const;

  return (
    <LeaderboardView
      query={query}
      formatScore={(score) => t(`games:scoreWithUnit.${game}`, { count: score })}
      notice={
        resetsAt ? (
          <Text variant="caption">
            {t('leaderboards.gameResets', { time: formatTime(resetsAt) })}
          </Text>
        ) : null
      }
      unrankedNotice={
        <Notice icon="podium" message={t('leaderboards.gameUnranked')} action={playAction} />
      }
      empty={
        <EmptyState
          illustration="leaderboard"
          title={t('leaderboards.gameEmptyTitle')}
          message={t('leaderboards.gameEmptyMessage')}
          action={playAction}
        />
      }
    />
  );
}
