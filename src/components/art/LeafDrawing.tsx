import AlderLeaf from '@assets/art/leaves/alder.svg';
import AshLeaf from '@assets/art/leaves/ash.svg';
import BeechLeaf from '@assets/art/leaves/beech.svg';
import BirchLeaf from '@assets/art/leaves/birch.svg';
import BlackLocustLeaf from '@assets/art/leaves/black-locust.svg';
import CatalpaLeaf from '@assets/art/leaves/catalpa.svg';
import CherryLeaf from '@assets/art/leaves/cherry.svg';
import CypressLeaf from '@assets/art/leaves/cypress.svg';
import ElmLeaf from '@assets/art/leaves/elm.svg';
import EnglishOakLeaf from '@assets/art/leaves/english-oak.svg';
import FieldMapleLeaf from '@assets/art/leaves/field-maple.svg';
import GinkgoLeaf from '@assets/art/leaves/ginkgo.svg';
import HawthornLeaf from '@assets/art/leaves/hawthorn.svg';
import HazelLeaf from '@assets/art/leaves/hazel.svg';
import HollyLeaf from '@assets/art/leaves/holly.svg';
import HornbeamLeaf from '@assets/art/leaves/hornbeam.svg';
import HorseChestnutLeaf from '@assets/art/leaves/horse-chestnut.svg';
import LarchLeaf from '@assets/art/leaves/larch.svg';
import LindenLeaf from '@assets/art/leaves/linden.svg';
import MagnoliaLeaf from '@assets/art/leaves/magnolia.svg';
import NorwayMapleLeaf from '@assets/art/leaves/norway-maple.svg';
import PineLeaf from '@assets/art/leaves/pine.svg';
import PlaneLeaf from '@assets/art/leaves/plane.svg';
import PoplarLeaf from '@assets/art/leaves/poplar.svg';
import RedOakLeaf from '@assets/art/leaves/red-oak.svg';
import RowanLeaf from '@assets/art/leaves/rowan.svg';
import SessileOakLeaf from '@assets/art/leaves/sessile-oak.svg';
import SpruceLeaf from '@assets/art/leaves/spruce.svg';
import SweetChestnutLeaf from '@assets/art/leaves/sweet-chestnut.svg';
import SweetgumLeaf from '@assets/art/leaves/sweetgum.svg';
import SycamoreMapleLeaf from '@assets/art/leaves/sycamore-maple.svg';
import TulipTreeLeaf from '@assets/art/leaves/tulip-tree.svg';
import WalnutLeaf from '@assets/art/leaves/walnut.svg';
import WillowLeaf from '@assets/art/leaves/willow.svg';
import YewLeaf from '@assets/art/leaves/yew.svg';

import { SquareArt, type SquareArtProps } from './SquareArt';
import type { LeafType, SvgAsset } from './types';

const LEAF_ASSETS: Record<LeafType, SvgAsset> = {
  'english-oak': EnglishOakLeaf,
  'sessile-oak': SessileOakLeaf,
  'red-oak': RedOakLeaf,
  'norway-maple': NorwayMapleLeaf,
  'sycamore-maple': SycamoreMapleLeaf,
  'field-maple': FieldMapleLeaf,
  plane: PlaneLeaf,
  linden: LindenLeaf,
  birch: BirchLeaf,
  ginkgo: GinkgoLeaf,
  beech: BeechLeaf,
  hornbeam: HornbeamLeaf,
  elm: ElmLeaf,
  hazel: HazelLeaf,
  alder: AlderLeaf,
  poplar: PoplarLeaf,
  willow: WillowLeaf,
  cherry: CherryLeaf,
  'horse-chestnut': HorseChestnutLeaf,
  'sweet-chestnut': SweetChestnutLeaf,
  ash: AshLeaf,
  rowan: RowanLeaf,
  'black-locust': BlackLocustLeaf,
  walnut: WalnutLeaf,
  hawthorn: HawthornLeaf,
  holly: HollyLeaf,
  'tulip-tree': TulipTreeLeaf,
  sweetgum: SweetgumLeaf,
  magnolia: MagnoliaLeaf,
  catalpa: CatalpaLeaf,
  pine: PineLeaf,
  spruce: SpruceLeaf,
  yew: YewLeaf,
  larch: LarchLeaf,
  cypress: CypressLeaf,
};

export function LeafDrawing({
  leafType,
  size = 56,
  ...props
}: SquareArtProps & { leafType: LeafType }) {
  return <SquareArt asset={LEAF_ASSETS[leafType]} size={size} {...props} />;
}
