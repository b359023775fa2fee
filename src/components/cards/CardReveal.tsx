import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import type { CollectibleCard } from '@/api/cards';
import { Logo } from '@/components/art';
import { Gradient } from '@/components/base';
import { useServices } from '@/services';
import { createStyles, useTheme } from '@/styles';

import { CardFace } from './CardFace';

/** Lets the screen transition finish, so that the back is seen first. */
const FLIP_DELAY_MS = 500;
const FLIP_TIMING = { duration: 800, easing: Easing.inOut(Easing.cubic) };
const PERSPECTIVE = 1000;

/** Turns a new card face up. With reduce-motion, Reanimated skips to the end. */
export function CardReveal({ card }: { card: CollectibleCard }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { haptics } = useServices();
  const rotation = useSharedValue(180);

  useEffect(() => {
    haptics.play('reward');
    rotation.set(withDelay(FLIP_DELAY_MS, withTiming(0, FLIP_TIMING)));
  }, [haptics, rotation]);

  const faceStyle = useAnimatedStyle(() => ({
    opacity: rotation.get() < 90 ? 1 : 0,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${rotation.get()}deg` }],
  }));
  const backStyle = useAnimatedStyle(() => ({
    opacity: rotation.get() < 90 ? 0 : 1,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${rotation.get() - 180}deg` }],
  }));

  return (
    <View>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.back, backStyle]}>
        <Gradient colors={[colors.deepGreenLight, colors.deepGreen]} direction="diagonal" />
        <Logo size={112} />
      </Animated.View>
      <Animated.View style={faceStyle}>
        <CardFace card={card} isLarge />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  back: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 6,
    borderColor: colors.accent,
    borderRadius: radii.card,
  },
}));
