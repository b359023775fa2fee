import type { ImageRequireSource } from 'react-native';

import alderLeaf from '@assets/games/leaf/leaves/alder.png';
import ashLeaf from '@assets/games/leaf/leaves/ash.png';
import beechLeaf from '@assets/games/leaf/leaves/beech.png';
import birchLeaf from '@assets/games/leaf/leaves/birch.png';
import blackLocustLeaf from '@assets/games/leaf/leaves/black-locust.png';
import catalpaLeaf from '@assets/games/leaf/leaves/catalpa.png';
import cherryLeaf from '@assets/games/leaf/leaves/cherry.png';
import cypressLeaf from '@assets/games/leaf/leaves/cypress.png';
import elmLeaf from '@assets/games/leaf/leaves/elm.png';
import englishOakLeaf from '@assets/games/leaf/leaves/english-oak.png';
import fieldMapleLeaf from '@assets/games/leaf/leaves/field-maple.png';
import ginkgoLeaf from '@assets/games/leaf/leaves/ginkgo.png';
import hawthornLeaf from '@assets/games/leaf/leaves/hawthorn.png';
import hazelLeaf from '@assets/games/leaf/leaves/hazel.png';
import hollyLeaf from '@assets/games/leaf/leaves/holly.png';
import hornbeamLeaf from '@assets/games/leaf/leaves/hornbeam.png';
import horseChestnutLeaf from '@assets/games/leaf/leaves/horse-chestnut.png';
import larchLeaf from '@assets/games/leaf/leaves/larch.png';
import lindenLeaf from '@assets/games/leaf/leaves/linden.png';
import magnoliaLeaf from '@assets/games/leaf/leaves/magnolia.png';
import norwayMapleLeaf from '@assets/games/leaf/leaves/norway-maple.png';
import pineLeaf from '@assets/games/leaf/leaves/pine.png';
import planeLeaf from '@assets/games/leaf/leaves/plane.png';
import poplarLeaf from '@assets/games/leaf/leaves/poplar.png';
import redOakLeaf from '@assets/games/leaf/leaves/red-oak.png';
import rowanLeaf from '@assets/games/leaf/leaves/rowan.png';
import sessileOakLeaf from '@assets/games/leaf/leaves/sessile-oak.png';
import spruceLeaf from '@assets/games/leaf/leaves/spruce.png';
import sweetChestnutLeaf from '@assets/games/leaf/leaves/sweet-chestnut.png';
import sweetgumLeaf from '@assets/games/leaf/leaves/sweetgum.png';
import sycamoreMapleLeaf from '@assets/games/leaf/leaves/sycamore-maple.png';
import tulipTreeLeaf from '@assets/games/leaf/leaves/tulip-tree.png';
import walnutLeaf from '@assets/games/leaf/leaves/walnut.png';
import willowLeaf from '@assets/games/leaf/leaves/willow.png';
import yewLeaf from '@assets/games/leaf/leaves/yew.png';
import birchTree from '@assets/games/leaf/trees/birch.png';
import cherryTree from '@assets/games/leaf/trees/cherry.png';
import chestnutTree from '@assets/games/leaf/trees/chestnut.png';
import cypressTree from '@assets/games/leaf/trees/cypress.png';
import ginkgoTree from '@assets/games/leaf/trees/ginkgo.png';
import lindenTree from '@assets/games/leaf/trees/linden.png';
import mapleTree from '@assets/games/leaf/trees/maple.png';
import oakTree from '@assets/games/leaf/trees/oak.png';
import pineTree from '@assets/games/leaf/trees/pine.png';
import planeTree from '@assets/games/leaf/trees/plane.png';
import poplarTree from '@assets/games/leaf/trees/poplar.png';
import rowanTree from '@assets/games/leaf/trees/rowan.png';
import spruceTree from '@assets/games/leaf/trees/spruce.png';
import willowTree from '@assets/games/leaf/trees/willow.png';

import type { Schemas } from '@/api/types';

export type LeafSpecies = Schemas['LeafRound']['species'];

interface LeafSpeciesDetails {
  scientificName: string;
  leaf: ImageRequireSource;
  tree: ImageRequireSource;
}

export const LEAF_SPECIES: Record<LeafSpecies, LeafSpeciesDetails> = {
  'english-oak': { scientificName: 'Quercus robur', leaf: englishOakLeaf, tree: oakTree },
  'sessile-oak': { scientificName: 'Quercus petraea', leaf: sessileOakLeaf, tree: oakTree },
  'red-oak': { scientificName: 'Quercus rubra', leaf: redOakLeaf, tree: oakTree },
  hawthorn: { scientificName: 'Crataegus monogyna', leaf: hawthornLeaf, tree: rowanTree },
  holly: { scientificName: 'Ilex aquifolium', leaf: hollyLeaf, tree: lindenTree },
  'norway-maple': { scientificName: 'Acer platanoides', leaf: norwayMapleLeaf, tree: mapleTree },
  'sycamore-maple': {
    scientificName: 'Acer pseudoplatanus',
    leaf: sycamoreMapleLeaf,
    tree: mapleTree,
  },
  'field-maple': { scientificName: 'Acer campestre', leaf: fieldMapleLeaf, tree: mapleTree },
  plane: { scientificName: 'Platanus × hispanica', leaf: planeLeaf, tree: planeTree },
  sweetgum: { scientificName: 'Liquidambar styraciflua', leaf: sweetgumLeaf, tree: mapleTree },
  'tulip-tree': {
    scientificName: 'Liriodendron tulipifera',
    leaf: tulipTreeLeaf,
    tree: lindenTree,
  },
  linden: { scientificName: 'Tilia cordata', leaf: lindenLeaf, tree: lindenTree },
  hazel: { scientificName: 'Corylus avellana', leaf: hazelLeaf, tree: lindenTree },
  catalpa: { scientificName: 'Catalpa bignonioides', leaf: catalpaLeaf, tree: chestnutTree },
  birch: { scientificName: 'Betula pendula', leaf: birchLeaf, tree: birchTree },
  poplar: { scientificName: 'Populus nigra', leaf: poplarLeaf, tree: poplarTree },
  alder: { scientificName: 'Alnus glutinosa', leaf: alderLeaf, tree: lindenTree },
  ginkgo: { scientificName: 'Ginkgo biloba', leaf: ginkgoLeaf, tree: ginkgoTree },
  beech: { scientificName: 'Fagus sylvatica', leaf: beechLeaf, tree: oakTree },
  hornbeam: { scientificName: 'Carpinus betulus', leaf: hornbeamLeaf, tree: lindenTree },
  elm: { scientificName: 'Ulmus laevis', leaf: elmLeaf, tree: lindenTree },
  cherry: { scientificName: 'Prunus avium', leaf: cherryLeaf, tree: cherryTree },
  magnolia: { scientificName: 'Magnolia × soulangeana', leaf: magnoliaLeaf, tree: cherryTree },
  'sweet-chestnut': { scientificName: 'Castanea sativa', leaf: sweetChestnutLeaf, tree: oakTree },
  willow: { scientificName: 'Salix babylonica', leaf: willowLeaf, tree: willowTree },
  ash: { scientificName: 'Fraxinus excelsior', leaf: ashLeaf, tree: lindenTree },
  rowan: { scientificName: 'Sorbus aucuparia', leaf: rowanLeaf, tree: rowanTree },
  'black-locust': {
    scientificName: 'Robinia pseudoacacia',
    leaf: blackLocustLeaf,
    tree: planeTree,
  },
  walnut: { scientificName: 'Juglans regia', leaf: walnutLeaf, tree: oakTree },
  'horse-chestnut': {
    scientificName: 'Aesculus hippocastanum',
    leaf: horseChestnutLeaf,
    tree: chestnutTree,
  },
  pine: { scientificName: 'Pinus sylvestris', leaf: pineLeaf, tree: pineTree },
  spruce: { scientificName: 'Picea abies', leaf: spruceLeaf, tree: spruceTree },
  yew: { scientificName: 'Taxus baccata', leaf: yewLeaf, tree: spruceTree },
  larch: { scientificName: 'Larix decidua', leaf: larchLeaf, tree: spruceTree },
  cypress: { scientificName: 'Cupressus sempervirens', leaf: cypressLeaf, tree: cypressTree },
};
