import Clouds from '@assets/games/flight/clouds.svg';
import Forest from '@assets/games/flight/forest.svg';
import Ground from '@assets/games/flight/ground.svg';
import Hills from '@assets/games/flight/hills.svg';
import Sun from '@assets/games/flight/sun.svg';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';
import type { SvgProps } from 'react-native-svg';

import { Gradient } from '@/components/base/Gradient';
import { gameColors } from '@/styles/tokens/gameColors';

import { type FlightLoop, getBirdPosition } from './frameLoop';
import { MAX_VIEW_WIDTH, MOVING_LAYER_STYLE, WORLD_HEIGHT } from './layout';
import { GROUND_Y, MAX_TICK_COUNT } from './simulation';

const SUN_SIZE = 192;
const SUN_START_Y = 400;
const SUN_DESCENT = 130;
/** The sunset advances in steps, so that the sky is not repainted on every frame. */
const SUNSET_STEP_COUNT = 240;
/** Hides the seam between two tiles at fractional offsets. */
const TILE_OVERLAP = 1;
const TILE_PERIOD = MAX_VIEW_WIDTH - TILE_OVERLAP;
const GROUND_TOP = GROUND_Y - 16;

interface SceneryProps {
  loop: SharedValue<FlightLoop>;
}

interface ScrollingLayerProps extends SceneryProps {
  tile: FC<SvgProps>;
  top: number;
  height: number;
  /** The layer's speed as a fraction of the bird's. */
  speedRatio: number;
}

function ScrollingLayer({ loop, tile: Tile, top, height, speedRatio }: ScrollingLayerProps) {
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -((getBirdPosition(loop.get()).x * speedRatio) % TILE_PERIOD) }],
  }));
  const tileSize = { width: MAX_VIEW_WIDTH, height };
  return (
    <Animated.View style={[styles.layer, { top, height }, scrollStyle]}>
      <Tile {...tileSize} />
      <Tile {...tileSize} style={styles.secondTile} />
    </Animated.View>
  );
}

/** The sun sets as the flight's time runs out. With reduced motion, the parallax stands still. */
export function FlightBackground({ loop }: SceneryProps) {
  const parallax = useReducedMotion() ? 0 : 1;
  const sunset = useDerivedValue(
    () =>
      Math.floor((loop.get().state.tick / MAX_TICK_COUNT) * SUNSET_STEP_COUNT) / SUNSET_STEP_COUNT,
  );
  const skyStyle = useAnimatedStyle(() => ({ opacity: sunset.get() }));
  const sunStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: sunset.get() * SUN_DESCENT }],
  }));
  return (
    <>
      <Gradient colors={gameColors.daySky} />
      <Animated.View style={[StyleSheet.absoluteFill, skyStyle]}>
        <Gradient colors={gameColors.sunsetSky} />
      </Animated.View>
      <Animated.View style={[styles.sun, sunStyle]}>
        <Sun width={SUN_SIZE} height={SUN_SIZE} />
      </Animated.View>
      <ScrollingLayer
        loop={loop}
        tile={Clouds}
        top={130}
        height={240}
        speedRatio={0.08 * parallax}
      />
      <ScrollingLayer
        loop={loop}
        tile={Hills}
        top={510}
        height={260}
        speedRatio={0.18 * parallax}
      />
      <ScrollingLayer
        loop={loop}
        tile={Forest}
        top={600}
        height={180}
        speedRatio={0.4 * parallax}
      />
    </>
  );
}

export function FlightGround({ loop }: SceneryProps) {
  const height = WORLD_HEIGHT - GROUND_TOP;
  return (
    <ScrollingLayer loop={loop} tile={Ground} top={GROUND_TOP} height={height} speedRatio={1} />
  );
}

const styles = StyleSheet.create({
  layer: { ...MOVING_LAYER_STYLE, left: 0, width: 2 * MAX_VIEW_WIDTH, flexDirection: 'row' },
  secondTile: { marginLeft: -TILE_OVERLAP },
  sun: { ...MOVING_LAYER_STYLE, top: SUN_START_Y, alignSelf: 'center' },
});
