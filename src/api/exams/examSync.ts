import type { Services } from '../../services/types';
import type { ApiClient } from '../client';
import { hasErrorCode } from '../errors';
import { createRetryingTask, runAll } from '../retryingTask';
import { getAttemptStore } from './attemptStore';
import { createExamRequests } from './examRequests';
import {
  applyAnswer,
  applyServerAttempt,
  applySubmission,
  createLocalAttempt,
  hasUnsentAnswers,
  isOpen,
  isOverdue,
  isQueued,
  type LocalAttempt,
  type QueuedAttempt,
} from './localAttempt';
import { createServerClock } from './serverClock';
import type { Attempt } from './types';

export interface ExamSyncOptions {
  api: ApiClient;
  services: Pick<Services, 'clock' | 'network' | 'storage'>;
  studentId: string;
  /** Called with the server's result, just before the submission leaves the queue. */
  onSubmitted?: (attempt: Attempt) => void;
}

export type ExamSync = ReturnType<typeof createExamSync>;

/** Keeps one student's attempts on the phone and sends them to the server. Owns no timer. */
export function createExamSync({ api, services, studentId, onSubmitted }: ExamSyncOptions) {
  const store = getAttemptStore(services.storage, studentId);
  const serverClock = createServerClock(services);
  const requests = createExamRequests(api, serverClock);
  // The tasks are separate so that a stalled upload never delays a submission.
  const uploadTask = createRetryingTask(services.clock, () =>
    confirmTime().finally(() =>
      runAll(getOpenAttempts().filter(hasUnsentAnswers).map(uploadAnswers)),
    ),
  );
  const submissionTask = createRetryingTask(services.clock, () =>
    runAll(store.getAttempts().filter(isQueued).map(sendSubmission)),
  );

  function getOpenAttempts(): LocalAttempt[] {
    return store.getAttempts().filter(isOpen);
  }

  function submitAttempt(attemptId: string): void {
    store.updateAttempt(attemptId, (attempt) => applySubmission(attempt, serverClock.getTime()));
    void submissionTask.run();
  }

  function submitOverdueAttempts(): void {
    for (const attempt of getOpenAttempts()) {
      if (isOverdue(attempt, serverClock.getTime())) submitAttempt(attempt.id);
    }
  }

  /** A clock that was set forward looks like sleep, and only the server can tell them apart. */
  async function confirmTime(): Promise<void> {
    if (serverClock.isConfirmed()) return;
    const refreshAttempts = () => runAll(getOpenAttempts().map(refreshAttempt));
    try {
      // iOS fails the first request on a connection that closed while the app was suspended.
      await refreshAttempts().catch(refreshAttempts);
    } finally {
      submitOverdueAttempts();
    }
  }

  async function refreshAttempt({ id }: LocalAttempt): Promise<void> {
    const remote = await requests.getAttempt(id);
    store.updateAttempt(id, (local) => applyServerAttempt(local, remote));
    // A submission replaces an expiry, and changes nothing if another one was accepted.
    if (remote.state !== 'in_progress') submitAttempt(id);
  }

  async function uploadAnswers(attempt: LocalAttempt): Promise<void> {
    try {
      const { revision } = await requests.saveAnswers(attempt);
      // A higher stored revision is from another phone, and the server ignored this upload.
      if (revision > attempt.revision) await refreshAttempt(attempt);
      else store.updateAttempt(attempt.id, (local) => ({ ...local, uploadedRevision: revision }));
    } catch (error) {
      if (!hasErrorCode(error, 'attempt_closed')) throw error;
      submitAttempt(attempt.id);
    }
  }

  async function sendSubmission(attempt: QueuedAttempt): Promise<void> {
    const result = await requests.submitAnswers(attempt);
    onSubmitted?.(result);
    store.removeAttempt(attempt.id);
  }

  return {
    store,
    serverClock,
    requests,
    submitAttempt,
    getLastError: () => submissionTask.getLastError() ?? uploadTask.getLastError(),

    /** Reads what earlier launches stored. Must resolve before `tick` or `flush` is called. */
    async restore(): Promise<void> {
      await Promise.all([store.syncStorage(), serverClock.restore()]);
    },

    /** Starts or resumes the exam. An attempt that has ended is returned but not stored. */
    async startExam(examId: string): Promise<Attempt> {
      const remote = await requests.startExam(examId);
      if (store.findAttempt(remote.id)) {
        store.updateAttempt(remote.id, (local) => applyServerAttempt(local, remote));
      } else if (remote.state === 'in_progress' && !isOverdue(remote, serverClock.getTime())) {
        store.addAttempt(createLocalAttempt(remote));
      }
      return remote;
    },

    /** Does nothing once the attempt is queued or its deadline has passed. */
    setAnswer(attemptId: string, questionId: string, answer: string[]): void {
      store.updateAttempt(attemptId, (attempt) =>
        isOpen(attempt) && !isOverdue(attempt, serverClock.getTime())
          ? applyAnswer(attempt, questionId, answer)
          : attempt,
      );
    },

    /** Advances the time, submits at the deadline and retries whatever failed. */
    tick(): void {
      if (store.getState().hasStorageFailed) void store.syncStorage();
      if (store.getAttempts().length === 0) return;
      serverClock.advance();
      if (serverClock.isConfirmed() || !services.network.isOnline()) submitOverdueAttempts();
      void uploadTask.runIfDue();
      void submissionTask.runIfDue();
    },

    /** Tries once to send everything, without waiting for a retry delay. Never rejects. */
    async flush(): Promise<void> {
      await Promise.all([submissionTask.run(), uploadTask.run()]);
      // The upload task can find that an attempt has ended, which queues its submission.
      await submissionTask.runIfDue();
    },
  };
}
