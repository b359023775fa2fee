import MissionBadgeAsset from '@assets/art/ranks/monthly-mission.svg';

import { SquareArt, type SquareArtProps } from './SquareArt';

export function MissionBadge({ size = 64, ...props }: SquareArtProps) {
  return <SquareArt asset={MissionBadgeAsset} size={size} {...props} />;
}
