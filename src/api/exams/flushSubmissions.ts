import { createExamSync, type ExamSyncOptions } from './examSync';

/** Sends a student's stored answers once. Rejects if a request fails; its answers stay stored. */
export async function flushSubmissions(options: ExamSyncOptions): Promise<void> {
  const examSync = createExamSync(options);
  await examSync.restore();
  await examSync.flush();
  const error = examSync.getLastError();
  if (error) throw error;
}
