import EitCoinAsset from '@assets/art/eit-coin.svg';

import { SquareArt, type SquareArtProps } from './SquareArt';

export function EitCoin({ size = 20, ...props }: SquareArtProps) {
  return <SquareArt asset={EitCoinAsset} size={size} {...props} />;
}
