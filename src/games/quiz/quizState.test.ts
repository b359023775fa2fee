import {
  createQuizState,
  getChoiceState,
  getStreakLength,
  type QuizAction,
  reduceQuizState,
} from './quizState';

function applyActions(...actions: QuizAction<string>[]) {
  return actions.reduce(reduceQuizState<string>, createQuizState<string>());
}

const ANSWER = { type: 'answer', roundIndex: 0, answer: 'paper' } as const;
const COMPLETE_FEEDBACK = { type: 'completeFeedback', roundIndex: 0 } as const;
const ADVANCE = { type: 'advance', roundIndex: 0, roundCount: 3 } as const;

describe('reduceQuizState', () => {
  it('keeps the first of two answers to one round', () => {
    expect(applyActions(ANSWER, { ...ANSWER, answer: 'glass' }).answers).toEqual(['paper']);
  });

  it('does not advance before the feedback is complete', () => {
    expect(applyActions(ANSWER, ADVANCE).roundIndex).toBe(0);
  });

  it('advances once when the action is repeated', () => {
    expect(applyActions(ANSWER, COMPLETE_FEEDBACK, ADVANCE, ADVANCE).roundIndex).toBe(1);
  });

  it('does not apply a late answer to the next round', () => {
    expect(applyActions(ANSWER, COMPLETE_FEEDBACK, ADVANCE, ANSWER).answers).toHaveLength(1);
  });

  it('finishes on the last round', () => {
    const state = applyActions(ANSWER, COMPLETE_FEEDBACK, { ...ADVANCE, roundCount: 1 });

    expect(state).toMatchObject({ roundIndex: 0, isFinished: true });
  });
});

it.each([
  [[], 0],
  [['correct', 'correct'], 2],
  [['correct', 'timeout', 'correct'], 1],
  [['correct', 'wrong'], 0],
] as const)('getStreakLength(%j) is %i', (outcomes, expectedLength) => {
  expect(getStreakLength(outcomes)).toBe(expectedLength);
});

it.each([
  [undefined, ['idle', 'idle']],
  ['paper', ['correct', 'inactive']],
  ['glass', ['solution', 'wrong']],
  [null, ['solution', 'inactive']],
])('getChoiceState marks the solution and the other choice for answer=%s', (answer, expected) => {
  const states = ['paper', 'glass'].map((choice) => getChoiceState(choice, 'paper', answer));

  expect(states).toEqual(expected);
});
