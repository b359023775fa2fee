import { useTranslation } from 'react-i18next';

import { hasErrorCode, isRefusal } from '@/api/errors';
import { EmptyState, QueryState, Screen } from '@/components/base';
import { GameSession } from '@/components/games/GameSession';
import { useChallengeQuery } from '@/hooks/games/useChallenges';
import type { RootScreenProps } from '@/navigation/types';

export function ChallengeScreen({ navigation, route }: RootScreenProps<'Challenge'>) {
  const { t } = useTranslation(['games', 'common']);
  const query = useChallengeQuery(route.params.challengeId);
  const { data: challenge, error } = query;
  if (challenge) {
    return <GameSession key={challenge.id} game={challenge.game} challenge={challenge} />;
  }

  const isExpired = hasErrorCode(error, 'CHALLENGE_EXPIRED');
  return (
    <Screen title={t('challenge.screenTitle')}>
      {isRefusal(error) ? (
        <EmptyState
          illustration="deleted"
          title={t(isExpired ? 'challenge.overTitle' : 'common:notFound')}
          message={t(isExpired ? 'errors.CHALLENGE_EXPIRED' : 'errors.CHALLENGE_NOT_FOUND')}
          action={{
            label: t('challenge.toValley'),
            icon: 'gamepad-variant',
            onPress: () => navigation.popTo('Tabs', { screen: 'Games' }),
          }}
        />
      ) : (
        <QueryState query={query}>{() => null}</QueryState>
      )}
    </Screen>
  );
}
