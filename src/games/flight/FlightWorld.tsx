import { memo, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { FlightBird } from './FlightBird';
import { FlightBackground, FlightGround } from './FlightScenery';
import { FlightTrack } from './FlightTrack';
import type { FlightLoop } from './frameLoop';
import { MAX_VIEW_WIDTH, WORLD_HEIGHT } from './layout';
import type { FlightRoute } from './simulation';

interface FlightWorldProps {
  loop: SharedValue<FlightLoop>;
  route: FlightRoute;
  hasCollided: boolean;
}

/** Scales the world to the screen's height. Shared values animate it without a React render. */
export const FlightWorld = memo(function FlightWorld({
  loop,
  route,
  hasCollided,
}: FlightWorldProps) {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const scale = (layout?.height ?? 0) / WORLD_HEIGHT;
  return (
    <View
      aria-hidden
      style={styles.viewport}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      {layout && scale > 0 && (
        <View
          style={[
            styles.world,
            { width: Math.ceil(layout.width / scale) + 1, transform: [{ scale }] },
          ]}
        >
          <FlightBackground loop={loop} />
          <FlightTrack loop={loop} route={route} />
          <FlightGround loop={loop} />
          <FlightBird loop={loop} hasCollided={hasCollided} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  viewport: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  world: { height: WORLD_HEIGHT, maxWidth: MAX_VIEW_WIDTH, overflow: 'hidden' },
});
