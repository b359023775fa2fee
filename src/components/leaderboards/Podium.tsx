import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { LeaderboardEntry } from '@/api/leaderboards';
import { Avatar, Scene } from '@/components/art';
import { Icon, Text } from '@/components/base';
import { useUserName } from '@/hooks';
import { createStyles, spacing } from '@/styles';
import { medalColors } from '@/styles/tokens/medalColors';

/** Sizes and positions are in the units of the podium drawing. */
const SCENE_SIZE = { width: 358, height: 252 };
const COLUMN_WIDTH = 110;
const BLOCKS = [
  { centreX: 179, topY: 160, avatarSize: 66 },
  { centreX: 66, topY: 184, avatarSize: 54 },
  { centreX: 292, topY: 194, avatarSize: 54 },
];
const MAX_WIDTH = 440;

interface PodiumProps {
  entries: readonly LeaderboardEntry[];
  formatScore: (score: number) => string;
}

export function usePodiumSize() {
  const width = Math.min(useWindowDimensions().width - 2 * spacing.md, MAX_WIDTH);
  const scale = width / SCENE_SIZE.width;
  return { width, height: SCENE_SIZE.height * scale, scale };
}

export function Podium({ entries, formatScore }: PodiumProps) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const getUserName = useUserName();
  const { width, height, scale } = usePodiumSize();

  return (
    <Scene name="podium" style={[styles.scene, { width, height }]}>
      {BLOCKS.map(({ centreX, topY, avatarSize }, index) => {
        const entry = entries[index];
        return (
          <View
            key={centreX}
            style={[
              styles.column,
              { left: (centreX - COLUMN_WIDTH / 2) * scale, width: COLUMN_WIDTH * scale },
            ]}
          >
            {entry && (
              <View
                accessible
                role="group"
                accessibilityLabel={t('leaderboards.entryLabel', {
                  position: entry.position,
                  name: getUserName(entry.user),
                  score: formatScore(entry.score),
                })}
                style={styles.winner}
              >
                {index === 0 && <Icon name="crown" size={28 * scale} color="rewardOnDeep" />}
                <View style={[styles.ring, { borderColor: medalColors[index] }]}>
                  <Avatar userId={entry.user.id} size={avatarSize * scale} />
                </View>
                <Text
                  variant="button"
                  color="onDeep"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1}
                  style={styles.name}
                >
                  {getUserName(entry.user)}
                </Text>
                <Text
                  variant="caption"
                  color="onDeepMuted"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1}
                >
                  {formatScore(entry.score)}
                </Text>
              </View>
            )}
            <View aria-hidden style={[styles.block, { height: height - topY * scale }]}>
              <Text variant="title" color="onReward" maxFontSizeMultiplier={1}>
                {index + 1}
              </Text>
            </View>
          </View>
        );
      })}
    </Scene>
  );
}

const useStyles = createStyles(({ radii }) => ({
  scene: { alignSelf: 'center', borderRadius: radii.card },
  column: { position: 'absolute', bottom: 0 },
  winner: { alignItems: 'center', paddingBottom: spacing.sm },
  ring: { marginBottom: 2, borderWidth: 3, borderRadius: radii.round },
  name: { maxWidth: '100%' },
  block: { alignItems: 'center', justifyContent: 'center', paddingTop: 10 },
}));
