import { GameSession } from '@/components/games/GameSession';
import { isGameId } from '@/games/gameIds';
import type { RootScreenProps } from '@/navigation/types';

export function GameScreen({ route }: RootScreenProps<'Game'>) {
  // A link can carry any text as `game`.
  const game = isGameId(route.params.game) ? route.params.game : 'flight';
  return <GameSession key={game} game={game} />;
}
