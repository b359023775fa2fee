import AncientOakBadge from '@assets/art/ranks/ancient-oak.svg';
import OakBadge from '@assets/art/ranks/oak.svg';
import SaplingBadge from '@assets/art/ranks/sapling.svg';
import SeedBadge from '@assets/art/ranks/seed.svg';
import SproutBadge from '@assets/art/ranks/sprout.svg';
import YoungTreeBadge from '@assets/art/ranks/young-tree.svg';

import { SquareArt, type SquareArtProps } from './SquareArt';
import type { Rank, SvgAsset } from './types';

const RANK_ASSETS: Record<Rank, SvgAsset> = {
  seed: SeedBadge,
  sprout: SproutBadge,
  sapling: SaplingBadge,
  youngTree: YoungTreeBadge,
  oak: OakBadge,
  ancientOak: AncientOakBadge,
};

export function RankBadge({ rank, size = 112, ...props }: SquareArtProps & { rank: Rank }) {
  return <SquareArt asset={RANK_ASSETS[rank]} size={size} {...props} />;
}
