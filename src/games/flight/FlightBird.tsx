import BirdBody from '@assets/games/flight/bird-body.svg';
import DazedBird from '@assets/games/flight/bird-dazed.svg';
import FrontWing from '@assets/games/flight/bird-front-wing.svg';
import RearWing from '@assets/games/flight/bird-rear-wing.svg';
import Sparkles from '@assets/games/flight/sparkles.svg';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/base/Text';

import { type FlightLoop, getBirdPosition } from './frameLoop';
import { BIRD_VIEW_X, MOVING_LAYER_STYLE } from './layout';
import { FLAP_VELOCITY, GROUND_Y, MAX_FALL_VELOCITY } from './simulation';

const BIRD_SIZE = { width: 85, height: 75 };
const WING_BEAT_TICKS = 16;
const PICKUP_TIMING = { duration: 450 };
const FALL_TIMING = { duration: 650, easing: Easing.in(Easing.back(1.2)) };
const LANDED_Y = GROUND_Y - 12;

interface FlightBirdProps {
  loop: SharedValue<FlightLoop>;
  hasCollided: boolean;
}

export function FlightBird({ loop, hasCollided }: FlightBirdProps) {
  const fall = useSharedValue(0);
  const pickup = useSharedValue(1);

  useEffect(() => {
    if (hasCollided) fall.set(withTiming(1, FALL_TIMING));
  }, [fall, hasCollided]);
  useAnimatedReaction(
    () => loop.get().state.acornCount,
    (acornCount, previousCount) => {
      if (acornCount <= (previousCount ?? 0)) return;
      pickup.set(0);
      pickup.set(withTiming(1, PICKUP_TIMING));
    },
  );

  const positionStyle = useAnimatedStyle(() => {
    const { y } = getBirdPosition(loop.get());
    return { transform: [{ translateY: y + (LANDED_Y - y) * fall.get() }] };
  });
  const tiltStyle = useAnimatedStyle(() => {
    const { velocity } = loop.get().state;
    const tilt = interpolate(velocity, [FLAP_VELOCITY, 0, MAX_FALL_VELOCITY], [-20, -6, 32]);
    return { transform: [{ rotate: `${interpolate(fall.get(), [0, 1], [tilt, -360])}deg` }] };
  });
  const frontWingStyle = useWingStyle(loop);
  const rearWingStyle = useWingStyle(loop);
  const pickupStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pickup.get(), [0, 0.6, 1], [1, 1, 0]),
    transform: [{ translateY: -14 * pickup.get() }, { scale: 0.8 + 0.4 * pickup.get() }],
  }));

  const Body = hasCollided ? DazedBird : BirdBody;
  return (
    <Animated.View testID="flight-bird" style={[styles.bird, positionStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, tiltStyle]}>
        <Animated.View style={[StyleSheet.absoluteFill, rearWingStyle]}>
          <RearWing {...BIRD_SIZE} />
        </Animated.View>
        <View style={StyleSheet.absoluteFill}>
          <Body {...BIRD_SIZE} />
        </View>
        <Animated.View style={[StyleSheet.absoluteFill, frontWingStyle]}>
          <FrontWing {...BIRD_SIZE} />
        </Animated.View>
      </Animated.View>
      <Animated.View style={[styles.pickup, pickupStyle]}>
        <Text variant="section" color="deepGreen" allowFontScaling={false}>
          +1
        </Text>
        <Sparkles width={BIRD_SIZE.width} height={BIRD_SIZE.width} />
      </Animated.View>
    </Animated.View>
  );
}

/** One downstroke follows each flap. Before the first flap, the wings beat steadily. */
function useWingStyle(loop: SharedValue<FlightLoop>) {
  return useAnimatedStyle(() => {
    const { state, flapTicks } = loop.get();
    const lastFlapTick = flapTicks[flapTicks.length - 1];
    const beatTick =
      lastFlapTick === undefined ? state.tick % (2 * WING_BEAT_TICKS) : state.tick - lastFlapTick;
    const scaleY = interpolate(beatTick, [0, 4, WING_BEAT_TICKS], [1, -0.8, 1], 'clamp');
    return { transform: [{ scaleY }] };
  });
}

const styles = StyleSheet.create({
  bird: {
    ...MOVING_LAYER_STYLE,
    ...BIRD_SIZE,
    top: -BIRD_SIZE.height / 2,
    // The simulation's hit box is the front of the body; the tail trails behind it.
    left: BIRD_VIEW_X - BIRD_SIZE.width * 0.6,
  },
  pickup: { position: 'absolute', top: -34, left: 14, alignItems: 'center' },
});
