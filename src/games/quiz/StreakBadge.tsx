import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { createStyles } from '@/styles';

import { PopIn } from './PopIn';
import { getStreakLength, type Outcome } from './quizState';
import { QuizText } from './QuizText';

const MIN_STREAK_LENGTH = 3;

interface StreakBadgeProps {
  outcomes: readonly Outcome[];
  style?: StyleProp<ViewStyle>;
}

export function StreakBadge({ outcomes, style }: StreakBadgeProps) {
  const { t } = useTranslation('quiz');
  const styles = useStyles();
  const streakLength = getStreakLength(outcomes);
  if (streakLength < MIN_STREAK_LENGTH) return null;
  return (
    <PopIn key={streakLength} style={[styles.badge, style]}>
      <Icon name="fire" size={16} color="onReward" />
      <QuizText variant="captionStrong" color="onReward">
        {t('streak', { count: streakLength })}
      </QuizText>
    </PopIn>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    paddingLeft: spacing.sm,
    paddingRight: spacing.ms,
    borderRadius: radii.round,
    backgroundColor: colors.reward,
    ...shadows.card,
  },
}));
