import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const INITIAL_SCALE = 0.8;
const POP_SPRING = { duration: 280, dampingRatio: 0.55 };

/** Springs to its full size when it mounts. Change its `key` to repeat that. */
export function PopIn({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  const scale = useSharedValue(INITIAL_SCALE);
  useEffect(() => scale.set(withSpring(1, POP_SPRING)), [scale]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
