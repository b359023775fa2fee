import Acorn from '@assets/games/flight/acorn.svg';
import DryBranch from '@assets/games/flight/dry-branch.svg';
import DryTree from '@assets/games/flight/dry-tree.svg';
import { type FC, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import type { SvgProps } from 'react-native-svg';

import { type FlightLoop, getBirdPosition } from './frameLoop';
import { BIRD_VIEW_X, MOVING_LAYER_STYLE } from './layout';
import type { FlightRoute } from './simulation';

/** A sprite's anchor point in the world; `y` is null where a gate lacks that obstacle. */
interface Anchor {
  x: number;
  y: number | null;
}

interface SpriteKind {
  drawing: FC<SvgProps>;
  width: number;
  height: number;
  /** The anchor's distance from the sprite's top edge. */
  anchorOffsetY: number;
  isAcorn: boolean;
  /** Enough sprites to fill the widest view, and how many of them stay behind the bird. */
  poolSize: number;
  trailingCount: number;
}

const OBSTACLE = { width: 110, height: 520, isAcorn: false, poolSize: 4, trailingCount: 1 };
const TREE: SpriteKind = { ...OBSTACLE, drawing: DryTree, anchorOffsetY: 0 };
const BRANCH: SpriteKind = { ...OBSTACLE, drawing: DryBranch, anchorOffsetY: OBSTACLE.height };
const ACORN: SpriteKind = {
  drawing: Acorn,
  width: 50,
  height: 50,
  anchorOffsetY: 25,
  isAcorn: true,
  poolSize: 10,
  trailingCount: 2,
};

interface PooledSpriteProps {
  loop: SharedValue<FlightLoop>;
  kind: SpriteKind;
  anchors: Anchor[];
  slotIndex: number;
}

/** Shows every `poolSize`-th anchor in turn, so that nothing is mounted during the flight. */
function PooledSprite({ loop, kind, anchors, slotIndex }: PooledSpriteProps) {
  const { drawing: Drawing, width, height, anchorOffsetY, isAcorn, poolSize, trailingCount } = kind;
  const anchorIndex = useDerivedValue(() => {
    const { state, collectedAcornIndexes } = loop.get();
    const firstIndex = (isAcorn ? state.nextAcornIndex : state.nextGateIndex) - trailingCount;
    const index = slotIndex + Math.ceil((firstIndex - slotIndex) / poolSize) * poolSize;
    return isAcorn && collectedAcornIndexes.includes(index) ? -1 : index;
  });
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = anchors[anchorIndex.get()] ?? { x: 0, y: null };
    return {
      opacity: y === null ? 0 : 1,
      transform: [{ translateX: x - width / 2 }, { translateY: (y ?? 0) - anchorOffsetY }],
    };
  });
  return (
    <Animated.View style={[styles.sprite, { width, height }, positionStyle]}>
      <Drawing width={width} height={height} />
    </Animated.View>
  );
}

function SpritePool(props: Omit<PooledSpriteProps, 'slotIndex'>) {
  return Array.from({ length: props.kind.poolSize }, (_, slotIndex) => (
    <PooledSprite key={slotIndex} slotIndex={slotIndex} {...props} />
  ));
}

interface FlightTrackProps {
  loop: SharedValue<FlightLoop>;
  route: FlightRoute;
}

/** The route's obstacles and acorns. One transform scrolls them all. */
export function FlightTrack({ loop, route: { gates, acorns } }: FlightTrackProps) {
  const treeTips = useMemo(() => gates.map(({ x, treeTipY }) => ({ x, y: treeTipY })), [gates]);
  const branchTips = useMemo(
    () => gates.map(({ x, branchTipY }) => ({ x, y: branchTipY })),
    [gates],
  );
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: BIRD_VIEW_X - getBirdPosition(loop.get()).x }],
  }));
  return (
    <Animated.View testID="flight-track" style={[styles.track, scrollStyle]}>
      <SpritePool loop={loop} kind={TREE} anchors={treeTips} />
      <SpritePool loop={loop} kind={BRANCH} anchors={branchTips} />
      <SpritePool loop={loop} kind={ACORN} anchors={acorns} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { ...StyleSheet.absoluteFill, ...MOVING_LAYER_STYLE },
  sprite: { ...MOVING_LAYER_STYLE, top: 0, left: 0 },
});
