import { useTranslation } from 'react-i18next';

import type { GamesSummary } from '@/api/games';
import { IconButton, ListGroup, ListRow, SectionHeader } from '@/components/base';
import { GameMascot } from '@/games/frame/GameMascot';
import { useFormat } from '@/hooks';
import { useShareChallenge } from '@/hooks/games/useChallenges';

export function OwnChallengeList({ challenges }: Pick<GamesSummary, 'challenges'>) {
  const { t } = useTranslation('games');
  const { formatDate } = useFormat();
  const shareChallenge = useShareChallenge();
  if (challenges.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('challenge.listTitle')} />
      <ListGroup>
        {challenges.map((challenge) => {
          const { id, game, challengerScore, playCount, bestScore, expiresAt } = challenge;
          const name = t(`names.${game}`);
          const score = t(`scoreWithUnit.${game}`, { count: challengerScore });
          const plays =
            playCount > 0
              ? t('challenge.plays', { count: playCount, bestScore })
              : t('challenge.notPlayed');
          return (
            <ListRow
              key={id}
              leading={<GameMascot game={game} size={40} />}
              title={t('challenge.listRow', { game: name, score })}
              subtitle={`${plays}\n${t('challenge.endsOn', { date: formatDate(expiresAt) })}`}
              trailing={
                <IconButton
                  icon="share-variant"
                  variant="plain"
                  accessibilityLabel={t('challenge.shareAgain', { game: name })}
                  onPress={() => shareChallenge(challenge)}
                />
              }
            />
          );
        })}
      </ListGroup>
    </>
  );
}
