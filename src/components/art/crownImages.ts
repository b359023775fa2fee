import type { ImageRequireSource } from 'react-native';

import birchCrown from '@assets/art/crowns/birch.png';
import cherryCrown from '@assets/art/crowns/cherry.png';
import chestnutCrown from '@assets/art/crowns/chestnut.png';
import cypressCrown from '@assets/art/crowns/cypress.png';
import ginkgoCrown from '@assets/art/crowns/ginkgo.png';
import lindenCrown from '@assets/art/crowns/linden.png';
import mapleCrown from '@assets/art/crowns/maple.png';
import oakCrown from '@assets/art/crowns/oak.png';
import pineCrown from '@assets/art/crowns/pine.png';
import planeCrown from '@assets/art/crowns/plane.png';
import poplarCrown from '@assets/art/crowns/poplar.png';
import rowanCrown from '@assets/art/crowns/rowan.png';
import spruceCrown from '@assets/art/crowns/spruce.png';
import unknownCrown from '@assets/art/crowns/unknown.png';
import willowCrown from '@assets/art/crowns/willow.png';

import type { CrownForm } from './types';

/** 40 dp bitmaps of the tree portraits, for places that show many trees at once. */
export const CROWN_IMAGES = {
  oak: oakCrown,
  maple: mapleCrown,
  linden: lindenCrown,
  plane: planeCrown,
  birch: birchCrown,
  cherry: cherryCrown,
  willow: willowCrown,
  spruce: spruceCrown,
  pine: pineCrown,
  poplar: poplarCrown,
  chestnut: chestnutCrown,
  cypress: cypressCrown,
  ginkgo: ginkgoCrown,
  rowan: rowanCrown,
  unknown: unknownCrown,
} satisfies Record<CrownForm | 'unknown', ImageRequireSource>;
