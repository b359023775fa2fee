import type { ApiClient } from './client';
import type { Schemas } from './types';

export type DailyLesson = Schemas['DailyLesson'];
export type LessonAttempt = Schemas['LessonAttempt'];
export type LessonResult = Schemas['LessonResult'];

export async function fetchDailyLesson(client: ApiClient): Promise<DailyLesson> {
  return (await client.get<DailyLesson>('/school/lesson')).data;
}

export async function submitLessonAttempt(
  client: ApiClient,
  attempt: LessonAttempt,
): Promise<LessonResult> {
  return (await client.post<LessonResult>('/school/attempts', attempt)).data;
}
