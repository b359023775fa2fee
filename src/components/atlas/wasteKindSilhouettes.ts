import type { ImageRequireSource } from 'react-native';

import appleCore from '@assets/games/waste/silhouettes/apple-core.png';
import balloon from '@assets/games/waste/silhouettes/balloon.png';
import bananaPeel from '@assets/games/waste/silhouettes/banana-peel.png';
import battery from '@assets/games/waste/silhouettes/battery.png';
import bottleCap from '@assets/games/waste/silhouettes/bottle-cap.png';
import brokenMug from '@assets/games/waste/silhouettes/broken-mug.png';
import cardboardBox from '@assets/games/waste/silhouettes/cardboard-box.png';
import drinkCan from '@assets/games/waste/silhouettes/drink-can.png';
import eggCarton from '@assets/games/waste/silhouettes/egg-carton.png';
import eggshell from '@assets/games/waste/silhouettes/eggshell.png';
import energySavingBulb from '@assets/games/waste/silhouettes/energy-saving-bulb.png';
import envelope from '@assets/games/waste/silhouettes/envelope.png';
import fallenLeaves from '@assets/games/waste/silhouettes/fallen-leaves.png';
import foodTin from '@assets/games/waste/silhouettes/food-tin.png';
import glassBottle from '@assets/games/waste/silhouettes/glass-bottle.png';
import jamJar from '@assets/games/waste/silhouettes/jam-jar.png';
import juiceCarton from '@assets/games/waste/silhouettes/juice-carton.png';
import limpCarrot from '@assets/games/waste/silhouettes/limp-carrot.png';
import medicine from '@assets/games/waste/silhouettes/medicine.png';
import mercuryThermometer from '@assets/games/waste/silhouettes/mercury-thermometer.png';
import nappy from '@assets/games/waste/silhouettes/nappy.png';
import newspaper from '@assets/games/waste/silhouettes/newspaper.png';
import oilBottle from '@assets/games/waste/silhouettes/oil-bottle.png';
import oldPhone from '@assets/games/waste/silhouettes/old-phone.png';
import paintTin from '@assets/games/waste/silhouettes/paint-tin.png';
import paperBag from '@assets/games/waste/silhouettes/paper-bag.png';
import perfumeBottle from '@assets/games/waste/silhouettes/perfume-bottle.png';
import pickleJar from '@assets/games/waste/silhouettes/pickle-jar.png';
import plaster from '@assets/games/waste/silhouettes/plaster.png';
import plasticBag from '@assets/games/waste/silhouettes/plastic-bag.png';
import plasticBottle from '@assets/games/waste/silhouettes/plastic-bottle.png';
import receipt from '@assets/games/waste/silhouettes/receipt.png';
import soapBottle from '@assets/games/waste/silhouettes/soap-bottle.png';
import sponge from '@assets/games/waste/silhouettes/sponge.png';
import staleBread from '@assets/games/waste/silhouettes/stale-bread.png';
import toiletRollTube from '@assets/games/waste/silhouettes/toilet-roll-tube.png';
import toothbrush from '@assets/games/waste/silhouettes/toothbrush.png';
import wiltedFlower from '@assets/games/waste/silhouettes/wilted-flower.png';
import writingPaper from '@assets/games/waste/silhouettes/writing-paper.png';
import yoghurtPot from '@assets/games/waste/silhouettes/yoghurt-pot.png';

import type { WasteKindSlug } from '@/games/waste/types';

export const WASTE_KIND_SILHOUETTES: Record<WasteKindSlug, ImageRequireSource> = {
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
