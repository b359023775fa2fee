import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import GlassLid from '@assets/games/waste/bins/glass-lid.svg';
import GlassBody from '@assets/games/waste/bins/glass.svg';
import HazardousLid from '@assets/games/waste/bins/hazardous-lid.svg';
import HazardousBody from '@assets/games/waste/bins/hazardous.svg';
import OrganicLid from '@assets/games/waste/bins/organic-lid.svg';
import OrganicBody from '@assets/games/waste/bins/organic.svg';
import PaperLid from '@assets/games/waste/bins/paper-lid.svg';
import PaperBody from '@assets/games/waste/bins/paper.svg';
import PlasticMetalLid from '@assets/games/waste/bins/plastic-metal-lid.svg';
import PlasticMetalBody from '@assets/games/waste/bins/plastic-metal.svg';
import ResidualLid from '@assets/games/waste/bins/residual-lid.svg';
import ResidualBody from '@assets/games/waste/bins/residual.svg';

import type { SvgAsset } from '@/components/art/types';

import type { WasteBin, WasteKindSlug } from './types';
import { WasteKindPicture } from './WasteKindPicture';

const BIN_ASSETS: Record<WasteBin, { Body: SvgAsset; Lid: SvgAsset }> = {
  paper: { Body: PaperBody, Lid: PaperLid },
  glass: { Body: GlassBody, Lid: GlassLid },
  plasticMetal: { Body: PlasticMetalBody, Lid: PlasticMetalLid },
  organic: { Body: OrganicBody, Lid: OrganicLid },
  hazardous: { Body: HazardousBody, Lid: HazardousLid },
  residual: { Body: ResidualBody, Lid: ResidualLid },
};

// Shares of the bin's width.
const LID_HEIGHT = 12 / 48;
const BODY_HEIGHT = 40 / 48;
const ITEM_SIZE = 0.6;

interface BinPictureProps {
  bin: WasteBin;
  width: number;
  /** Opens the lid and drops this item in. */
  droppedKind?: WasteKindSlug;
}

function DroppingItem({ slug, binWidth }: { slug: WasteKindSlug; binWidth: number }) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withDelay(120, withTiming(1, { duration: 420 }))), [progress]);
  const fallStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: interpolate(progress.get(), [0, 1], [-0.7, 0.35]) * binWidth },
      { scale: interpolate(progress.get(), [0, 1], [1.3, 0.8]) },
    ],
  }));
  return (
    <Animated.View style={[styles.item, fallStyle]}>
      <WasteKindPicture slug={slug} size={binWidth * ITEM_SIZE} />
    </Animated.View>
  );
}

export function BinPicture({ bin, width, droppedKind }: BinPictureProps) {
  const { Body, Lid } = BIN_ASSETS[bin];
  const isOpen = droppedKind !== undefined;
  const openness = useSharedValue(0);
  useEffect(
    () => openness.set(withSpring(isOpen ? 1 : 0, { duration: 220, dampingRatio: 0.7 })),
    [isOpen, openness],
  );
  const lidStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -0.16 * width * openness.get() },
      { translateY: -0.14 * width * openness.get() },
      { rotate: `${-32 * openness.get()}deg` },
    ],
  }));
  return (
    <View aria-hidden>
      <Animated.View style={lidStyle}>
        <Lid width={width} height={width * LID_HEIGHT} />
      </Animated.View>
      {isOpen && <DroppingItem slug={droppedKind} binWidth={width} />}
      <View>
        <Body width={width} height={width * BODY_HEIGHT} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { position: 'absolute', top: 0, alignSelf: 'center' },
});
