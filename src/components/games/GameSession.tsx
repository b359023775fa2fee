import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { LightStatusBar } from '@/components/base';
import { GameFrame, type GameFrameHandle } from '@/games/frame/GameFrame';
import { GameIntro } from '@/games/frame/GameIntro';
import type { Challenge, GameId, StartedRun } from '@/games/frame/types';
import { useGameHaptics } from '@/hooks/games/useGameHaptics';
import { useStartRunMutation, useSubmitRunMutation } from '@/hooks/games/useRunMutations';
import { useIsForeground } from '@/services';

import { DailyRewardNotice } from './DailyRewardNotice';
import { GameResult } from './GameResult';

interface GameSessionProps {
  game: GameId;
  challenge?: Challenge;
}

/** Leads from the how-to through any number of runs, each followed by its result. */
export function GameSession({ game, challenge }: GameSessionProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const playHaptic = useGameHaptics();
  const frameRef = useRef<GameFrameHandle>(null);
  const [activeRun, setActiveRun] = useState<StartedRun | null>(null);
  const start = useStartRunMutation(game, challenge?.id);
  const submission = useSubmitRunMutation();
  const startRun = () => start.mutate(undefined, { onSuccess: setActiveRun });

  // Android's back button pauses the run instead of discarding it.
  usePreventRemove(activeRun !== null && isFocused, () => frameRef.current?.pause());

  if (activeRun) {
    return (
      <GameFrame
        key={activeRun.id}
        ref={frameRef}
        run={activeRun}
        challenge={challenge}
        isForeground={isForeground && isFocused}
        playHaptic={playHaptic}
        onFinish={(play) => {
          submission.mutate({ runId: activeRun.id, play });
          setActiveRun(null);
        }}
      />
    );
  }

  const commonProps = { game, challenge, isStarting: start.isPending, onClose: navigation.goBack };
  return (
    <>
      <LightStatusBar />
      {submission.isIdle ? (
        <GameIntro {...commonProps} onStart={startRun}>
          {game === 'flight' && !challenge && <DailyRewardNotice />}
        </GameIntro>
      ) : (
        <GameResult {...commonProps} submission={submission} onPlayAgain={startRun} />
      )}
    </>
  );
}
