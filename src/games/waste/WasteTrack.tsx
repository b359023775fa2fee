import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';

import track from '@assets/games/waste/track.png';
import trees from '@assets/games/waste/trees.png';

import { Concealable } from '@/games/quiz/Concealable';
import { useIsCompact, useLayoutSize } from '@/games/quiz/layout';
import { getTimerProgress } from '@/games/quiz/usePausableTimer';
import type { QuizProgress } from '@/games/quiz/useQuizRun';
import { spacing } from '@/styles';

import { Hedgehog } from './Hedgehog';
import { ScrollingStrip } from './ScrollingStrip';
import { getTrackDistance } from './trackMotion';
import type { WasteKindSlug, WasteRound } from './types';
import { WasteKindPicture } from './WasteKindPicture';

// In dp at scale 1. Vertical positions are measured from the bottom edge of the scene.
const TRACK_TILE = { width: 390, height: 170 };
const TREES_TILE = { width: 780, height: 260, bottom: 140 };
const HEDGEHOG = { size: 100, left: 44, bottom: 58 };
const ITEM = { size: 54, right: 44, bottom: 62 };
const CARD_BOTTOM = 164;
const COMPACT_SCALE = 0.7;
const TREES_PARALLAX_FACTOR = 0.3;

interface WasteTrackProps {
  rounds: readonly WasteRound[];
  progress: QuizProgress;
  isRunning: boolean;
  /** Shown above the item. */
  card: ReactNode;
}

interface TrackItemProps {
  slug: WasteKindSlug;
  /** The item's left edge when `distance` is zero. */
  trackX: number;
  distance: DerivedValue<number>;
  scale: number;
}

function TrackItem({ slug, trackX, distance, scale }: TrackItemProps) {
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: trackX - distance.get() }, { rotate: '10deg' }],
  }));
  return (
    <Animated.View style={[styles.sprite, { left: 0, bottom: ITEM.bottom * scale }, scrollStyle]}>
      <WasteKindPicture slug={slug} size={ITEM.size * scale} />
    </Animated.View>
  );
}

export function WasteTrack({ rounds, progress, isRunning, card }: WasteTrackProps) {
  const { roundIndex, outcome, outcomes, questionTimer, feedbackTimer } = progress;
  const { width, onLayout } = useLayoutSize();
  const scale = useIsCompact() ? COMPACT_SCALE : 1;
  const isMotionReduced = useReducedMotion();
  const itemStartX = width - (ITEM.right + ITEM.size) * scale;
  const approachLength = itemStartX - (HEDGEHOG.left + 0.85 * HEDGEHOG.size) * scale;

  const distance = useDerivedValue(() =>
    getTrackDistance({
      roundIndex,
      questionProgress: isMotionReduced ? 0 : getTimerProgress(questionTimer),
      feedbackProgress: isMotionReduced ? 0 : getTimerProgress(feedbackTimer),
      feedbackDurationMs: feedbackTimer.durationMs,
      approachLength,
      itemSpacing: width,
    }),
  );
  // The next item waits beyond the right edge, where its picture loads in advance.
  const firstItemIndex = outcomes.length;
  const itemRounds = width > 0 ? rounds.slice(firstItemIndex, roundIndex + 2) : [];

  return (
    <View style={styles.scene} onLayout={onLayout}>
      <ScrollingStrip
        source={trees}
        tileWidth={TREES_TILE.width * scale}
        height={TREES_TILE.height * scale}
        bottom={TREES_TILE.bottom * scale}
        viewportWidth={width}
        distance={distance}
        parallaxFactor={isMotionReduced ? 0 : TREES_PARALLAX_FACTOR}
      />
      <ScrollingStrip
        source={track}
        tileWidth={TRACK_TILE.width * scale}
        height={TRACK_TILE.height * scale}
        bottom={0}
        viewportWidth={width}
        distance={distance}
        parallaxFactor={isMotionReduced ? 0 : 1}
      />
      <Concealable isVisible={isRunning} style={StyleSheet.absoluteFill}>
        {itemRounds.map(({ slug }, offset) => (
          <TrackItem
            key={slug}
            slug={slug}
            trackX={itemStartX + (firstItemIndex + offset) * width}
            distance={distance}
            scale={scale}
          />
        ))}
      </Concealable>
      <View
        style={[styles.sprite, { left: HEDGEHOG.left * scale, bottom: HEDGEHOG.bottom * scale }]}
      >
        <Hedgehog
          size={HEDGEHOG.size * scale}
          distance={distance}
          outcome={outcome}
          feedbackTimer={feedbackTimer}
        />
      </View>
      <View aria-live="polite" style={[styles.card, { bottom: CARD_BOTTOM * scale }]}>
        {isRunning && card}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' },
  sprite: { position: 'absolute' },
  card: { position: 'absolute', right: spacing.md },
});
