import { StyleSheet, View } from 'react-native';

import { Gradient } from '@/components/base/Gradient';
import { useGameKeys } from '@/games/frame/GameKeys';
import type { GameViewProps } from '@/games/frame/types';
import { QuizHud } from '@/games/quiz/QuizHud';
import { RoundProgress } from '@/games/quiz/RoundProgress';
import { StreakBadge } from '@/games/quiz/StreakBadge';
import { MIN_FEEDBACK_DURATION_MS, useQuizRun } from '@/games/quiz/useQuizRun';
import { spacing } from '@/styles';
import { quizSceneColors } from '@/styles/tokens/quizColors';

import { BinChoices } from './BinChoices';
import { WASTE_BINS } from './bins';
import { ItemCard } from './ItemCard';
import type { WasteBin, WasteRound } from './types';
import { WasteTrack } from './WasteTrack';

const FEEDBACK_DURATIONS_MS = { correct: MIN_FEEDBACK_DURATION_MS, mistake: 2100 };

export function WasteGame(props: GameViewProps<'waste'>) {
  const { setup, isRunning, lockedWasteKindIds, onProgress, onFinish, playHaptic } = props;
  const run = useQuizRun({
    rounds: setup.rounds,
    isRunning,
    isCorrect: (round: WasteRound, bin: WasteBin) => bin === round.bin,
    feedbackDurationsMs: FEEDBACK_DURATIONS_MS,
    onProgress: (answers) => onProgress({ game: 'waste', answers }),
    onFinish: (answers) => onFinish({ game: 'waste', answers }),
    playHaptic,
  });
  const { round, outcome } = run;

  useGameKeys((key) => {
    const bin = WASTE_BINS[Number(key) - 1];
    if (bin) run.submitAnswer(bin);
  });

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <Gradient colors={quizSceneColors.wasteSky} />
        <WasteTrack
          rounds={setup.rounds}
          progress={run}
          isRunning={isRunning}
          card={
            <ItemCard
              key={round.slug}
              round={round}
              outcome={outcome}
              isNewKind={lockedWasteKindIds.includes(round.kindId)}
            />
          }
        />
        <QuizHud game={props} progress={run} />
        <View style={styles.badges}>
          <RoundProgress progress={run} />
          <StreakBadge outcomes={run.outcomes} />
        </View>
      </View>
      <BinChoices round={round} answer={run.answer} onChoose={run.submitAnswer} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  badges: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm, marginLeft: spacing.md },
});
