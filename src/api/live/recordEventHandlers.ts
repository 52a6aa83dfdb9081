import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { queryKeys } from '../queryKeys';
import type { LinkedStudent, LinkedStudents, Schemas } from '../types';
import type { RecordEventHandlers } from './liveConnection';
import { mergeAttendanceRecord, mergeCancellation, mergeExam, mergeGrade } from './mergeRecords';
import type { RefetchScheduler } from './refetchScheduler';

type Resource = Schemas['RecordChangedEvent']['resource'];

/** Each handler merges the event's record at once, then refetches for the server's figures. */
export function createRecordEventHandlers(
  queryClient: QueryClient,
  scheduler: RefetchScheduler,
): RecordEventHandlers {
  function refetchResource(studentId: string, resource: Resource): void {
    scheduler.schedule(...getAffectedKeys(studentId, resource));
  }

  /** A group's event arrives once, even for siblings in the same group. */
  function getGroupStudents(groupId: string): LinkedStudent[] {
    const students = queryClient.getQueryData<LinkedStudents>(queryKeys.students)?.items ?? [];
    return students.filter((student) => student.groupId === groupId);
  }

  return {
    'attendance.recorded'(record) {
      mergeAttendanceRecord(queryClient, record);
      refetchResource(record.studentId, 'attendance');
    },
    'grade.posted'(grade) {
      mergeGrade(queryClient, grade);
      refetchResource(grade.studentId, 'grades');
    },
    'class.cancelled'(cancellation) {
      for (const student of getGroupStudents(cancellation.groupId)) {
        mergeCancellation(queryClient, student.id, cancellation);
        refetchResource(student.id, 'schedule');
      }
    },
    'exam.new'(exam) {
      for (const student of getGroupStudents(exam.groupId)) {
        mergeExam(queryClient, student, exam);
        refetchResource(student.id, 'exams');
        refetchResource(student.id, 'schedule');
      }
    },
    'record.changed': ({ studentId, resource }) => refetchResource(studentId, resource),
  };
}

function getAffectedKeys(studentId: string, resource: Resource): QueryKey[] {
  if (resource === 'notifications') return [queryKeys.notifications];

  const derivedKeys = [queryKeys.familyOverview, queryKeys.notifications];
  // A student's group, and their teacher's currency and time zone, show in every resource.
  if (resource === 'student') {
    return [queryKeys.students, queryKeys.student(studentId), ...derivedKeys];
  }
  return [
    queryKeys.studentResource(studentId, resource),
    queryKeys.studentResource(studentId, 'summary'),
    ...(resource === 'exams' ? [queryKeys.studentResource(studentId, 'attempts')] : []),
    ...derivedKeys,
  ];
}
