import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/base/Icon';
import { useIsCompact } from '@/games/quiz/layout';
import { PopIn } from '@/games/quiz/PopIn';
import type { Outcome } from '@/games/quiz/quizState';
import { QuizText } from '@/games/quiz/QuizText';
import { createStyles, type Tone, tones, useTheme } from '@/styles';

import type { WasteRound } from './types';
import { WasteKindPicture } from './WasteKindPicture';

interface ItemCardProps {
  round: WasteRound;
  outcome: Outcome | undefined;
  isNewKind: boolean;
}

interface ItemStatus {
  label: string;
  icon: IconName;
  tone: Tone;
}

function useItemStatus({ round, outcome, isNewKind }: ItemCardProps): ItemStatus | null {
  const { t } = useTranslation('quiz');
  if (outcome === undefined) {
    return isNewKind
      ? { label: t('waste.newKind'), icon: 'star-four-points', tone: 'reward' }
      : null;
  }
  if (outcome === 'correct') {
    const label = t(isNewKind ? 'waste.addedToAtlas' : 'correct');
    return { label, icon: 'check-bold', tone: 'primary' };
  }
  return {
    label: t('waste.rightBin', { bin: t(`waste.bins.${round.bin}`) }),
    icon: outcome === 'timeout' ? 'timer-alert-outline' : 'arrow-down-bold',
    tone: 'report',
  };
}

/** Shows the item on the track close up, and then how it was sorted. */
export function ItemCard(props: ItemCardProps) {
  const { round } = props;
  const { t } = useTranslation('quiz');
  const { colors } = useTheme();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const status = useItemStatus(props);
  return (
    <PopIn style={[styles.card, isCompact ? styles.compactCard : styles.tallCard]}>
      <View style={styles.tail} />
      <WasteKindPicture slug={round.slug} size={isCompact ? 64 : 90} />
      <View style={isCompact ? styles.compactTexts : styles.tallTexts}>
        <QuizText
          role="heading"
          variant={isCompact ? 'subtitle' : 'section'}
          align={isCompact ? 'left' : 'center'}
        >
          {t(`waste.kinds.${round.slug}.name`)}
        </QuizText>
        {status && (
          <View style={[styles.status, { backgroundColor: colors[tones[status.tone].tint] }]}>
            <Icon name={status.icon} size={14} color={tones[status.tone].text} />
            <QuizText variant="small" color={tones[status.tone].text} style={styles.statusLabel}>
              {status.label}
            </QuizText>
          </View>
        )}
      </View>
    </PopIn>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    alignItems: 'center',
    borderRadius: radii.hero,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  tallCard: { width: 204, minHeight: 180, justifyContent: 'center', padding: spacing.ms },
  compactCard: { flexDirection: 'row', gap: spacing.sm, width: 272, padding: spacing.sm },
  tail: {
    position: 'absolute',
    right: 44,
    bottom: -8,
    width: 22,
    height: 22,
    borderRadius: 4,
    backgroundColor: colors.surface,
    transform: [{ rotate: '45deg' }],
  },
  tallTexts: { alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
  compactTexts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.control,
  },
  statusLabel: { flexShrink: 1 },
}));
