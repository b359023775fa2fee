import type { ImageRequireSource } from 'react-native';

import appleCore from '@assets/games/waste/kinds/apple-core.png';
import balloon from '@assets/games/waste/kinds/balloon.png';
import bananaPeel from '@assets/games/waste/kinds/banana-peel.png';
import battery from '@assets/games/waste/kinds/battery.png';
import bottleCap from '@assets/games/waste/kinds/bottle-cap.png';
import brokenMug from '@assets/games/waste/kinds/broken-mug.png';
import cardboardBox from '@assets/games/waste/kinds/cardboard-box.png';
import drinkCan from '@assets/games/waste/kinds/drink-can.png';
import eggCarton from '@assets/games/waste/kinds/egg-carton.png';
import eggshell from '@assets/games/waste/kinds/eggshell.png';
import energySavingBulb from '@assets/games/waste/kinds/energy-saving-bulb.png';
import envelope from '@assets/games/waste/kinds/envelope.png';
import fallenLeaves from '@assets/games/waste/kinds/fallen-leaves.png';
import foodTin from '@assets/games/waste/kinds/food-tin.png';
import glassBottle from '@assets/games/waste/kinds/glass-bottle.png';
import jamJar from '@assets/games/waste/kinds/jam-jar.png';
import juiceCarton from '@assets/games/waste/kinds/juice-carton.png';
import limpCarrot from '@assets/games/waste/kinds/limp-carrot.png';
import medicine from '@assets/games/waste/kinds/medicine.png';
import mercuryThermometer from '@assets/games/waste/kinds/mercury-thermometer.png';
import nappy from '@assets/games/waste/kinds/nappy.png';
import newspaper from '@assets/games/waste/kinds/newspaper.png';
import oilBottle from '@assets/games/waste/kinds/oil-bottle.png';
import oldPhone from '@assets/games/waste/kinds/old-phone.png';
import paintTin from '@assets/games/waste/kinds/paint-tin.png';
import paperBag from '@assets/games/waste/kinds/paper-bag.png';
import perfumeBottle from '@assets/games/waste/kinds/perfume-bottle.png';
import pickleJar from '@assets/games/waste/kinds/pickle-jar.png';
import plaster from '@assets/games/waste/kinds/plaster.png';
import plasticBag from '@assets/games/waste/kinds/plastic-bag.png';
import plasticBottle from '@assets/games/waste/kinds/plastic-bottle.png';
import receipt from '@assets/games/waste/kinds/receipt.png';
import soapBottle from '@assets/games/waste/kinds/soap-bottle.png';
import sponge from '@assets/games/waste/kinds/sponge.png';
import staleBread from '@assets/games/waste/kinds/stale-bread.png';
import toiletRollTube from '@assets/games/waste/kinds/toilet-roll-tube.png';
import toothbrush from '@assets/games/waste/kinds/toothbrush.png';
import wiltedFlower from '@assets/games/waste/kinds/wilted-flower.png';
import writingPaper from '@assets/games/waste/kinds/writing-paper.png';
import yoghurtPot from '@assets/games/waste/kinds/yoghurt-pot.png';

import type { WasteKindSlug } from './types';

export const WASTE_KIND_PICTURES: Record<WasteKindSlug, ImageRequireSource> = {
  newspaper,
  'cardboard-box': cardboardBox,
  envelope,
  'writing-paper': writingPaper,
  'egg-carton': eggCarton,
  'toilet-roll-tube': toiletRollTube,
  'paper-bag': paperBag,
  'jam-jar': jamJar,
  'glass-bottle': glassBottle,
  'pickle-jar': pickleJar,
  'perfume-bottle': perfumeBottle,
  'oil-bottle': oilBottle,
  'food-tin': foodTin,
  'drink-can': drinkCan,
  'plastic-bottle': plasticBottle,
  'soap-bottle': soapBottle,
  'juice-carton': juiceCarton,
  'yoghurt-pot': yoghurtPot,
  'plastic-bag': plasticBag,
  'bottle-cap': bottleCap,
  'banana-peel': bananaPeel,
  'apple-core': appleCore,
  eggshell,
  'stale-bread': staleBread,
  'fallen-leaves': fallenLeaves,
  'limp-carrot': limpCarrot,
  'wilted-flower': wiltedFlower,
  battery,
  'paint-tin': paintTin,
  'energy-saving-bulb': energySavingBulb,
  'old-phone': oldPhone,
  'mercury-thermometer': mercuryThermometer,
  medicine,
  toothbrush,
  sponge,
  plaster,
  receipt,
  'broken-mug': brokenMug,
  nappy,
  balloon,
};
