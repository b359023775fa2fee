import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AREA_SCOPES, type AreaScope } from '@/api/leaderboards';
import { Chip, ChipRow } from '@/components/base';
import { AreaLeaderboard } from '@/components/leaderboards/AreaLeaderboard';
import { GameLeaderboard } from '@/components/leaderboards/GameLeaderboard';
import { GAME_IDS, isGameId } from '@/games/gameIds';
import { useSession } from '@/hooks';
import type { TabScreenProps } from '@/navigation/types';
import { createStyles } from '@/styles';

type CommunityProps = TabScreenProps<'Community'>;

export function LeaderboardsSegment() {
  const { t } = useTranslation(['community', 'games']);
  const styles = useStyles();
  const navigation = useNavigation<CommunityProps['navigation']>();
  const requestedBoard = useRoute<CommunityProps['route']>().params?.board;
  const { homeArea } = useSession().user;

  const scopes: readonly [AreaScope, ...AreaScope[]] = homeArea ? AREA_SCOPES : ['world'];
  const boards = [...scopes, ...GAME_IDS];
  const selectedBoard = boards.find((board) => board === requestedBoard) ?? scopes[0];

  return (
    <>
      <ChipRow isInsidePadding={false} style={styles.chips}>
        {boards.map((board) => (
          <Chip
            key={board}
            label={isGameId(board) ? t(`games:names.${board}`) : t(`leaderboards.scopes.${board}`)}
            isSelected={board === selectedBoard}
            onPress={() => navigation.setParams({ board })}
          />
        ))}
      </ChipRow>
      {isGameId(selectedBoard) ? (
        <GameLeaderboard key={selectedBoard} game={selectedBoard} />
      ) : (
        <AreaLeaderboard key={selectedBoard} scope={selectedBoard} />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chips: { marginTop: spacing.xs, marginBottom: spacing.sm },
}));
