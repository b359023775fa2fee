import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { getWorldSize } from '@/geo/webMercator';
import { useTheme } from '@/styles';
import { getMapColors } from '@/styles/tokens/mapColors';

import type { AnimatedCamera } from './useAnimatedCamera';

/** A cell's size at a whole zoom level. It divides the world's size, so the grid wraps around. */
const CELL_SIZE_DP = 64;
const MARK_RADIUS_DP = 3;

/** Returns the positions of the lines on one axis. One of them is the axis' midpoint. */
function getLinePositions(viewLength: number): number[] {
  const halfCellCount = Math.ceil(viewLength / 2 / CELL_SIZE_DP) + 1;
  return Array.from({ length: 2 * halfCellCount + 1 }, (_, index) => index * CELL_SIZE_DP);
}

/** A grid that is fixed to the ground, so that panning and zooming show even without pins. */
export function GridBackground({ camera: { values, size } }: { camera: AnimatedCamera }) {
  const colors = getMapColors(useTheme().isDark);
  const columns = getLinePositions(size.width);
  const rows = getLinePositions(size.height);
  const width = (columns.length - 1) * CELL_SIZE_DP;
  const height = (rows.length - 1) * CELL_SIZE_DP;

  const lines = [
    ...columns.map((x) => `M${x} 0v${height}`),
    ...rows.map((y) => `M0 ${y}h${width}`),
  ];
  const markLength = 2 * MARK_RADIUS_DP;
  const marks = columns.flatMap((x) =>
    rows.map(
      (y) => `M${x - MARK_RADIUS_DP} ${y}h${markLength}M${x} ${y - MARK_RADIUS_DP}v${markLength}`,
    ),
  );

  const animatedStyle = useAnimatedStyle(() => {
    const zoom = values.zoom.get();
    const scale = 2 ** (zoom - Math.floor(zoom));
    const cellSize = CELL_SIZE_DP * scale;
    const translateX = -((values.x.get() * getWorldSize(zoom)) % cellSize);
    const translateY = -((values.y.get() * getWorldSize(zoom)) % cellSize);
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  return (
    <View aria-hidden style={[styles.ground, { backgroundColor: colors.ground }]}>
      <Animated.View style={[{ width, height }, animatedStyle]}>
        <Svg width={width} height={height}>
          <Path d={lines.join('')} stroke={colors.gridLine} strokeWidth={0.75} />
          <Path d={marks.join('')} stroke={colors.gridMark} strokeLinecap="round" />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
