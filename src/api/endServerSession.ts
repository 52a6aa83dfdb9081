import type { Services } from '../services/types';
import { createApiClient } from './client';
import { hasErrorCode } from './errors';
import { flushSubmissions } from './flushSubmissions';

interface EndedSession {
  apiUrl: string;
  services: Services;
  token: string;
  studentId: string | null;
}

/** Resolves once the server no longer accepts `token`. Every step is safe to repeat. */
export async function endServerSession({ apiUrl, services, token, studentId }: EndedSession) {
  const api = createApiClient({ apiUrl, token });
  // Neither step may block the logout. The logout also stops the session's pushes, and a
  // submission that fails here stays queued for the student's next sign-in.
  await Promise.allSettled([
    api.DELETE('/devices'),
    studentId !== null && flushSubmissions({ api, services, studentId }),
  ]);
  try {
    await api.POST('/auth/logout');
  } catch (error) {
    if (!hasErrorCode(error, 'session_expired')) throw error;
  }
}
