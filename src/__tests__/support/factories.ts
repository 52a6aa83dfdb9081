import type { LinkedStudent, Schemas, StudentSummary } from '../../api/types';
import { createAttendanceRecord } from './recordFactories';

/** A Monday. */
export const TODAY = '2027-01-11';

type Teacher = LinkedStudent['teacher'];
type Grade = NonNullable<StudentSummary['latestGrade']>;
type ScheduledClass = NonNullable<StudentSummary['nextClass']>;

let tokenCount = 0;

export function createSession(
  overrides: Partial<Schemas['SessionResponse']> = {},
): Schemas['SessionResponse'] {
  tokenCount += 1;
  return {
    role: 'parent',
    phone: overrides.role === 'student' ? null : '+201112345678',
    studentIds: ['student-1'],
    token: `token-${tokenCount}`,
    expiresAt: '2027-04-11T10:00:00Z',
    ...overrides,
  };
}

export function createTeacher(overrides: Partial<Teacher> = {}): Teacher {
  return {
    id: 'teacher-1',
    name: 'Mr Ahmed Samir',
    subject: 'Maths',
    phone: '+201225550142',
    whatsapp: '+201225550142',
    currency: 'EGP',
    timeZone: 'Africa/Cairo',
    ...overrides,
  };
}

export function createStudent(overrides: Partial<LinkedStudent> = {}): LinkedStudent {
  return {
    id: 'student-1',
    fullName: 'Omar Hassan',
    childId: overrides.id ?? 'student-1',
    photoUrl: null,
    groupId: 'group-1',
    groupName: 'Group A',
    attendanceCode: null,
    today: TODAY,
    terms: [],
    teacher: createTeacher(),
    ...overrides,
  };
}

export function createGrade(overrides: Partial<Grade> = {}): Grade {
  return {
    id: 'grade-1',
    studentId: 'student-1',
    kind: 'test',
    title: 'Algebra quiz 4',
    date: '2027-01-09',
    score: 18,
    maxScore: 20,
    percentage: 90,
    note: null,
    ...overrides,
  };
}

export function createClass(overrides: Partial<ScheduledClass> = {}): ScheduledClass {
  const { date = TODAY, startTime = '17:00', endTime = '18:30' } = overrides;
  return {
    slotId: 'slot-1',
    exceptionId: null,
    date,
    startTime,
    endTime,
    startsAt: `${date}T${startTime}:00+02:00`,
    endsAt: `${date}T${endTime}:00+02:00`,
    status: 'scheduled',
    reason: null,
    ...overrides,
  };
}

export function createSummary(overrides: Partial<StudentSummary> = {}): StudentSummary {
  return {
    today: TODAY,
    month: '2027-01',
    attendance: {
      percentage: 75,
      presentCount: 2,
      lateCount: 1,
      absentCount: 1,
      attendedCount: 3,
      recordedCount: 4,
    },
    latestAttendance: createAttendanceRecord(),
    latestGrade: createGrade(),
    balance: { remaining: '200.00', credit: '0.00' },
    nextClass: createClass(),
    availableExamCount: 0,
    nextClosingExam: null,
    ...overrides,
  };
}
