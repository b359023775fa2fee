import { MIN_FEEDBACK_DURATION_MS } from '@/games/quiz/useQuizRun';

interface TrackMoment {
  roundIndex: number;
  /** From 0 to 1. It stops when the round is answered. */
  questionProgress: number;
  /** From 0 to 1. */
  feedbackProgress: number;
  feedbackDurationMs: number;
  /** Distance from the hedgehog's nose to the item at the start of a round, in dp. */
  approachLength: number;
  /** Distance between two items, in dp. */
  itemSpacing: number;
}

const SPRINT_DURATION_MS = MIN_FEEDBACK_DURATION_MS;

/**
 * How far the hedgehog has run, in dp. It reaches the item exactly at the time limit, and sprints
 * to the start of the next round at the end of the feedback.
 */
export function getTrackDistance(moment: TrackMoment): number {
  'worklet';
  const approach = moment.questionProgress * moment.approachLength;
  const remainingFeedbackMs = (1 - moment.feedbackProgress) * moment.feedbackDurationMs;
  const sprintProgress = Math.max(0, 1 - remainingFeedbackMs / SPRINT_DURATION_MS);
  const easedSprint = (1 - Math.cos(Math.PI * sprintProgress)) / 2;
  const roundStart = moment.roundIndex * moment.itemSpacing;
  return roundStart + approach + easedSprint * (moment.itemSpacing - approach);
}
