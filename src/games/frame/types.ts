import type { Schemas } from '@/api/types';

export type StartedRun = Schemas['StartedRun'];
export type GameSetup = StartedRun['setup'];
export type GamePlay = Schemas['RunSubmission']['play'];
export type GameId = GameSetup['game'];
export type SetupOf<Game extends GameId> = Extract<GameSetup, { game: Game }>;
export type PlayOf<Game extends GameId> = Extract<GamePlay, { game: Game }>;

export type Challenge = Schemas['PublicChallenge'];
export type RunScore = Schemas['RunScore'];

export type GameHaptic = 'tap' | 'success' | 'failure';

/** What `GameFrame` passes to a game's view. The view is remounted for each run. */
export interface GameViewProps<Game extends GameId> {
  setup: SetupOf<Game>;
  /** False during the countdown and a pause: timers stop and input is ignored. */
  isRunning: boolean;
  /** Base EIT that the run can still earn today; null when the run earns none. */
  earnableEit: number | null;
  /** Waste kinds of `setup` that the player's atlas lacks. */
  lockedWasteKindIds: readonly number[];
  /** The challenger's score in a challenge, else the player's best today. */
  target: { kind: 'challenge' | 'best'; score: number } | null;
  onPause: () => void;
  /** Reports the input so far, which the frame submits if the player ends the run early. */
  onProgress: (play: PlayOf<Game>) => void;
  onFinish: (play: PlayOf<Game>) => void;
  playHaptic: (haptic: GameHaptic) => void;
}
