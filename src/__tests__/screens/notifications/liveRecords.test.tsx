import { act, fireEvent, screen } from '@testing-library/react-native';

import { returnToForeground, setOnline, signOutFromHome } from '../../support/appActions';
import {
  createClass,
  createGrade,
  createStudent,
  createSummary,
  TODAY,
} from '../../support/factories';
import { fakeApi } from '../../support/fakeApi';
import { getSocket } from '../../support/fakeSocket';
import {
  createCancellation,
  createExamEvent,
  createInboxItem,
  createInboxPage,
  INBOX_ROUTE,
} from '../../support/notificationFactories';
import {
  createAttendanceRecord,
  createGradePage,
  createMonthlyAttendance,
} from '../../support/recordFactories';
import { renderApp } from '../../support/renderApp';
import { createWeekSchedule, SCHEDULE_ROUTE } from '../../support/scheduleFactories';

const SUMMARY_ROUTE = 'GET /students/{studentId}/summary';
const ATTENDANCE_ROUTE = 'GET /students/{studentId}/attendance';
const GRADES_ROUTE = 'GET /students/{studentId}/grades';
const EXAMS_ROUTE = 'GET /students/{studentId}/exams';

const cancellation = createCancellation();
const exam = createExamEvent();

function receiveEvent(eventName: string, payload: object) {
  act(() => void getSocket().emit(eventName, payload));
}

async function openTab(tabName: string, loadedText: string | RegExp) {
  fireEvent.press(screen.getByTestId(`tab-${tabName}`));
  await screen.findAllByText(loadedText);
}

// The responses never gain an event's record, so the device goes offline to show the merge alone.
async function renderOfflineTab(
  tabName: string,
  loadedText: string | RegExp,
  role: 'parent' | 'student' = 'parent',
) {
  const { services } = await renderApp({ role });
  await openTab(tabName, loadedText);
  await setOnline(services, false);
}

beforeEach(() => {
  fakeApi.on(SUMMARY_ROUTE, createSummary());
  fakeApi.on(ATTENDANCE_ROUTE, createMonthlyAttendance());
  fakeApi.on(GRADES_ROUTE, createGradePage({ items: [createGrade()] }));
  fakeApi.on(SCHEDULE_ROUTE, createWeekSchedule({ classes: [createClass()] }));
  fakeApi.on(EXAMS_ROUTE, { items: [], nextCursor: null, serverTime: exam.opensAt });
  fakeApi.on(INBOX_ROUTE, createInboxPage([]));
});

describe('without a refetch', () => {
  it('adds a record to Attendance', async () => {
    await renderOfflineTab('Attendance', 'No classes recorded this month.');

    receiveEvent(
      'attendance.recorded',
      createAttendanceRecord({ status: 'late', minutesLate: 12 }),
    );

    expect(await screen.findByText('12 minutes late')).toBeVisible();
  });

  it('adds a grade to Grades', async () => {
    await renderOfflineTab('Grades', 'Algebra quiz 4');

    receiveEvent('grade.posted', createGrade({ id: 'grade-2', title: 'Geometry test' }));

    expect(await screen.findByText('Geometry test')).toBeVisible();
  });

  it('replaces a corrected grade', async () => {
    await renderOfflineTab('Grades', 'Algebra quiz 4');

    receiveEvent('grade.posted', createGrade({ title: 'Algebra quiz 5' }));

    expect(await screen.findByText('Algebra quiz 5')).toBeVisible();
    expect(screen.queryByText('Algebra quiz 4')).toBeNull();
  });

  it('keeps an earlier or overall grade out of "Latest grade" on Home', async () => {
    await renderOfflineTab('Home', 'Algebra quiz 4');

    receiveEvent(
      'grade.posted',
      createGrade({ id: 'latest', date: TODAY, title: 'Geometry test' }),
    );
    receiveEvent('grade.posted', createGrade({ id: 'earlier', date: '2027-01-02' }));
    receiveEvent('grade.posted', createGrade({ id: 'overall', date: TODAY, kind: 'overall' }));

    expect(await screen.findByText('Geometry test')).toBeVisible();
  });

  it('shows the reason of a cancelled class in Schedule', async () => {
    await renderOfflineTab('Schedule', '5:00 – 6:30 PM');

    receiveEvent('class.cancelled', cancellation);

    expect(await screen.findByText('Travelling')).toBeVisible();
  });

  it("adds a new exam to a parent's Schedule", async () => {
    await renderOfflineTab('Schedule', '5:00 – 6:30 PM');

    receiveEvent('exam.new', exam);

    expect(await screen.findByText(/Linear functions/)).toBeVisible();
  });

  it("adds a new exam to a student's Exams", async () => {
    await renderOfflineTab('Exams', /No exams/, 'student');

    receiveEvent('exam.new', exam);

    expect(await screen.findByText(/Linear functions/)).toBeVisible();
  });
});

it("refetches Home's figures after a record", async () => {
  await renderApp();
  await screen.findByText('75%');
  const { attendance } = createSummary();
  fakeApi.on(SUMMARY_ROUTE, createSummary({ attendance: { ...attendance, percentage: 60 } }));

  receiveEvent('attendance.recorded', createAttendanceRecord({ date: TODAY, status: 'absent' }));

  expect(await screen.findByText('60%')).toBeVisible();
});

it('refetches the inbox after a record', async () => {
  await renderApp();
  await screen.findByText('75%');
  fakeApi.on(INBOX_ROUTE, createInboxPage([createInboxItem()]));

  receiveEvent('attendance.recorded', createAttendanceRecord());

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
});

it("refetches Home's balance when the fees change", async () => {
  await renderApp();
  await screen.findByText('75%');
  fakeApi.on(SUMMARY_ROUTE, createSummary({ balance: { remaining: '50.00', credit: '0.00' } }));

  receiveEvent('record.changed', { studentId: 'student-1', resource: 'fees' });

  expect(await screen.findByText(/^50\.00/)).toBeVisible();
});

it('strikes through a class that was cancelled while the socket was down', async () => {
  await renderApp();
  await openTab('Schedule', '5:00 – 6:30 PM');
  const cancelledClass = createClass({ status: 'cancelled', reason: 'Travelling' });
  fakeApi.on(SCHEDULE_ROUTE, createWeekSchedule({ classes: [cancelledClass] }));

  act(() => getSocket().acceptConnection());

  expect(await screen.findByText('Travelling')).toBeVisible();
  expect(screen.getByText('5:00 – 6:30 PM')).toHaveStyle({ textDecorationLine: 'line-through' });
});

it('signs out when access to the only child ends', async () => {
  await renderApp();
  await screen.findByText('75%');
  getSocket().connected = true;
  fakeApi.on('GET /students', { items: [], inactiveIds: [createStudent().id] });

  receiveEvent('access.changed', { studentId: 'student-1' });

  expect(await screen.findByText('This code is no longer active')).toBeVisible();
});

it('rejoins on return to the foreground', async () => {
  const { services } = await renderApp();
  await screen.findByText('75%');
  getSocket().connected = true;

  await returnToForeground(services);

  expect(getSocket().emitWithAck).toHaveBeenCalledWith('join');
});

it('closes the socket at sign-out', async () => {
  await renderApp();

  await signOutFromHome();

  expect(getSocket().active).toBe(false);
});
