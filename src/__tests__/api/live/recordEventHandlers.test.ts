import { QueryClient, type QueryKey, QueryObserver } from '@tanstack/react-query';

import { createRecordEventHandlers } from '../../../api/live/recordEventHandlers';
import { queryKeys } from '../../../api/queryKeys';
import { createClass, createGrade, createStudent, TODAY } from '../../support/factories';
import { createCancellation, createExamEvent } from '../../support/notificationFactories';
import { createAttendanceRecord, createGradePage } from '../../support/recordFactories';
import { createWeekSchedule } from '../../support/scheduleFactories';

const students = [
  createStudent(),
  createStudent({ id: 'same-group' }),
  createStudent({ id: 'other-group', groupId: 'group-2' }),
];
const familyOverview = {
  classes: ['student-1', 'same-group'].map((studentId) => ({
    ...createClass(),
    studentId,
    attendanceStatus: null,
  })),
  enrolments: ['student-1', 'same-group'].map((studentId) => ({ studentId, latestGrade: null })),
};

/** Caches `data` as the response that an open screen shows. */
function openQuery(queryKey: QueryKey, data: object) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(queryKeys.students, { items: students, inactiveIds: [] });
  new QueryObserver(queryClient, { queryKey, initialData: data, staleTime: Infinity }).subscribe(
    jest.fn(),
  );
  const scheduler = { schedule: jest.fn(), cancel: jest.fn() };
  const handlers = createRecordEventHandlers(queryClient, scheduler);
  return { handlers, scheduler, getData: () => queryClient.getQueryData(queryKey) };
}

it("marks only that student's class as attended in the family overview", () => {
  const { handlers, getData } = openQuery(queryKeys.familyOverview, familyOverview);

  handlers['attendance.recorded'](createAttendanceRecord({ date: TODAY }));

  expect(getData()).toMatchObject({
    classes: [{ attendanceStatus: 'present' }, { attendanceStatus: null }],
  });
});

it("sets only that student's latest grade in the family overview", () => {
  const { handlers, getData } = openQuery(queryKeys.familyOverview, familyOverview);

  handlers['grade.posted'](createGrade());

  expect(getData()).toMatchObject({
    enrolments: [{ latestGrade: createGrade() }, { latestGrade: null }],
  });
});

it('cancels the class of both siblings in a group from one event', () => {
  const { handlers, getData } = openQuery(queryKeys.familyOverview, familyOverview);

  handlers['class.cancelled'](createCancellation());

  expect(getData()).toMatchObject({ classes: [{ status: 'cancelled' }, { status: 'cancelled' }] });
});

it("refetches nothing of another group's student after a cancellation", () => {
  const { handlers, scheduler } = openQuery(queryKeys.familyOverview, familyOverview);

  handlers['class.cancelled'](createCancellation());

  const keyParts = scheduler.schedule.mock.calls.flat(2);
  expect(keyParts).toContain('same-group');
  expect(keyParts).not.toContain('other-group');
});

it('lists an exam once when its event arrives twice', () => {
  const queryKey = [
    ...queryKeys.studentResource('student-1', 'schedule'),
    { weekStart: '2027-01-09' },
  ];
  const { handlers, getData } = openQuery(queryKey, createWeekSchedule());

  handlers['exam.new'](createExamEvent());
  handlers['exam.new'](createExamEvent());

  expect(getData()).toMatchObject({ exams: [{ id: 'exam-1', date: TODAY }] });
});

it('leaves out a grade that belongs on a page that is not loaded', () => {
  const queryKey = [...queryKeys.studentResource('student-1', 'grades'), { kind: 'test' }];
  const pages = [createGradePage({ items: [createGrade()], nextCursor: 'page-2' })];
  const { handlers, getData } = openQuery(queryKey, { pages, pageParams: [null] });

  handlers['grade.posted'](createGrade({ id: 'older', date: '2026-09-01' }));

  expect(getData()).toMatchObject({ pages });
});
