import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/Button';
import { useGameKeys } from '@/games/frame/GameKeys';
import type { GameViewProps } from '@/games/frame/types';
import { AnswerSheet, SHEET_OVERLAP } from '@/games/quiz/AnswerSheet';
import { Concealable } from '@/games/quiz/Concealable';
import { useIsCompact } from '@/games/quiz/layout';
import { MeadowScene } from '@/games/quiz/MeadowScene';
import { PicturePreloader } from '@/games/quiz/Picture';
import { QuizHud } from '@/games/quiz/QuizHud';
import { RoundProgress } from '@/games/quiz/RoundProgress';
import { MIN_FEEDBACK_DURATION_MS, useQuizRun } from '@/games/quiz/useQuizRun';
import { spacing } from '@/styles';

import { isEstimateCorrect, type SizeRound, snapToStep } from './estimate';
import { SIZE_PICTURES } from './sizePictures';
import { SizeQuestion } from './SizeQuestion';
import { EstimateReadout, VerdictReadout } from './SizeReadout';
import { SizeSlider } from './SizeSlider';
import { SizeStage } from './SizeStage';

// Next is disabled for this long, so that a double tap on Check does not skip the reveal.
const FEEDBACK_DURATIONS_MS = {
  correct: MIN_FEEDBACK_DURATION_MS,
  mistake: MIN_FEEDBACK_DURATION_MS,
};
const GROUND_HEIGHT = 28;
const STEP_COUNTS_BY_KEY: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  ArrowDown: -5,
  ArrowUp: 5,
};

function getRoundPictures({ subject, reference }: SizeRound) {
  return [SIZE_PICTURES[subject].source, SIZE_PICTURES[reference].source];
}

export function SizeGame(props: GameViewProps<'size'>) {
  const { setup, isRunning, onProgress, onFinish, playHaptic } = props;
  const { t } = useTranslation('quiz');
  const isCompact = useIsCompact();
  // By round index. A round has no entry until the player moves its slider.
  const [estimatesMm, setEstimatesMm] = useState<Partial<Record<number, number>>>({});
  const run = useQuizRun({
    rounds: setup.rounds,
    isRunning,
    isCorrect: isEstimateCorrect,
    feedbackDurationsMs: FEEDBACK_DURATIONS_MS,
    isAdvanceManual: true,
    getTimeoutAnswer: (roundIndex) => estimatesMm[roundIndex] ?? null,
    onProgress: (answers) => onProgress({ game: 'size', answers }),
    onFinish: (answers) => onFinish({ game: 'size', answers }),
    playHaptic,
  });
  const { round, roundIndex, answer } = run;
  const isRevealed = answer !== undefined;
  const estimateMm = answer ?? estimatesMm[roundIndex] ?? round.slider.initialMm;
  const nextRound = setup.rounds[roundIndex + 1];

  function moveSlider(sizeMm: number) {
    const snappedMm = snapToStep(round.slider, sizeMm);
    if (!isRunning || isRevealed || snappedMm === estimateMm) return;
    playHaptic('tap');
    setEstimatesMm({ ...estimatesMm, [roundIndex]: snappedMm });
  }

  function stepSlider(stepCount: number) {
    moveSlider(estimateMm + stepCount * round.slider.stepMm);
  }

  const primaryAction = isRevealed
    ? { label: t(nextRound ? 'size.next' : 'size.finish'), onPress: run.advance }
    : { label: t('size.check'), onPress: () => run.submitAnswer(estimateMm) };

  useGameKeys((key) => {
    const stepCount = STEP_COUNTS_BY_KEY[key];
    if (stepCount) stepSlider(stepCount);
    if (key === 'Enter') primaryAction.onPress();
  });

  return (
    <View style={styles.fill}>
      <MeadowScene groundHeight={SHEET_OVERLAP + GROUND_HEIGHT} style={styles.scene}>
        <QuizHud game={props} progress={run} />
        <Concealable isVisible={isRunning} style={styles.fill}>
          <SizeQuestion subject={round.subject} isRevealed={isRevealed} />
          <SizeStage
            key={roundIndex}
            round={round}
            estimateMm={estimateMm}
            isRevealed={isRevealed}
            isEstimateWrong={run.outcome === 'wrong'}
          />
        </Concealable>
        <RoundProgress progress={run} style={styles.progress} />
      </MeadowScene>
      <AnswerSheet>
        {isRevealed ? (
          <VerdictReadout round={round} answerMm={answer} />
        ) : (
          <EstimateReadout round={round} estimateMm={estimateMm} onStep={stepSlider} />
        )}
        <SizeSlider
          round={round}
          estimateMm={estimateMm}
          isRevealed={isRevealed}
          onDrag={moveSlider}
          onStep={stepSlider}
        />
        <Button
          {...primaryAction}
          isDisabled={isRevealed && !run.canAdvance}
          size={isCompact ? 'small' : 'regular'}
        />
      </AnswerSheet>
      {nextRound && <PicturePreloader sources={getRoundPictures(nextRound)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scene: { flex: 1, paddingBottom: SHEET_OVERLAP },
  progress: { position: 'absolute', right: spacing.md, bottom: SHEET_OVERLAP + 6 },
});
