import { FlightGame } from '../flight/FlightGame';
import { LeafGame } from '../leaf/LeafGame';
import { SizeGame } from '../size/SizeGame';
import { WasteGame } from '../waste/WasteGame';
import type { GameId, GameViewProps } from './types';

export function GameView({ setup, ...props }: GameViewProps<GameId>) {
  switch (setup.game) {
    case 'flight':
      return <FlightGame setup={setup} {...props} />;
    case 'waste':
      return <WasteGame setup={setup} {...props} />;
    case 'leaf':
      return <LeafGame setup={setup} {...props} />;
    case 'size':
      return <SizeGame setup={setup} {...props} />;
  }
}
