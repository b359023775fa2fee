import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/base/Icon';
import { PressableScale } from '@/components/base/PressableScale';
import { createStyles } from '@/styles';

import { PopIn } from './PopIn';
import type { ChoiceState } from './quizState';

const SHAKE_OFFSETS = [-8, 8, -5, 5, 0];
const HOP_OFFSETS = [-8, 0];

interface ChoiceButtonProps {
  accessibilityLabel: string;
  state: ChoiceState;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function animateThrough(offsets: number[], stepDurationMs: number) {
  const timing = { duration: stepDurationMs, easing: Easing.inOut(Easing.sin) };
  return withSequence(...offsets.map((offset) => withTiming(offset, timing)));
}

/** A tile that fills its share of a row. It hops when it is right and shakes when it is wrong. */
export function ChoiceButton(props: ChoiceButtonProps) {
  const { accessibilityLabel, state, onPress, style, children } = props;
  const styles = useStyles();
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const isRight = state === 'correct' || state === 'solution';
  const isWrong = state === 'wrong';

  useEffect(() => {
    if (isWrong) offsetX.set(animateThrough(SHAKE_OFFSETS, 55));
    if (isRight) offsetY.set(animateThrough(HOP_OFFSETS, 130));
  }, [isRight, isWrong, offsetX, offsetY]);
  const motionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }],
  }));

  return (
    <Animated.View style={[styles.cell, motionStyle]}>
      <PressableScale
        accessibilityLabel={accessibilityLabel}
        onPress={() => onPress()}
        style={[styles.tile, style, isRight && styles.right, isWrong && styles.wrong]}
      >
        {children}
        {(isRight || isWrong) && (
          <PopIn style={[styles.mark, isWrong && styles.wrongMark]}>
            <Icon name={isRight ? 'check-bold' : 'close-thick'} size={16} color="onPrimary" />
          </PopIn>
        )}
      </PressableScale>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  cell: { flex: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 2,
    borderBottomWidth: 5,
    borderColor: colors.surface,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  right: {
    borderColor: colors.primary,
    borderBottomColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  wrong: {
    borderColor: colors.error,
    borderBottomColor: colors.error,
    backgroundColor: colors.errorTint,
  },
  mark: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  wrongMark: { backgroundColor: colors.error },
}));
