import { type ApiClient, getResponseData } from '../client';
import type { LocalAttempt, QueuedAttempt } from './localAttempt';
import type { ServerClock } from './serverClock';

export type ExamRequests = ReturnType<typeof createExamRequests>;

/** The exam endpoints. Each response resets `serverClock`. */
export function createExamRequests(api: ApiClient, serverClock: ServerClock) {
  function send<Body extends { serverTime: string }>(request: Promise<{ data?: Body }>) {
    return serverClock.resetFrom(getResponseData(request));
  }

  return {
    listExams: (studentId: string, cursor?: string) =>
      send(
        api.GET('/students/{studentId}/exams', {
          params: { path: { studentId }, query: { cursor } },
        }),
      ),

    startExam: (examId: string) =>
      send(api.POST('/exams/{examId}/start', { params: { path: { examId } } })),

    getAttempt: (attemptId: string) =>
      send(api.GET('/attempts/{attemptId}', { params: { path: { attemptId } } })),

    saveAnswers: ({ id, revision, answers }: LocalAttempt) =>
      send(
        api.PUT('/attempts/{attemptId}/answers', {
          params: { path: { attemptId: id } },
          body: { revision, answers },
        }),
      ),

    submitAnswers: ({ id, answers, clientTimestamp }: QueuedAttempt) =>
      send(
        api.POST('/attempts/{attemptId}/submit', {
          params: { path: { attemptId: id } },
          body: { answers, clientTimestamp },
        }),
      ),
  };
}
