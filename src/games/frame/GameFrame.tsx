import { StatusBar } from 'expo-status-bar';
import { type Ref, useCallback, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Text } from '@/components/base/Text';
import { lightTheme, ThemeOverride } from '@/styles';

import { Countdown } from './Countdown';
import { useGameKeys } from './GameKeys';
import { GameStage } from './GameStage';
import { GameView } from './GameView';
import type { Challenge, GameHaptic, GameId, GamePlay, GameViewProps, StartedRun } from './types';

const PAUSE_KEYS = ['Escape', 'p'];
/** `inert` also takes the covered game out of a browser's keyboard focus order. */
const COVERED_VIEW_PROPS = { 'aria-hidden': true, inert: true };

export interface GameFrameHandle {
  pause: () => void;
}

interface GameFrameProps {
  run: StartedRun;
  challenge?: Challenge;
  /** The game pauses when this turns false, and stays paused until the player resumes. */
  isForeground: boolean;
  /** Called once. */
  onFinish: (play: GamePlay) => void;
  playHaptic: (haptic: GameHaptic) => void;
  ref?: Ref<GameFrameHandle>;
}

function createEmptyPlay(game: GameId): GamePlay {
  return game === 'flight' ? { game, flapTicks: [], endTick: 0 } : { game, answers: [] };
}

function getTarget(
  { bestScore }: StartedRun,
  challenge?: Challenge,
): GameViewProps<GameId>['target'] {
  if (challenge) return { kind: 'challenge', score: challenge.challengerScore };
  return bestScore ? { kind: 'best', score: bestScore } : null;
}

/** Plays one run: the countdown, the game's view and the pause menu. Key it by the run's ID. */
export function GameFrame(props: GameFrameProps) {
  const { run, challenge, isForeground, onFinish, playHaptic, ref } = props;
  const { game } = run.setup;
  const { t } = useTranslation('games');
  const [phase, setPhase] = useState<'countdown' | 'running' | 'paused'>('countdown');
  const playRef = useRef(createEmptyPlay(game));
  const hasFinishedRef = useRef(false);
  const isPaused = phase === 'paused';

  if (!isForeground && !isPaused) setPhase('paused');

  const pause = useCallback(() => setPhase('paused'), []);
  const resume = () => setPhase('countdown');
  const storeProgress = useCallback((play: GamePlay) => {
    playRef.current = play;
  }, []);
  const finishRun = (play: GamePlay) => {
    if (hasFinishedRef.current) return;
    hasFinishedRef.current = true;
    onFinish(play);
  };

  useImperativeHandle(ref, () => ({ pause }), [pause]);
  useGameKeys((key) => {
    if (PAUSE_KEYS.includes(key)) setPhase(isPaused ? 'countdown' : 'paused');
  });

  return (
    <View testID={`game-${phase}`} style={styles.frame}>
      {isForeground && <StatusBar style={isPaused ? 'light' : 'dark'} />}
      <View {...(isPaused && COVERED_VIEW_PROPS)} style={styles.frame}>
        <ThemeOverride value={lightTheme}>
          <GameView
            setup={run.setup}
            isRunning={phase === 'running'}
            earnableEit={run.earnableEit}
            lockedWasteKindIds={run.lockedWasteKindIds}
            target={getTarget(run, challenge)}
            onPause={pause}
            onProgress={storeProgress}
            onFinish={finishRun}
            playHaptic={playHaptic}
          />
          {phase === 'countdown' && (
            <Countdown onStep={() => playHaptic('tap')} onEnd={() => setPhase('running')} />
          )}
        </ThemeOverride>
      </View>
      {/* The menu is opaque, so a pause gives no extra time to study a question. */}
      {isPaused && (
        <View style={StyleSheet.absoluteFill}>
          <GameStage
            game={game}
            overline={t(`names.${game}`)}
            title={t('pause.title')}
            footer={
              <>
                <Button label={t('pause.resume')} icon="play" onPress={resume} />
                <Button
                  label={t('pause.end')}
                  icon="flag-checkered"
                  variant="secondary"
                  onPress={() => finishRun(playRef.current)}
                />
              </>
            }
          >
            <Text color="muted" align="center">
              {t('pause.message')}
            </Text>
          </GameStage>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
