import LogoAsset from '@assets/art/logo.svg';

import { SquareArt, type SquareArtProps } from './SquareArt';

export function Logo({ size = 32, ...props }: SquareArtProps) {
  return <SquareArt asset={LogoAsset} size={size} {...props} />;
}
