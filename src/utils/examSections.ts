import { isOverdue } from '../api/exams/localAttempt';
import type { Exam } from '../api/exams/types';

export type ExamSection = 'available' | 'upcoming' | 'completed';

/** Uses the times and not `status`, which in a cached list can be days old. */
export function getExamSection(exam: Exam, serverTime: number): ExamSection {
  const { attempt } = exam;
  if (attempt) {
    const isRunning = attempt.state === 'in_progress' && !isOverdue(attempt, serverTime);
    return isRunning ? 'available' : 'completed';
  }
  if (serverTime < Date.parse(exam.opensAt)) return 'upcoming';
  return serverTime < Date.parse(exam.closesAt) ? 'available' : 'completed';
}

/** When the student finished the exam, or when it closed without them. */
export function getCompletionTime({ attempt, closesAt }: Exam): string {
  return attempt?.submittedAt ?? attempt?.deadline ?? closesAt;
}

/** Orders each section by what the student needs first. */
export function groupExams(exams: Exam[], serverTime: number): Record<ExamSection, Exam[]> {
  const getExams = (section: ExamSection, getSortKey: (exam: Exam) => number) =>
    exams
      .filter((exam) => getExamSection(exam, serverTime) === section)
      .sort((first, second) => getSortKey(first) - getSortKey(second));

  return {
    available: getExams('available', (exam) => Date.parse(exam.attempt?.deadline ?? exam.closesAt)),
    upcoming: getExams('upcoming', (exam) => Date.parse(exam.opensAt)),
    completed: getExams('completed', (exam) => -Date.parse(getCompletionTime(exam))),
  };
}

/** The latest opening, closing or deadline up to `serverTime`. No section has changed since. */
export function getLastTransitionTime(exams: Exam[], serverTime: number): number {
  const times = exams
    .flatMap(({ opensAt, closesAt, attempt }) => [opensAt, closesAt, attempt?.deadline ?? closesAt])
    .map(Date.parse);
  return Math.max(0, ...times.filter((time) => time <= serverTime));
}
