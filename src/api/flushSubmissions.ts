import { createExamSync, type ExamSyncOptions } from './exams/examSync';

/** Sends a student's stored answers once. Whatever fails stays stored for their next sign-in. */
export async function flushSubmissions(options: ExamSyncOptions): Promise<void> {
  const examSync = createExamSync(options);
  await examSync.restore();
  await examSync.flush();
}
