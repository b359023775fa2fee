import birchImage from '@assets/art/pins/birch.png';
import birchGuardedImage from '@assets/art/pins/birch-guarded.png';
import cherryImage from '@assets/art/pins/cherry.png';
import cherryGuardedImage from '@assets/art/pins/cherry-guarded.png';
import chestnutImage from '@assets/art/pins/chestnut.png';
import chestnutGuardedImage from '@assets/art/pins/chestnut-guarded.png';
import cypressImage from '@assets/art/pins/cypress.png';
import cypressGuardedImage from '@assets/art/pins/cypress-guarded.png';
import dumpingImage from '@assets/art/pins/dumping.png';
import ginkgoImage from '@assets/art/pins/ginkgo.png';
import ginkgoGuardedImage from '@assets/art/pins/ginkgo-guarded.png';
import hazardImage from '@assets/art/pins/hazard.png';
import lindenImage from '@assets/art/pins/linden.png';
import lindenGuardedImage from '@assets/art/pins/linden-guarded.png';
import mapleImage from '@assets/art/pins/maple.png';
import mapleGuardedImage from '@assets/art/pins/maple-guarded.png';
import oakImage from '@assets/art/pins/oak.png';
import oakGuardedImage from '@assets/art/pins/oak-guarded.png';
import pineImage from '@assets/art/pins/pine.png';
import pineGuardedImage from '@assets/art/pins/pine-guarded.png';
import planeImage from '@assets/art/pins/plane.png';
import planeGuardedImage from '@assets/art/pins/plane-guarded.png';
import plantingImage from '@assets/art/pins/planting.png';
import poplarImage from '@assets/art/pins/poplar.png';
import poplarGuardedImage from '@assets/art/pins/poplar-guarded.png';
import queuedImage from '@assets/art/pins/queued.png';
import ragweedImage from '@assets/art/pins/ragweed.png';
import rowanImage from '@assets/art/pins/rowan.png';
import rowanGuardedImage from '@assets/art/pins/rowan-guarded.png';
import spruceImage from '@assets/art/pins/spruce.png';
import spruceGuardedImage from '@assets/art/pins/spruce-guarded.png';
import unknownImage from '@assets/art/pins/unknown.png';
import unknownGuardedImage from '@assets/art/pins/unknown-guarded.png';
import willowImage from '@assets/art/pins/willow.png';
import willowGuardedImage from '@assets/art/pins/willow-guarded.png';

import type { CrownForm } from './types';

/** Size of every pin bitmap in dp. */
export const PIN_IMAGE_SIZE = { width: 52, height: 56 };

/** Position of the pin's tip as a fraction of `PIN_IMAGE_SIZE`. */
export const PIN_IMAGE_ANCHOR = { x: 0.5, y: 52 / 56 };

export const PIN_IMAGES = {
  oak: oakImage,
  maple: mapleImage,
  linden: lindenImage,
  plane: planeImage,
  birch: birchImage,
  cherry: cherryImage,
  willow: willowImage,
  spruce: spruceImage,
  pine: pineImage,
  poplar: poplarImage,
  chestnut: chestnutImage,
  cypress: cypressImage,
  ginkgo: ginkgoImage,
  rowan: rowanImage,
  unknown: unknownImage,
  oakGuarded: oakGuardedImage,
  mapleGuarded: mapleGuardedImage,
  lindenGuarded: lindenGuardedImage,
  planeGuarded: planeGuardedImage,
  birchGuarded: birchGuardedImage,
  cherryGuarded: cherryGuardedImage,
  willowGuarded: willowGuardedImage,
  spruceGuarded: spruceGuardedImage,
  pineGuarded: pineGuardedImage,
  poplarGuarded: poplarGuardedImage,
  chestnutGuarded: chestnutGuardedImage,
  cypressGuarded: cypressGuardedImage,
  ginkgoGuarded: ginkgoGuardedImage,
  rowanGuarded: rowanGuardedImage,
  unknownGuarded: unknownGuardedImage,
  dumping: dumpingImage,
  hazard: hazardImage,
  ragweed: ragweedImage,
  planting: plantingImage,
  queued: queuedImage,
};

export type PinImageName = keyof typeof PIN_IMAGES;

export function getTreePinImageName(crownForm: CrownForm | null, isGuarded: boolean): PinImageName {
  const baseName = crownForm ?? 'unknown';
  return isGuarded ? `${baseName}Guarded` : baseName;
}
