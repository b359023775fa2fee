import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AreaScope } from '@/api/leaderboards';
import { EmptyState, Notice } from '@/components/base';
import { useScanAction, useSession } from '@/hooks';
import { useAreaLeaderboardQuery } from '@/hooks/leaderboards/useAreaLeaderboardQuery';

import { LeaderboardView } from './LeaderboardView';

export function AreaLeaderboard({ scope }: { scope: AreaScope }) {
  const { t } = useTranslation(['community', 'progress']);
  const navigation = useNavigation();
  const { user } = useSession();
  const scanAction = useScanAction();
  const query = useAreaLeaderboardQuery(scope);

  return (
    <LeaderboardView
      query={query}
      formatScore={(score) => t('progress:points', { count: score })}
      notice={
        !user.homeArea && (
          <Notice
            icon="home-map-marker"
            tone="reward"
            message={t('leaderboards.homeAreaPrompt')}
            action={{
              label: t('leaderboards.setHomeArea'),
              onPress: () => navigation.navigate('HomeArea'),
            }}
          />
        )
      }
      empty={
        <EmptyState
          illustration="leaderboard"
          title={t('leaderboards.emptyTitle')}
          message={t('leaderboards.emptyMessage')}
          action={scanAction}
        />
      }
    />
  );
}
