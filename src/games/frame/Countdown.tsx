import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/base/Text';
import { createStyles } from '@/styles';

const COUNTDOWN_STEP_COUNT = 3;
const COUNTDOWN_STEP_MS = 650;

interface CountdownProps {
  onStep: () => void;
  onEnd: () => void;
}

export function Countdown({ onStep, onEnd }: CountdownProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const [count, setCount] = useState(COUNTDOWN_STEP_COUNT);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const beginStep = useEffectEvent(onStep);
  const endStep = useEffectEvent(() => (count > 1 ? setCount(count - 1) : onEnd()));
  useEffect(() => {
    beginStep();
    scale.set(withSequence(withTiming(1.18, { duration: 90 }), withSpring(1)));
    const timerId = setTimeout(() => endStep(), COUNTDOWN_STEP_MS);
    return () => clearTimeout(timerId);
  }, [count, scale]);

  return (
    <View style={styles.overlay}>
      <Animated.View
        accessible
        role="timer"
        aria-live="assertive"
        accessibilityLabel={t('countdown', { count })}
        style={[styles.disc, pulseStyle]}
      >
        <Text variant="display" color="onDeep" allowFontScaling={false} style={styles.count}>
          {count}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    bottom: '28%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  disc: {
    width: 120,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 5,
    borderColor: colors.onDeep,
    backgroundColor: colors.deepGreenLight,
    ...shadows.floating,
  },
  count: { fontSize: 60, lineHeight: 80 },
}));
