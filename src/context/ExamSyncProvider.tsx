import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { cacheResult, getExamsQuery } from '../api/exams/examQueries';
import { createExamSync, type ExamSync } from '../api/exams/examSync';
import { useSyncTrigger } from '../hooks/useSyncTrigger';
import { ExamSyncContext } from './ExamSyncContext';
import { useServices } from './ServicesContext';
import { useApi, useOptionalSession } from './SessionContext';

const TICK_INTERVAL_MS = 1000;

/** Runs a signed-in student's exams above the navigator, so that no screen has to be open. */
export function ExamSyncProvider({ children }: { children: ReactNode }) {
  const session = useOptionalSession();
  const studentId = session?.role === 'student' ? session.studentIds[0] : undefined;
  if (studentId === undefined) return children;
  return <StudentExamSync studentId={studentId}>{children}</StudentExamSync>;
}

function StudentExamSync({ studentId, children }: { studentId: string; children: ReactNode }) {
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();
  const [restoredSync, setRestoredSync] = useState<ExamSync | null>(null);

  useEffect(() => {
    const examSync: ExamSync = createExamSync({
      api,
      services,
      studentId,
      onSubmitted: (attempt) => cacheResult(queryClient, examSync.requests, attempt),
    });
    void examSync.restore().then(() => setRestoredSync(examSync));
  }, [api, services, studentId, queryClient]);

  if (!restoredSync) return null;
  return (
    <ExamSyncContext value={restoredSync}>
      <ExamSyncTriggers examSync={restoredSync} studentId={studentId} />
      {children}
    </ExamSyncContext>
  );
}

function ExamSyncTriggers({ examSync, studentId }: { examSync: ExamSync; studentId: string }) {
  const { appLifecycle } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    const timer = setInterval(examSync.tick, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [examSync]);

  // iOS stops the ticks in the background, and the app may never return from there.
  useEffect(
    () =>
      appLifecycle.subscribe((isForeground) => {
        if (!isForeground) void examSync.flush();
      }),
    [appLifecycle, examSync],
  );

  useSyncTrigger(() => {
    void examSync.flush();
    void queryClient.prefetchInfiniteQuery(getExamsQuery(examSync.requests, studentId));
  });

  return null;
}
