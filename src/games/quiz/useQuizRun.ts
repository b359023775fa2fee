import { useEffect, useEffectEvent, useReducer } from 'react';

import type { GameHaptic } from '@/games/frame/types';

import { createQuizState, type Outcome, reduceQuizState } from './quizState';
import { type RoundTimer, usePausableTimer } from './usePausableTimer';

/** The server refuses a run that took under 500 ms per answer (MIN_ANSWER_DURATION_MS). */
export const MIN_FEEDBACK_DURATION_MS = 750;

interface QuizRunOptions<Round, Answer> {
  rounds: readonly Round[];
  isRunning: boolean;
  isCorrect: (round: Round, answer: Answer) => boolean;
  feedbackDurationsMs: { correct: number; mistake: number };
  /** True when the next round waits for `advance` instead of following the feedback. */
  isAdvanceManual?: boolean;
  /** The answer that counts when the time runs out. By default there is none. */
  getTimeoutAnswer?: (roundIndex: number) => Answer | null;
  onProgress: (answers: (Answer | null)[]) => void;
  onFinish: (answers: (Answer | null)[]) => void;
  playHaptic: (haptic: GameHaptic) => void;
}

export interface QuizProgress {
  roundIndex: number;
  roundCount: number;
  /** One per answered round. */
  outcomes: Outcome[];
  /** Undefined until the current round is answered. */
  outcome: Outcome | undefined;
  questionTimer: RoundTimer;
  feedbackTimer: RoundTimer;
}

interface QuizRun<Round, Answer> extends QuizProgress {
  round: Round;
  /** Undefined until the current round is answered; null after a timeout. */
  answer: Answer | null | undefined;
  /** True once the current round's feedback has been shown for its whole duration. */
  canAdvance: boolean;
  submitAnswer: (answer: Answer | null) => void;
  advance: () => void;
}

function getRoundOrThrow<Round>(rounds: readonly Round[], roundIndex: number): Round {
  const round = rounds[roundIndex];
  if (!round) throw new RangeError(`roundIndex=${roundIndex} exceeds roundCount=${rounds.length}`);
  return round;
}

/** Alternates each round's question and feedback, and reports the answers to the game frame. */
export function useQuizRun<Round extends { timeLimitMs: number }, Answer>(
  options: QuizRunOptions<Round, Answer>,
): QuizRun<Round, Answer> {
  const { rounds, isRunning, isCorrect, feedbackDurationsMs } = options;
  const [{ roundIndex, answers, completedRoundIndex, isFinished }, dispatch] = useReducer(
    reduceQuizState<Answer>,
    createQuizState<Answer>(),
  );
  const roundCount = rounds.length;
  const round = getRoundOrThrow(rounds, roundIndex);
  const outcomes = answers.map((answer, index): Outcome => {
    if (answer === null) return 'timeout';
    return isCorrect(getRoundOrThrow(rounds, index), answer) ? 'correct' : 'wrong';
  });
  const outcome = outcomes[roundIndex];

  function submitAnswer(answer: Answer | null) {
    if (isRunning) dispatch({ type: 'answer', roundIndex, answer });
  }

  function advance() {
    if (isRunning) dispatch({ type: 'advance', roundIndex, roundCount });
  }

  const questionTimer = usePausableTimer({
    roundIndex,
    durationMs: round.timeLimitMs,
    isRunning: isRunning && outcome === undefined,
    onElapsed: () => submitAnswer(options.getTimeoutAnswer?.(roundIndex) ?? null),
  });
  const feedbackTimer = usePausableTimer({
    roundIndex,
    durationMs: outcome === 'correct' ? feedbackDurationsMs.correct : feedbackDurationsMs.mistake,
    isRunning: isRunning && outcome !== undefined,
    onElapsed: () => {
      dispatch({ type: 'completeFeedback', roundIndex });
      if (!options.isAdvanceManual) advance();
    },
  });

  const reportAnswer = useEffectEvent(() => {
    options.playHaptic(outcome === 'correct' ? 'success' : 'failure');
    options.onProgress(answers);
  });
  useEffect(() => {
    if (answers.length > 0) reportAnswer();
  }, [answers.length]);

  const reportFinish = useEffectEvent(() => options.onFinish(answers));
  useEffect(() => {
    if (isFinished) reportFinish();
  }, [isFinished]);

  return {
    round,
    roundIndex,
    roundCount,
    answer: answers[roundIndex],
    outcome,
    outcomes,
    questionTimer,
    feedbackTimer,
    canAdvance: completedRoundIndex === roundIndex,
    submitAnswer,
    advance,
  };
}
