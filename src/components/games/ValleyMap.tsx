import Landscape from '@assets/games/valley/landscape.svg';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GamesSummary } from '@/api/games';
import { PressableScale, Skeleton, Text } from '@/components/base';
import { GameMascot } from '@/games/frame/GameMascot';
import type { GameId } from '@/games/frame/types';
import { GAME_IDS } from '@/games/gameIds';
import { createStyles } from '@/styles';
import { gameColors } from '@/styles/tokens/gameColors';

export const LANDSCAPE_SIZE = { width: 390, height: 700 };

/** The centre of each medallion, in the coordinates of landscape.svg. */
const STOP_POSITIONS: Record<GameId, { x: number; y: number }> = {
  flight: { x: 98, y: 190 },
  waste: { x: 290, y: 314 },
  leaf: { x: 94, y: 440 },
  size: { x: 282, y: 540 },
};
const STOP_WIDTH = 188;
const MEDALLION_SIZE = 84;
/** A larger sign would cover the next stop. */
const MAX_SIGN_FONT_SCALE = 1.2;

interface ValleyMapProps {
  width: number;
  games: GamesSummary['games'] | undefined;
  isLoading: boolean;
  onOpenGame: (game: GameId) => void;
}

export function ValleyMap({ width, games, isLoading, onOpenGame }: ValleyMapProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const scale = width / LANDSCAPE_SIZE.width;
  const height = LANDSCAPE_SIZE.height * scale;

  return (
    <View style={{ width, height }}>
      <View aria-hidden>
        <Landscape width={width} height={height} />
        <View style={styles.shade} />
      </View>
      {GAME_IDS.map((game) => {
        const name = t(`names.${game}`);
        const bestScore = games?.find((status) => status.game === game)?.bestScore;
        const status =
          bestScore === null ? t('valley.notPlayed') : t('valley.best', { score: bestScore });
        const { x, y } = STOP_POSITIONS[game];
        const stopWidth = STOP_WIDTH * scale;
        const medallionSize = MEDALLION_SIZE * scale;
        return (
          <PressableScale
            key={game}
            accessibilityLabel={games ? `${name}, ${status}` : name}
            onPress={() => onOpenGame(game)}
            style={[
              styles.stop,
              {
                width: stopWidth,
                left: x * scale - stopWidth / 2,
                top: y * scale - medallionSize / 2,
              },
            ]}
          >
            <View
              style={[
                styles.medallion,
                { width: medallionSize, height: medallionSize, backgroundColor: gameColors[game] },
              ]}
            >
              <GameMascot game={game} size={medallionSize * 0.7} />
            </View>
            <View style={styles.sign}>
              <Text variant="button" align="center" maxFontSizeMultiplier={MAX_SIGN_FONT_SCALE}>
                {name}
              </Text>
              {games && (
                <Text
                  variant={bestScore === null ? 'captionStrong' : 'caption'}
                  color={bestScore === null ? 'primary' : 'muted'}
                  align="center"
                  maxFontSizeMultiplier={MAX_SIGN_FONT_SCALE}
                >
                  {status}
                </Text>
              )}
              {isLoading && <Skeleton width={88} height={18} />}
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, shadows, spacing }) => ({
  shade: {
    ...StyleSheet.absoluteFill,
    backgroundColor: isDark ? gameColors.nightShade : undefined,
  },
  stop: { position: 'absolute', alignItems: 'center' },
  medallion: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 5,
    borderColor: colors.surface,
    ...shadows.floating,
  },
  sign: {
    alignItems: 'center',
    minWidth: '72%',
    marginTop: -6,
    paddingVertical: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
}));
