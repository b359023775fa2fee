import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Progress } from '@/api/progress';
import { Avatar, LeafDrawing, RankBadge } from '@/components/art';
import { Gradient, PressableScale, ProgressBar, Text } from '@/components/base';
import { useFormat, useSession } from '@/hooks';
import { createStyles, useIsNarrow, useTheme } from '@/styles';

/** How far the statistic tiles reach up into the header. */
const HEADER_OVERLAP = 40;

interface RankHeaderProps {
  /** Undefined until it has loaded. */
  progress: Progress | undefined;
  onRankPress: () => void;
}

export function RankHeader({ progress, onRankPress }: RankHeaderProps) {
  const { t } = useTranslation('progress');
  const { colors } = useTheme();
  const styles = useStyles();
  const { user } = useSession();

  return (
    <View style={[styles.header, progress && styles.overlapped]}>
      <Gradient colors={[colors.deepGreen, colors.deepGreenLight]} />
      <LeafDrawing leafType="english-oak" size={150} style={styles.leaf} />
      {progress ? (
        <RankSummary progress={progress} onPress={onRankPress} />
      ) : (
        <View style={styles.top}>
          <Avatar userId={user.id} size={72} />
          <View style={styles.texts}>
            <Text variant="overline" color="onDeepMuted">
              {t('title')}
            </Text>
            <Text role="heading" variant="title" color="onDeep">
              {user.displayName}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

function RankSummary({ progress, onPress }: { progress: Progress; onPress: () => void }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const { formatNumber } = useFormat();
  const { user } = useSession();
  const isNarrow = useIsNarrow();
  const { rank, nextRank, ranks, rankPoints } = progress;
  const rankName = t(`ranks.${rank.id}`);
  const position = t('rankPosition', {
    name: user.displayName,
    number: rank.number,
    total: ranks.length,
  });

  return (
    <>
      <View style={styles.top}>
        <PressableScale accessibilityLabel={t('showRanks')} onPress={onPress}>
          <RankBadge rank={rank.id} size={isNarrow ? 88 : 110} />
        </PressableScale>
        <View style={styles.texts}>
          <Text variant="overline" color="onDeepMuted" maxFontSizeMultiplier={1.4}>
            {position}
          </Text>
          <Text role="heading" variant="title" color="onDeep">
            {rankName}
          </Text>
          <Text color="onDeep" maxFontSizeMultiplier={1.4}>
            {nextRank ? (
              <Trans
                t={t}
                i18nKey="nextGoal"
                count={nextRank.minPoints - rankPoints}
                values={{ rank: t(`ranks.${nextRank.id}`) }}
                components={{
                  points: (
                    <Text variant="subtitle" color="rewardOnDeep" maxFontSizeMultiplier={1.4} />
                  ),
                }}
              />
            ) : (
              t('topRank')
            )}
          </Text>
        </View>
      </View>
      <ProgressBar
        tone="reward"
        height={10}
        value={nextRank ? (rankPoints - rank.minPoints) / (nextRank.minPoints - rank.minPoints) : 1}
        accessibilityLabel={t('rankProgress')}
      />
      <View style={styles.scale}>
        <Text
          variant="caption"
          color="onDeepMuted"
          style={styles.threshold}
          maxFontSizeMultiplier={1.3}
        >
          {`${rankName} ·\u00a0${formatNumber(rank.minPoints)}`}
        </Text>
        <Text variant="captionStrong" color="onDeep" maxFontSizeMultiplier={1.3}>
          {t('points', { count: rankPoints })}
        </Text>
        {nextRank && (
          <Text
            variant="caption"
            color="onDeepMuted"
            align="right"
            style={styles.threshold}
            maxFontSizeMultiplier={1.3}
          >
            {`${t(`ranks.${nextRank.id}`)} ·\u00a0${formatNumber(nextRank.minPoints)}`}
          </Text>
        )}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  header: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    marginBottom: spacing.md,
    overflow: 'hidden',
    backgroundColor: colors.deepGreen,
  },
  overlapped: { paddingBottom: HEADER_OVERLAP + spacing.ms, marginBottom: -HEADER_OVERLAP },
  leaf: {
    position: 'absolute',
    top: 0,
    right: -44,
    opacity: 0.14,
    transform: [{ rotate: '-24deg' }],
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 96 },
  texts: { flex: 1, gap: 2 },
  scale: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  threshold: { flexShrink: 1 },
}));
