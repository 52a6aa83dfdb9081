import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import { getMonth, getWeekStart, getZonedDateTime } from '../../utils/dates';
import { queryKeys, type StudentResource } from '../queryKeys';
import type { AttendanceRecord, Grade, GradePage, MonthlyAttendance } from '../recordTypes';
import type { FamilyOverview, LinkedStudent, Schemas, StudentSummary } from '../types';

type Schedule = Schemas['ScheduleResponse'];
type ExamPage = Schemas['StudentExamsResponse'];
type DatedRecord = { id: string; date: string };

export function mergeAttendanceRecord(queryClient: QueryClient, record: AttendanceRecord): void {
  const { studentId, date, status } = record;

  updateOpenQueries<MonthlyAttendance>(
    queryClient,
    getKey(studentId, 'attendance', { month: getMonth(date) }),
    (attendance) => ({ ...attendance, records: upsertByDate(attendance.records, record) }),
  );
  updateOpenQueries<StudentSummary>(queryClient, getKey(studentId, 'summary'), (summary) => ({
    ...summary,
    latestAttendance: getLatest(summary.latestAttendance, record),
  }));
  updateOpenQueries<FamilyOverview>(queryClient, queryKeys.familyOverview, (overview) => ({
    ...overview,
    classes: overview.classes.map((item) =>
      item.studentId === studentId && item.date === date
        ? { ...item, attendanceStatus: status }
        : item,
    ),
  }));
}

export function mergeGrade(queryClient: QueryClient, grade: Grade): void {
  const { studentId, kind, date } = grade;

  for (const filter of [{ kind }, { month: getMonth(date) }]) {
    updateOpenQueries<InfiniteData<GradePage>>(
      queryClient,
      getKey(studentId, 'grades', filter),
      (grades) => ({ ...grades, pages: upsertIntoPages(grades.pages, grade) }),
    );
  }
  if (kind === 'overall') return;

  updateOpenQueries<StudentSummary>(queryClient, getKey(studentId, 'summary'), (summary) => ({
    ...summary,
    latestGrade: getLatest(summary.latestGrade, grade),
  }));
  updateOpenQueries<FamilyOverview>(queryClient, queryKeys.familyOverview, (overview) => ({
    ...overview,
    enrolments: overview.enrolments.map((item) =>
      item.studentId === studentId
        ? { ...item, latestGrade: getLatest(item.latestGrade, grade) }
        : item,
    ),
  }));
}

export function mergeCancellation(
  queryClient: QueryClient,
  studentId: string,
  { id, slotId, date, reason }: Schemas['ClassExceptionResponse'],
): void {
  function cancelClass<Class extends Schemas['DatedClass']>(item: Class): Class {
    return item.slotId === slotId && item.date === date
      ? { ...item, status: 'cancelled', exceptionId: id, reason }
      : item;
  }

  updateOpenQueries<Schedule>(queryClient, getKey(studentId, 'schedule'), (schedule) => ({
    ...schedule,
    classes: schedule.classes.map(cancelClass),
  }));
  updateOpenQueries<FamilyOverview>(queryClient, queryKeys.familyOverview, (overview) => ({
    ...overview,
    classes: overview.classes.map(cancelClass),
  }));
}

export function mergeExam(
  queryClient: QueryClient,
  student: LinkedStudent,
  exam: Schemas['ExamResponse'],
): void {
  const { date } = getZonedDateTime(exam.opensAt, student.teacher.timeZone);

  updateOpenQueries<Schedule>(
    queryClient,
    getKey(student.id, 'schedule', { weekStart: getWeekStart(date) }),
    (schedule) => ({ ...schedule, exams: upsertById(schedule.exams, { ...exam, date }) }),
  );
  updateOpenQueries<InfiniteData<ExamPage>>(queryClient, getKey(student.id, 'exams'), (exams) => ({
    ...exams,
    pages: exams.pages.map((page, index) => (index === 0 ? addOpenExam(page, exam) : page)),
  }));
}

/** A query that no screen shows is not refetched, so a merge would contradict its totals. */
function updateOpenQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  queryClient.setQueriesData<Data>({ queryKey, type: 'active' }, (data) => data && update(data));
}

function getKey(studentId: string, resource: StudentResource, ...params: object[]): QueryKey {
  return [...queryKeys.studentResource(studentId, resource), ...params];
}

function getLatest<Item extends DatedRecord>(current: Item | null, incoming: Item): Item {
  return current && current.date > incoming.date ? current : incoming;
}

function upsertById<Item extends { id: string }>(items: Item[], incoming: Item): Item[] {
  return items.some(({ id }) => id === incoming.id)
    ? items.map((item) => (item.id === incoming.id ? incoming : item))
    : [incoming, ...items];
}

/** Keeps `items` newest first. */
function upsertByDate<Item extends DatedRecord>(items: Item[], incoming: Item): Item[] {
  return upsertById(items, incoming).sort((first, second) => second.date.localeCompare(first.date));
}

function upsertIntoPages(pages: GradePage[], grade: Grade): GradePage[] {
  // The index is -1 for a grade that belongs on a page that is not loaded.
  const pageIndex = pages.findIndex(
    (page) => page.nextCursor === null || page.items.some(({ date }) => date <= grade.date),
  );
  return pages.map((page, index) => ({
    ...page,
    items:
      index === pageIndex
        ? upsertByDate(page.items, grade)
        : page.items.filter(({ id }) => id !== grade.id),
  }));
}

/** The first page holds every open exam. The student can start one before its event arrives. */
function addOpenExam(page: ExamPage, exam: Schemas['ExamResponse']): ExamPage {
  if (page.items.some(({ id, attempt }) => id === exam.id && attempt !== null)) return page;
  return {
    ...page,
    items: upsertById(page.items, { ...exam, status: 'available', attempt: null }),
  };
}
