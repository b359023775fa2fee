import { View } from 'react-native';
import Animated, {
  type DerivedValue,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';

import hedgehog from '@assets/games/waste/hedgehog.png';

import { Picture } from '@/games/quiz/Picture';
import type { Outcome } from '@/games/quiz/quizState';
import { getTimerProgress, type RoundTimer } from '@/games/quiz/usePausableTimer';
import { createStyles } from '@/styles';

const STRIDE_LENGTH = 13;
const SPEED_LINE_WIDTHS = [30, 38, 22];
/** Share of the feedback after which the hedgehog is back on its feet. */
const JUMP_END = 0.6;
const TUMBLE_END = 0.35;

interface HedgehogProps {
  size: number;
  distance: DerivedValue<number>;
  outcome: Outcome | undefined;
  feedbackTimer: RoundTimer;
}

/** Trots with the track, jumps after a correct sort and rolls over after a mistake. */
export function Hedgehog({ size, distance, outcome, feedbackTimer }: HedgehogProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const isCorrect = outcome === 'correct';

  const bodyStyle = useAnimatedStyle(() => {
    const stride = Math.sin((Math.PI * distance.get()) / STRIDE_LENGTH);
    const feedbackProgress = isMotionReduced ? 0 : getTimerProgress(feedbackTimer);
    const reactionEnd = isCorrect ? JUMP_END : TUMBLE_END;
    const reaction = interpolate(feedbackProgress, [0, reactionEnd], [0, 1], 'clamp');
    const jumpHeight = Math.sin(Math.PI * reaction) * size * (isCorrect ? 0.4 : 0.2);
    return {
      transform: [
        { translateY: -3 * Math.abs(stride) - jumpHeight },
        { rotate: `${2 * stride + (isCorrect ? 0 : 360 * reaction)}deg` },
      ],
    };
  });
  const speedLinesStyle = useAnimatedStyle(() => ({
    opacity: 0.65 + 0.25 * Math.sin(distance.get() / STRIDE_LENGTH),
  }));

  return (
    <View>
      <Animated.View style={[styles.speedLines, speedLinesStyle]}>
        {SPEED_LINE_WIDTHS.map((width) => (
          <View key={width} style={[styles.speedLine, { width }]} />
        ))}
      </Animated.View>
      <View style={styles.shadow} />
      <Animated.View style={bodyStyle}>
        <Picture source={hedgehog} size={size} />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  speedLines: {
    position: 'absolute',
    right: '102%',
    bottom: '20%',
    alignItems: 'flex-end',
    gap: 10,
  },
  speedLine: { height: 4, borderRadius: radii.round, backgroundColor: colors.surface },
  shadow: {
    position: 'absolute',
    right: '14%',
    bottom: '1%',
    left: '8%',
    height: 8,
    borderRadius: '50%',
    backgroundColor: colors.deepTrack,
    opacity: 0.12,
  },
}));
