import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/base/Icon';
import { createStyles } from '@/styles';

import { useIsCompact } from './layout';
import { QuizText } from './QuizText';
import { getTimerProgress, type RoundTimer } from './usePausableTimer';

/** The bar turns orange when the time left falls to this share of the limit, in whole seconds. */
const WARNING_SHARE = 0.3;

export function TimerBar({ timer }: { timer: RoundTimer }) {
  const { t } = useTranslation('quiz');
  const styles = useStyles();
  const isCompact = useIsCompact();
  const totalSeconds = timer.durationMs / 1000;
  const [secondsLeft, setSecondsLeft] = useState(Math.ceil(totalSeconds));
  const isLow = secondsLeft <= Math.round(totalSeconds * WARNING_SHARE);

  useAnimatedReaction(
    () => Math.ceil((1 - getTimerProgress(timer)) * totalSeconds),
    (seconds, previousSeconds) => {
      if (seconds !== previousSeconds) scheduleOnRN(setSecondsLeft, seconds);
    },
  );
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${-100 * getTimerProgress(timer)}%` }],
  }));

  return (
    <View
      role="timer"
      accessibilityLabel={t('timeLeft')}
      style={[styles.bar, isCompact && styles.compactBar]}
    >
      <Icon name="timer-outline" size={20} color={isLow ? 'reportText' : 'heading'} />
      <View style={styles.track}>
        <Animated.View style={[styles.fill, isLow && styles.lowFill, fillStyle]} />
      </View>
      <QuizText variant="button" color={isLow ? 'reportText' : 'heading'} style={styles.seconds}>
        {`0:${String(secondsLeft).padStart(2, '0')}`}
      </QuizText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: 36,
    marginHorizontal: spacing.md,
    marginTop: spacing.sm,
    paddingHorizontal: 10,
    borderRadius: radii.round,
    backgroundColor: colors.glass,
    ...shadows.card,
  },
  compactBar: { height: 28, marginTop: spacing.xs },
  track: {
    flex: 1,
    height: 10,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  fill: { flex: 1, borderRadius: radii.round, backgroundColor: colors.primary },
  lowFill: { backgroundColor: colors.report },
  seconds: { minWidth: 36, textAlign: 'right' },
}));
