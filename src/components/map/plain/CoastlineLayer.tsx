import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import worldLand from '@assets/art/world-land.json';

import { getWorldSize, getWrappedDeltaX, projectCoordinate } from '@/geo/webMercator';
import { useTheme } from '@/styles';
import { getMapColors } from '@/styles/tokens/mapColors';

import type { AnimatedCamera } from './useAnimatedCamera';

/** The outlines are accurate to tens of kilometres, so they fade out between these zoom levels. */
const FADE_START_ZOOM = 4.5;
export const MAX_COASTLINE_ZOOM = 6.5;
/** The drawing extends past each edge of the view by this fraction of the view's size. */
const OVERSCAN_FRACTION = 0.25;

/** Land and sea for wide views. Drawn at the idle camera, and transformed while the camera moves. */
export function CoastlineLayer({
  camera: { values, size, idleCamera },
}: {
  camera: AnimatedCamera;
}) {
  const colors = getMapColors(useTheme().isDark);
  const { x, y } = projectCoordinate(idleCamera.center);
  const drawnZoom = idleCamera.zoom;
  const width = size.width * (1 + 2 * OVERSCAN_FRACTION);
  const height = size.height * (1 + 2 * OVERSCAN_FRACTION);
  const unitsPerDp = worldLand.size / getWorldSize(drawnZoom);
  const left = x * worldLand.size - (width / 2) * unitsPerDp;
  const top = y * worldLand.size - (height / 2) * unitsPerDp;
  const worldOffsets = [-1, 0, 1]
    .map((worldIndex) => worldIndex * worldLand.size)
    .filter((offset) => offset + worldLand.size > left && offset < left + width * unitsPerDp);

  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(values.zoom.get(), [FADE_START_ZOOM, MAX_COASTLINE_ZOOM], [1, 0], 'clamp'),
  }));
  const transformStyle = useAnimatedStyle(() => {
    const worldSize = getWorldSize(values.zoom.get());
    const translateX = getWrappedDeltaX(values.x.get(), x) * worldSize;
    const translateY = (y - values.y.get()) * worldSize;
    const scale = 2 ** (Math.min(values.zoom.get(), MAX_COASTLINE_ZOOM) - drawnZoom);
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  return (
    <Animated.View aria-hidden style={[styles.sea, { backgroundColor: colors.sea }, fadeStyle]}>
      <Animated.View style={[{ width, height }, transformStyle]}>
        <Svg
          width={width}
          height={height}
          viewBox={`${left} ${top} ${width * unitsPerDp} ${height * unitsPerDp}`}
        >
          {worldOffsets.map((offset) => (
            <Path
              key={offset}
              d={worldLand.path}
              transform={`translate(${offset} 0)`}
              fill={colors.land}
            />
          ))}
        </Svg>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sea: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
