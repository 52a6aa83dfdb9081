import { infiniteQueryOptions, type QueryClient, queryOptions } from '@tanstack/react-query';

import { queryKeys } from '../queryKeys';
import type { ExamRequests } from './examRequests';
import type { Attempt, Exam } from './types';

const MIN_RELEASE_DELAY_MS = 1000;
const MAX_RELEASE_DELAY_MS = 3_600_000;

export function getExamsQuery(requests: ExamRequests, studentId: string) {
  return infiniteQueryOptions({
    queryKey: queryKeys.studentResource(studentId, 'exams'),
    queryFn: ({ pageParam }) => requests.listExams(studentId, pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function getAttemptQuery(requests: ExamRequests, studentId: string, attemptId: string) {
  return queryOptions({
    queryKey: [...queryKeys.studentResource(studentId, 'attempts'), attemptId],
    queryFn: () => requests.getAttempt(attemptId),
    // The server sends no event when it releases the correct answers.
    refetchInterval: ({ state: { data } }) => {
      if (!data?.keysReleaseAt) return false;
      const delayMs = Date.parse(data.keysReleaseAt) - Date.parse(data.serverTime);
      return Math.min(Math.max(delayMs, MIN_RELEASE_DELAY_MS), MAX_RELEASE_DELAY_MS);
    },
  });
}

/** Shows a submission's result at once, also if the connection drops before a refetch. */
export function cacheResult(queryClient: QueryClient, requests: ExamRequests, attempt: Attempt) {
  const { studentId } = attempt;
  const completeExam = (exam: Exam): Exam =>
    exam.id === attempt.examId ? { ...exam, status: 'completed', attempt } : exam;

  queryClient.setQueryData(getAttemptQuery(requests, studentId, attempt.id).queryKey, attempt);
  queryClient.setQueryData(
    getExamsQuery(requests, studentId).queryKey,
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({ ...page, items: page.items.map(completeExam) })),
      },
  );
  for (const resource of ['exams', 'summary', 'grades'] as const) {
    void queryClient.invalidateQueries({
      queryKey: queryKeys.studentResource(studentId, resource),
    });
  }
}
