import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnUI } from 'react-native-worklets';

import { Icon, type IconName } from '@/components/base/Icon';
import { Text } from '@/components/base/Text';
import { formatDuration } from '@/i18n/formatDuration';
import { createStyles, spacing } from '@/styles';

import { GameHud, HudPill } from '../frame/GameHud';
import { useGameKeys } from '../frame/GameKeys';
import type { GameViewProps } from '../frame/types';
import { FlightWorld } from './FlightWorld';
import { getFlightPlay } from './frameLoop';
import { useFlightLoop } from './useFlightLoop';

const FLAP_KEYS = [' ', 'ArrowUp', 'w'];
/** Covers the fall animation, so that late flap taps cannot press the Result screen's buttons. */
const ENDING_DURATION_MS = 1200;

export function FlightGame(props: GameViewProps<'flight'>) {
  const { setup, isRunning, target, onPause, onProgress, onFinish, playHaptic } = props;
  const { t } = useTranslation('games');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { loop, status, requestFlap } = useFlightLoop(setup, isRunning);
  const { acornCount, remainingSeconds, hasFlapped, hasCollided, isFinished } = status;

  const tapGesture = useMemo(
    () => Gesture.Tap().withTestId('flap').onTouchesDown(requestFlap),
    [requestFlap],
  );
  useGameKeys((key) => {
    if (FLAP_KEYS.includes(key)) requestFlap();
  });

  useEffect(() => {
    if (acornCount > 0) playHaptic('tap');
  }, [acornCount, playHaptic]);
  useEffect(() => {
    if (!isRunning) onProgress(getFlightPlay(loop.get()));
  }, [isRunning, loop, onProgress]);

  const finishFlight = useEffectEvent(() => onFinish(getFlightPlay(loop.get())));
  useEffect(() => {
    if (!isFinished) return;
    playHaptic(hasCollided ? 'failure' : 'success');
    const timerId = setTimeout(() => finishFlight(), ENDING_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [hasCollided, isFinished, playHaptic]);

  const timeText = formatDuration(remainingSeconds);
  const hintStyle = { alignSelf: 'center', marginBottom: insets.bottom + spacing.lg } as const;
  return (
    <View style={styles.screen}>
      <FlightWorld loop={loop} route={setup} hasCollided={hasCollided} />
      <GestureDetector gesture={tapGesture}>
        <View
          accessible
          role="button"
          accessibilityLabel={t('flight.flap')}
          onAccessibilityTap={() => scheduleOnUI(requestFlap)}
          collapsable={false}
          testID="flap"
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      <GameHud
        score={acornCount}
        label={t('flight.acorns')}
        hasScoreBackdrop
        onPause={onPause}
        trailing={
          <HudPill accessibilityLabel={t('flight.timeLeft', { time: timeText })}>
            <Icon name="timer-outline" size={20} />
            <Text variant="label" maxFontSizeMultiplier={1.2} style={styles.time}>
              {timeText}
            </Text>
          </HudPill>
        }
      />
      {target && (
        <Badge
          icon="trophy"
          text={t(`flight.${acornCount > target.score ? 'passed' : 'target'}.${target.kind}`, {
            score: target.score,
          })}
          style={styles.target}
        />
      )}
      <View style={styles.spacer} />
      {!hasFlapped && !isFinished && (
        <Badge icon="gesture-tap" text={t('flight.hint')} style={hintStyle} />
      )}
      {isFinished && !hasCollided && (
        <Badge icon="flag-checkered" text={t('flight.finished')} style={hintStyle} />
      )}
    </View>
  );
}

function Badge({ icon, text, style }: { icon: IconName; text: string; style: ViewStyle }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <Icon name={icon} size={18} color="rewardOnDeep" />
      <Text variant="label" color="onDeep" maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  screen: { flex: 1, backgroundColor: colors.deepGreen },
  spacer: { flex: 1, pointerEvents: 'none' },
  time: { fontVariant: ['tabular-nums'] },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.darkGlassRim,
    backgroundColor: colors.darkGlass,
    pointerEvents: 'none',
  },
  target: { alignSelf: 'flex-start', marginTop: spacing.sm, marginLeft: spacing.md },
}));
