import { type ImageRequireSource, StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Picture } from '@/games/quiz/Picture';

interface ScrollingStripProps {
  /** An image whose left and right edges match. */
  source: ImageRequireSource;
  tileWidth: number;
  height: number;
  bottom: number;
  viewportWidth: number;
  distance: DerivedValue<number>;
  /** Share of `distance` that the strip moves: less for scenery that is further away. */
  parallaxFactor: number;
}

export function ScrollingStrip(props: ScrollingStripProps) {
  const { source, tileWidth, height, bottom, viewportWidth, distance, parallaxFactor } = props;
  const tileCount = Math.ceil(viewportWidth / tileWidth) + 1;
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -((distance.get() * parallaxFactor) % tileWidth) }],
  }));
  return (
    <Animated.View style={[styles.strip, { bottom, width: tileCount * tileWidth }, scrollStyle]}>
      {Array.from({ length: tileCount }, (_, index) => (
        <Picture
          key={index}
          source={source}
          resizeMode="stretch"
          // Tiles overlap by 1 dp, or a fractional offset would show a seam.
          style={{ width: tileWidth + 1, height, marginRight: -1 }}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', left: 0, flexDirection: 'row' },
});
