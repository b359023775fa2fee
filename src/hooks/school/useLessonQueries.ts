import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import { fetchDailyLesson, type LessonAttempt, submitLessonAttempt } from '@/api/school';
import { useApiClient, useFeedback } from '@/hooks';
import { gameQueryKeys } from '@/hooks/games/gameQueryKeys';
import { useServices } from '@/services';

const LESSON_QUERY_KEY = ['school', 'lesson'];

/** Loaded once per visit: a refetch after midnight would replace the lesson in progress. */
export function useDailyLessonQuery() {
  const client = useApiClient();
  return useQuery({
    queryKey: LESSON_QUERY_KEY,
    queryFn: () => fetchDailyLesson(client),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useSubmitLessonMutation() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const { showError } = useFeedback();
  return useMutation({
    mutationFn: (attempt: LessonAttempt) => submitLessonAttempt(client, attempt),
    onSuccess: ({ isPassed }) => {
      haptics.play(isPassed ? 'reward' : 'refusal');
      void queryClient.invalidateQueries({ queryKey: gameQueryKeys.all });
    },
    onError: (error) => {
      showError(error);
      if (hasErrorCode(error, 'LESSON_EXPIRED')) {
        void queryClient.invalidateQueries({ queryKey: LESSON_QUERY_KEY });
      }
    },
  });
}
