import Bird from '@assets/games/flight/bird.svg';
import LeafMascot from '@assets/games/mascot-leaf.svg';
import SizeMascot from '@assets/games/mascot-size.svg';
import hedgehogImage from '@assets/games/waste/hedgehog.png';
import { Image, View } from 'react-native';

import type { GameId } from './types';

const DRAWINGS = { flight: Bird, leaf: LeafMascot, size: SizeMascot };

export function GameMascot({ game, size }: { game: GameId; size: number }) {
  const dimensions = { width: size, height: size };
  if (game === 'waste') {
    return <Image aria-hidden source={hedgehogImage} resizeMode="contain" style={dimensions} />;
  }
  const Drawing = DRAWINGS[game];
  return (
    <View aria-hidden>
      <Drawing {...dimensions} />
    </View>
  );
}
