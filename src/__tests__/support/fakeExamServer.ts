import type { Attempt, Exam } from '../../api/exams/types';
import type { Schemas } from '../../api/types';
import { createAttempt, createExam, createGradedAttempt } from './examFactories';
import { createErrorResponse, fakeApi } from './fakeApi';

/** Serves one attempt through `fakeApi`. Its time is Jest's clock, which no phone setting moves. */
export function serveExams({
  exams = [createExam()],
  attempt = createAttempt(),
}: ServerState = {}) {
  const server = {
    exams,
    attempt,
    /** While true, saving and submitting answer 503. */
    isUnavailable: false,
    getSubmissions: () =>
      fakeApi
        .getRequests('POST /attempts/{attemptId}/submit')
        .map(({ body }) => body as Schemas['SubmissionRequest']),
    getUploads: () =>
      fakeApi
        .getRequests('PUT /attempts/{attemptId}/answers')
        .map(({ body }) => body as Schemas['SaveAnswersRequest']),
  };
  const addTime = (body: object) => ({ ...body, serverTime: new Date().toISOString() });

  fakeApi.on('GET /students/{studentId}/exams', () =>
    addTime({ items: server.exams, nextCursor: null }),
  );
  fakeApi.on('POST /exams/{examId}/start', () => addTime(server.attempt));
  fakeApi.on('GET /attempts/{attemptId}', () => addTime(server.attempt));

  fakeApi.on('PUT /attempts/{attemptId}/answers', ({ body }) => {
    if (server.isUnavailable) return createErrorResponse(503, 'unavailable');
    if (server.attempt.state !== 'in_progress') return createErrorResponse(409, 'attempt_closed');
    const upload = body as Schemas['SaveAnswersRequest'];
    if (upload.revision > server.attempt.revision)
      server.attempt = { ...server.attempt, ...upload };
    return addTime({ revision: server.attempt.revision });
  });

  fakeApi.on('POST /attempts/{attemptId}/submit', ({ body }) => {
    if (server.isUnavailable) return createErrorResponse(503, 'unavailable');
    const { answers } = body as Schemas['SubmissionRequest'];
    server.attempt = createGradedAttempt({ questions: server.attempt.questions, answers });
    server.exams = [createExam({ status: 'completed', attempt: server.attempt })];
    return addTime(server.attempt);
  });

  return server;
}

interface ServerState {
  exams?: Exam[];
  attempt?: Attempt;
}
