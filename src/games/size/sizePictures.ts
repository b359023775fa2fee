import type { ImageRequireSource } from 'react-native';

import acorn from '@assets/games/size/acorn.png';
import adult from '@assets/games/size/adult.png';
import apple from '@assets/games/size/apple.png';
import badger from '@assets/games/size/badger.png';
import bankCard from '@assets/games/size/bank-card.png';
import birch from '@assets/games/size/birch.png';
import bison from '@assets/games/size/bison.png';
import blueWhale from '@assets/games/size/blue-whale.png';
import brachiosaurus from '@assets/games/size/brachiosaurus.png';
import coconutPalm from '@assets/games/size/coconut-palm.png';
import die from '@assets/games/size/die.png';
import dodo from '@assets/games/size/dodo.png';
import dromedary from '@assets/games/size/dromedary.png';
import eagleOwl from '@assets/games/size/eagle-owl.png';
import egg from '@assets/games/size/egg.png';
import elephant from '@assets/games/size/elephant.png';
import emperorPenguin from '@assets/games/size/emperor-penguin.png';
import flamingo from '@assets/games/size/flamingo.png';
import flyAgaric from '@assets/games/size/fly-agaric.png';
import football from '@assets/games/size/football.png';
import giantTortoise from '@assets/games/size/giant-tortoise.png';
import giraffe from '@assets/games/size/giraffe.png';
import hedgehog from '@assets/games/size/hedgehog.png';
import hippo from '@assets/games/size/hippo.png';
import honeybee from '@assets/games/size/honeybee.png';
import house from '@assets/games/size/house.png';
import kangaroo from '@assets/games/size/kangaroo.png';
import ladybird from '@assets/games/size/ladybird.png';
import llama from '@assets/games/size/llama.png';
import mallard from '@assets/games/size/mallard.png';
import mammoth from '@assets/games/size/mammoth.png';
import monarchButterfly from '@assets/games/size/monarch-butterfly.png';
import oak from '@assets/games/size/oak.png';
import oakLeaf from '@assets/games/size/oak-leaf.png';
import pineapple from '@assets/games/size/pineapple.png';
import rabbit from '@assets/games/size/rabbit.png';
import redwood from '@assets/games/size/redwood.png';
import romanSnail from '@assets/games/size/roman-snail.png';
import saguaro from '@assets/games/size/saguaro.png';
import spruce from '@assets/games/size/spruce.png';
import sweetChestnut from '@assets/games/size/sweet-chestnut.png';
import whiteRhino from '@assets/games/size/white-rhino.png';

import type { Schemas } from '@/api/types';

export type SizePictureName = Schemas['SizeRound']['subject' | 'reference'];

interface SizePicture {
  source: ImageRequireSource;
  /** The side of the picture that the size refers to. */
  measuredSide: 'width' | 'height';
}

export const SIZE_PICTURES: Record<SizePictureName, SizePicture> = {
  ladybird: { source: ladybird, measuredSide: 'height' },
  honeybee: { source: honeybee, measuredSide: 'width' },
  acorn: { source: acorn, measuredSide: 'height' },
  'sweet-chestnut': { source: sweetChestnut, measuredSide: 'width' },
  egg: { source: egg, measuredSide: 'height' },
  apple: { source: apple, measuredSide: 'width' },
  'roman-snail': { source: romanSnail, measuredSide: 'width' },
  'monarch-butterfly': { source: monarchButterfly, measuredSide: 'width' },
  'oak-leaf': { source: oakLeaf, measuredSide: 'height' },
  'fly-agaric': { source: flyAgaric, measuredSide: 'height' },
  hedgehog: { source: hedgehog, measuredSide: 'width' },
  pineapple: { source: pineapple, measuredSide: 'height' },
  rabbit: { source: rabbit, measuredSide: 'width' },
  mallard: { source: mallard, measuredSide: 'width' },
  'eagle-owl': { source: eagleOwl, measuredSide: 'height' },
  dodo: { source: dodo, measuredSide: 'height' },
  badger: { source: badger, measuredSide: 'width' },
  'emperor-penguin': { source: emperorPenguin, measuredSide: 'height' },
  flamingo: { source: flamingo, measuredSide: 'height' },
  kangaroo: { source: kangaroo, measuredSide: 'height' },
  'giant-tortoise': { source: giantTortoise, measuredSide: 'width' },
  hippo: { source: hippo, measuredSide: 'height' },
  llama: { source: llama, measuredSide: 'height' },
  'white-rhino': { source: whiteRhino, measuredSide: 'height' },
  bison: { source: bison, measuredSide: 'height' },
  dromedary: { source: dromedary, measuredSide: 'height' },
  mammoth: { source: mammoth, measuredSide: 'height' },
  elephant: { source: elephant, measuredSide: 'height' },
  giraffe: { source: giraffe, measuredSide: 'height' },
  saguaro: { source: saguaro, measuredSide: 'height' },
  brachiosaurus: { source: brachiosaurus, measuredSide: 'height' },
  birch: { source: birch, measuredSide: 'height' },
  'blue-whale': { source: blueWhale, measuredSide: 'width' },
  'coconut-palm': { source: coconutPalm, measuredSide: 'height' },
  oak: { source: oak, measuredSide: 'height' },
  spruce: { source: spruce, measuredSide: 'height' },
  redwood: { source: redwood, measuredSide: 'height' },
  die: { source: die, measuredSide: 'height' },
  'bank-card': { source: bankCard, measuredSide: 'width' },
  football: { source: football, measuredSide: 'height' },
  adult: { source: adult, measuredSide: 'height' },
  house: { source: house, measuredSide: 'height' },
};
