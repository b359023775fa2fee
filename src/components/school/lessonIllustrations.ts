import type { ImageRequireSource } from 'react-native';

import birchTree from '@assets/games/leaf/trees/birch.png';
import cherryTree from '@assets/games/leaf/trees/cherry.png';
import chestnutTree from '@assets/games/leaf/trees/chestnut.png';
import lindenTree from '@assets/games/leaf/trees/linden.png';
import mapleTree from '@assets/games/leaf/trees/maple.png';
import oakTree from '@assets/games/leaf/trees/oak.png';
import planeTree from '@assets/games/leaf/trees/plane.png';
import rowanTree from '@assets/games/leaf/trees/rowan.png';
import spruceTree from '@assets/games/leaf/trees/spruce.png';
import babyChick from '@assets/games/school/baby-chick.png';
import bat from '@assets/games/school/bat.png';
import bathtub from '@assets/games/school/bathtub.png';
import bicycle from '@assets/games/school/bicycle.png';
import bird from '@assets/games/school/bird.png';
import bug from '@assets/games/school/bug.png';
import butterfly from '@assets/games/school/butterfly.png';
import chipmunk from '@assets/games/school/chipmunk.png';
import cloudWithRain from '@assets/games/school/cloud-with-rain.png';
import compost from '@assets/games/school/compost.png';
import crescentMoon from '@assets/games/school/crescent-moon.png';
import droplet from '@assets/games/school/droplet.png';
import factory from '@assets/games/school/factory.png';
import fallenLeaf from '@assets/games/school/fallen-leaf.png';
import globeShowingEuropeAfrica from '@assets/games/school/globe-showing-europe-africa.png';
import hedgehog from '@assets/games/school/hedgehog.png';
import herb from '@assets/games/school/herb.png';
import highVoltage from '@assets/games/school/high-voltage.png';
import honeybee from '@assets/games/school/honeybee.png';
import hourglassNotDone from '@assets/games/school/hourglass-not-done.png';
import house from '@assets/games/school/house.png';
import ice from '@assets/games/school/ice.png';
import leafFlutteringInWind from '@assets/games/school/leaf-fluttering-in-wind.png';
import microbe from '@assets/games/school/microbe.png';
import microscope from '@assets/games/school/microscope.png';
import mushroom from '@assets/games/school/mushroom.png';
import owl from '@assets/games/school/owl.png';
import recyclingSymbol from '@assets/games/school/recycling-symbol.png';
import redApple from '@assets/games/school/red-apple.png';
import roots from '@assets/games/school/roots.png';
import seedling from '@assets/games/school/seedling.png';
import shield from '@assets/games/school/shield.png';
import sun from '@assets/games/school/sun.png';
import sunBehindCloud from '@assets/games/school/sun-behind-cloud.png';
import sunBehindRainCloud from '@assets/games/school/sun-behind-rain-cloud.png';
import sunflower from '@assets/games/school/sunflower.png';
import treeRings from '@assets/games/school/tree-rings.png';
import tulip from '@assets/games/school/tulip.png';
import turtle from '@assets/games/school/turtle.png';
import warning from '@assets/games/school/warning.png';
import waterWave from '@assets/games/school/water-wave.png';
import wateringCan from '@assets/games/school/watering-can.png';
import wood from '@assets/games/school/wood.png';
import worm from '@assets/games/school/worm.png';
import appleCore from '@assets/games/waste/kinds/apple-core.png';
import battery from '@assets/games/waste/kinds/battery.png';
import drinkCan from '@assets/games/waste/kinds/drink-can.png';
import foodTin from '@assets/games/waste/kinds/food-tin.png';
import glassBottle from '@assets/games/waste/kinds/glass-bottle.png';
import jamJar from '@assets/games/waste/kinds/jam-jar.png';
import oldPhone from '@assets/games/waste/kinds/old-phone.png';
import paperBag from '@assets/games/waste/kinds/paper-bag.png';
import plasticBag from '@assets/games/waste/kinds/plastic-bag.png';
import toothbrush from '@assets/games/waste/kinds/toothbrush.png';

import type { Schemas } from '@/api/types';

export type LessonIllustrationName = Schemas['LessonCard']['illustration'];

interface Composition {
  main: ImageRequireSource;
  /** Smaller, on the ground beside `main`. */
  companion?: ImageRequireSource;
  sky?: ImageRequireSource;
}

export const LESSON_ILLUSTRATIONS: Record<LessonIllustrationName, Composition> = {
  sunlight: { main: lindenTree, sky: sun },
  roots: { main: roots, sky: droplet },
  rings: { main: treeRings, companion: oakTree },
  bark: { main: planeTree, companion: shield },
  autumn: { main: mapleTree, companion: fallenLeaf, sky: sunBehindCloud },
  pollen: { main: sunflower, companion: tulip, sky: honeybee },
  fruit: { main: cherryTree, companion: redApple, sky: honeybee },
  'wild-bees': { main: honeybee, companion: wood, sky: sun },
  caterpillar: { main: bug, companion: herb, sky: butterfly },
  meadow: { main: tulip, companion: sunflower, sky: butterfly },
  'water-cycle': { main: waterWave, sky: sunBehindRainCloud },
  ocean: { main: globeShowingEuropeAfrica, companion: ice, sky: droplet },
  rain: { main: spruceTree, companion: birchTree, sky: cloudWithRain },
  watering: { main: rowanTree, companion: wateringCan, sky: sun },
  shower: { main: bathtub, companion: toothbrush, sky: droplet },
  microbes: { main: microbe, companion: microscope },
  earthworm: { main: worm, companion: fallenLeaf, sky: cloudWithRain },
  fungi: { main: birchTree, companion: mushroom },
  compost: { main: compost, companion: appleCore },
  topsoil: { main: seedling, companion: hourglassNotDone, sky: sun },
  reduce: { main: recyclingSymbol, companion: paperBag },
  glass: { main: glassBottle, companion: jamJar, sky: recyclingSymbol },
  cans: { main: drinkCan, companion: foodTin, sky: highVoltage },
  plastic: { main: plasticBag, companion: turtle },
  batteries: { main: battery, companion: oldPhone, sky: warning },
  greenhouse: { main: globeShowingEuropeAfrica, companion: factory, sky: sun },
  carbon: { main: chestnutTree, companion: wood, sky: leafFlutteringInWind },
  shade: { main: planeTree, companion: house, sky: sun },
  'old-tree': { main: oakTree, companion: seedling },
  cycling: { main: bicycle, companion: lindenTree, sky: sun },
  hedgehog: { main: hedgehog, companion: fallenLeaf },
  acorns: { main: oakTree, companion: chipmunk },
  'dead-wood': { main: wood, companion: owl },
  night: { main: bat, companion: spruceTree, sky: crescentMoon },
  fledgling: { main: babyChick, companion: herb, sky: bird },
};
