import { createExamSync, type ExamSyncOptions } from './exams/examSync';

/** Sends a student's stored answers once. Rejects if a submission fails, which stays queued. */
export async function flushSubmissions(options: ExamSyncOptions): Promise<void> {
  const examSync = createExamSync(options);
  await examSync.restore();
  await examSync.flush();
  const error = examSync.getSubmissionError();
  if (error) throw error;
}
