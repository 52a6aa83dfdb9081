import type { Answers, Attempt, Question } from './types';

/** The server's limit. A longer answer would have the whole submission refused at every retry. */
export const MAX_TEXT_LENGTH = 2000;
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

/** An attempt as the phone keeps it, from its start until the server acknowledges a submission. */
export interface LocalAttempt {
  id: string;
  examId: string;
  title: string;
  startedAt: string;
  deadline: string;
  questions: Question[];
  answers: Answers;
  /** Rises with each change of `answers`. */
  revision: number;
  /** The highest revision that the server has stored. */
  uploadedRevision: number;
  /** Null while the attempt is open. Setting it locks the answers and queues the submission. */
  clientTimestamp: string | null;
}

export type QueuedAttempt = LocalAttempt & { clientTimestamp: string };

export function createLocalAttempt(attempt: Attempt): LocalAttempt {
  const { id, examId, title, startedAt, deadline, questions, answers, revision } = attempt;
  return {
    id,
    examId,
    title,
    startedAt,
    deadline,
    questions,
    answers,
    revision,
    uploadedRevision: revision,
    clientTimestamp: null,
  };
}

export function isQueued(attempt: LocalAttempt): attempt is QueuedAttempt {
  return attempt.clientTimestamp !== null;
}

export function isOpen(attempt: LocalAttempt): boolean {
  return !isQueued(attempt);
}

export function isOverdue(attempt: { deadline: string }, serverTime: number): boolean {
  return serverTime >= Date.parse(attempt.deadline);
}

export function hasUnsentAnswers(attempt: LocalAttempt): boolean {
  return attempt.revision > attempt.uploadedRevision;
}

export function isAnswered(answer: readonly string[] = []): boolean {
  return answer.some((value) => value.trim() !== '');
}

export function applyAnswer(
  attempt: LocalAttempt,
  questionId: string,
  answer: string[],
): LocalAttempt {
  // The length limit can cut an emoji in half, and the server refuses such text.
  const values = answer.map((value) => value.slice(0, MAX_TEXT_LENGTH).replace(LONE_SURROGATE, ''));
  const answers = { ...attempt.answers, [questionId]: values };
  return { ...attempt, answers, revision: attempt.revision + 1 };
}

/** Queues the submission. The server needs a timestamp between the start and the deadline. */
export function applySubmission(attempt: LocalAttempt, serverTime: number): LocalAttempt {
  if (isQueued(attempt)) return attempt;
  const time = Math.min(serverTime, Date.parse(attempt.deadline));
  // The server's timestamps have microseconds, which Date drops.
  const isAfterStart = Math.floor(time) > Date.parse(attempt.startedAt);
  const clientTimestamp = isAfterStart ? new Date(time).toISOString() : attempt.startedAt;
  return { ...attempt, clientTimestamp };
}

/** Takes in the server's copy, which another phone may have changed. This phone's changes win. */
export function applyServerAttempt(local: LocalAttempt, remote: Attempt): LocalAttempt {
  if (isQueued(local) || remote.revision <= local.uploadedRevision) return local;
  const remoteCopy = createLocalAttempt(remote);
  return hasUnsentAnswers(local) ? mergeCopies(remoteCopy, local) : remoteCopy;
}

/** Joins the attempts in storage with those that were opened while the storage was unreadable. */
export function mergeAttemptLists(older: LocalAttempt[], newer: LocalAttempt[]): LocalAttempt[] {
  if (newer.length === 0) return older;
  const attemptsById = new Map(older.map((attempt) => [attempt.id, attempt]));
  for (const attempt of newer) {
    const olderCopy = attemptsById.get(attempt.id);
    attemptsById.set(attempt.id, olderCopy ? mergeCopies(olderCopy, attempt) : attempt);
  }
  return [...attemptsById.values()];
}

function mergeCopies(base: LocalAttempt, preferred: LocalAttempt): LocalAttempt {
  return {
    ...preferred,
    answers: { ...base.answers, ...preferred.answers },
    revision: Math.max(base.revision, preferred.revision) + 1,
    clientTimestamp: preferred.clientTimestamp ?? base.clientTimestamp,
  };
}
