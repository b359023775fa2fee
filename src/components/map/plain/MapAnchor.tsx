import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Coordinate } from '@/geo/coordinate';
import { getWorldSize, getWrappedDeltaX, projectCoordinate } from '@/geo/webMercator';

import type { CameraValues } from './useAnimatedCamera';

interface MapAnchorProps {
  values: CameraValues;
  coordinate: Coordinate;
  /** The size of the box, and negative margins that move its anchor point onto `coordinate`. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Positions a box of constant size at `coordinate`, relative to `CameraValues.origin`. */
export function MapAnchor({ values, coordinate, style, children }: MapAnchorProps) {
  // Capturing `values` as a whole would run this worklet on every frame of a pan.
  const { origin, zoom } = values;
  const { x, y } = projectCoordinate(coordinate);
  const animatedStyle = useAnimatedStyle(() => {
    const worldSize = getWorldSize(zoom.get());
    const translateX = getWrappedDeltaX(origin.get().x, x) * worldSize;
    const translateY = (y - origin.get().y) * worldSize;
    return { transform: [{ translateX }, { translateY }] };
  });
  return <Animated.View style={[styles.anchor, style, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'box-none' },
});
