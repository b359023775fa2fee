import { StyleSheet, View } from 'react-native';

import AutumnBackdrop from '@assets/art/backdrops/autumn.svg';
import BlossomBackdrop from '@assets/art/backdrops/blossom.svg';
import DayBackdrop from '@assets/art/backdrops/day.svg';
import BirchTree from '@assets/art/trees/birch.svg';
import CherryTree from '@assets/art/trees/cherry.svg';
import ChestnutTree from '@assets/art/trees/chestnut.svg';
import CypressTree from '@assets/art/trees/cypress.svg';
import GinkgoTree from '@assets/art/trees/ginkgo.svg';
import LindenTree from '@assets/art/trees/linden.svg';
import MapleTree from '@assets/art/trees/maple.svg';
import OakTree from '@assets/art/trees/oak.svg';
import PineTree from '@assets/art/trees/pine.svg';
import PlaneTree from '@assets/art/trees/plane.svg';
import PoplarTree from '@assets/art/trees/poplar.svg';
import RowanTree from '@assets/art/trees/rowan.svg';
import SpruceTree from '@assets/art/trees/spruce.svg';
import UnknownTree from '@assets/art/trees/unknown.svg';
import WillowTree from '@assets/art/trees/willow.svg';

import { CoverArt } from './CoverArt';
import { getImageAccessibilityProps, type SquareArtProps } from './SquareArt';
import type { CrownForm, SvgAsset } from './types';

const PORTRAIT_ASSETS: Record<CrownForm | 'unknown', { tree: SvgAsset; backdrop: SvgAsset }> = {
  oak: { tree: OakTree, backdrop: DayBackdrop },
  maple: { tree: MapleTree, backdrop: AutumnBackdrop },
  linden: { tree: LindenTree, backdrop: DayBackdrop },
  plane: { tree: PlaneTree, backdrop: DayBackdrop },
  birch: { tree: BirchTree, backdrop: DayBackdrop },
  cherry: { tree: CherryTree, backdrop: BlossomBackdrop },
  willow: { tree: WillowTree, backdrop: DayBackdrop },
  spruce: { tree: SpruceTree, backdrop: DayBackdrop },
  pine: { tree: PineTree, backdrop: AutumnBackdrop },
  poplar: { tree: PoplarTree, backdrop: DayBackdrop },
  chestnut: { tree: ChestnutTree, backdrop: DayBackdrop },
  cypress: { tree: CypressTree, backdrop: AutumnBackdrop },
  ginkgo: { tree: GinkgoTree, backdrop: BlossomBackdrop },
  rowan: { tree: RowanTree, backdrop: DayBackdrop },
  unknown: { tree: UnknownTree, backdrop: DayBackdrop },
};

type TreePortraitProps = SquareArtProps & {
  /** `null` draws the neutral tree of an unknown species. */
  crownForm: CrownForm | null;
  hasBackdrop?: boolean;
};

/** Takes a square of `size`, or the box that `style` gives it. The tree is never cropped. */
export function TreePortrait({
  crownForm,
  hasBackdrop = false,
  size,
  accessibilityLabel,
  style,
}: TreePortraitProps) {
  const { tree: Tree, backdrop } = PORTRAIT_ASSETS[crownForm ?? 'unknown'];

  return (
    <View
      style={[styles.portrait, { width: size, height: size }, style]}
      {...getImageAccessibilityProps(accessibilityLabel)}
    >
      {hasBackdrop && <CoverArt asset={backdrop} />}
      <View style={hasBackdrop ? styles.insetTree : StyleSheet.absoluteFill}>
        <Tree width="100%" height="100%" preserveAspectRatio="xMidYMax meet" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: { overflow: 'hidden' },
  insetTree: { position: 'absolute', top: '5%', right: '2%', bottom: '6%', left: '2%' },
});
