export type Outcome = 'correct' | 'wrong' | 'timeout';

export interface QuizState<Answer> {
  roundIndex: number;
  /** One per answered round; null is a timeout. */
  answers: (Answer | null)[];
  /** The last round whose feedback has been shown for its whole duration. */
  completedRoundIndex: number;
  isFinished: boolean;
}

export type QuizAction<Answer> =
  | { type: 'answer'; roundIndex: number; answer: Answer | null }
  | { type: 'completeFeedback'; roundIndex: number }
  | { type: 'advance'; roundIndex: number; roundCount: number };

export function createQuizState<Answer>(): QuizState<Answer> {
  return { roundIndex: 0, answers: [], completedRoundIndex: -1, isFinished: false };
}

/** An action that is repeated, or meant for an earlier round, changes nothing. */
export function reduceQuizState<Answer>(
  state: QuizState<Answer>,
  action: QuizAction<Answer>,
): QuizState<Answer> {
  const { roundIndex, answers } = state;
  if (action.roundIndex !== roundIndex) return state;
  switch (action.type) {
    case 'answer':
      return answers.length > roundIndex
        ? state
        : { ...state, answers: [...answers, action.answer] };
    case 'completeFeedback':
      return { ...state, completedRoundIndex: roundIndex };
    case 'advance':
      if (state.completedRoundIndex < roundIndex) return state;
      return roundIndex + 1 < action.roundCount
        ? { ...state, roundIndex: roundIndex + 1 }
        : { ...state, isFinished: true };
  }
}

export function countCorrect(outcomes: readonly Outcome[]): number {
  return outcomes.filter((outcome) => outcome === 'correct').length;
}

/** The number of correct answers since the last mistake. */
export function getStreakLength(outcomes: readonly Outcome[]): number {
  return outcomes.length - 1 - outcomes.findLastIndex((outcome) => outcome !== 'correct');
}

/** How one of a round's choices looks. `solution` is the right choice after a mistake. */
export type ChoiceState = 'idle' | 'correct' | 'wrong' | 'solution' | 'inactive';

/** `answer` is undefined while the round is open. */
export function getChoiceState<Answer>(
  choice: Answer,
  solution: Answer,
  answer: Answer | null | undefined,
): ChoiceState {
  if (answer === undefined) return 'idle';
  if (choice === solution) return choice === answer ? 'correct' : 'solution';
  return choice === answer ? 'wrong' : 'inactive';
}
