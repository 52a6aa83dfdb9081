export type StudentResource =
  'summary' | 'attendance' | 'grades' | 'fees' | 'schedule' | 'exams' | 'attempts';

/** A student's keys all start with `student(studentId)`, so one prefix drops all their data. */
export const queryKeys = {
  students: ['students'] as const,
  familyOverview: ['familyOverview'] as const,
  notifications: ['notifications'] as const,
  student: (studentId: string) => ['student', studentId] as const,
  studentResource: (studentId: string, resource: StudentResource) =>
    ['student', studentId, resource] as const,
};

export function isStudentKey(queryKey: readonly unknown[]): boolean {
  return queryKey[0] === 'student';
}
