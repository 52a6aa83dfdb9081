import type { Services } from '../services/types';
import { createApiClient } from './client';
import { hasErrorCode, isConnectionError } from './errors';
import { flushSubmissions } from './exams/flushSubmissions';

interface EndedSession {
  apiUrl: string;
  services: Services;
  token: string;
  studentId: string | null;
}

/** Resolves once the server no longer accepts `token`. Every step is safe to repeat. */
export async function endServerSession({ apiUrl, services, token, studentId }: EndedSession) {
  const api = createApiClient({ apiUrl, token });
  // A step that the server refuses does not block the logout: the logout also stops the session's
  // pushes, and a refused submission stays queued for the student's next sign-in.
  const [submission] = await Promise.allSettled([
    studentId !== null && flushSubmissions({ api, services, studentId }),
    api.DELETE('/devices'),
  ]);
  // If the connection has just returned, a logout would revoke the token that the submission needs.
  if (submission.status === 'rejected' && isConnectionError(submission.reason)) {
    throw submission.reason;
  }
  try {
    await api.POST('/auth/logout');
  } catch (error) {
    if (!hasErrorCode(error, 'session_expired')) throw error;
  }
}
